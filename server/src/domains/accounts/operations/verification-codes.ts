import { randomInt, randomUUID } from 'node:crypto';
import {
  VERIFICATION_CODE_LENGTH,
  VERIFICATION_CODE_TTL_MINUTES,
} from '@lintel/core/contract/accounts';
import { idSchema } from '@lintel/core/contract/schemas';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerConfig, ServerContext, Transaction } from '../../../context';
import { computeKeyedHash } from '../../../crypto';
import { runTransaction } from '../../../db/transaction';
import { renderMail } from '../../../mail/render-mail';
import { enqueueJob } from '../../../queue/job';
import { consumeRateLimit } from '../../../rate-limits/counters';
import { composeCodeMail } from '../mail';
import { findUserByEmail } from '../queries';
import { CODE_REQUESTS_PER_EMAIL } from '../rate-limits';
import { verificationCodes, type CodePurpose } from '../tables';

export interface CodeAttempt {
  email: string;
  purpose: CodePurpose;
  code: string;
}

export const sendCodeJob = {
  name: 'send_verification_code',
  payloadSchema: z.object({ codeId: idSchema }),
};

export function hashCode(
  { secretKey }: ServerConfig,
  { email, purpose, code }: CodeAttempt,
): string {
  return computeKeyedHash(secretKey, `code:${purpose}`, `${email}\n${code}`);
}

/** Replaces any earlier code for the same address and purpose, and enqueues the mail. */
export async function enqueueCode(
  transaction: Transaction,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  const values = {
    id: randomUUID(),
    codeHash: null,
    failureCount: 0,
    expiresAt: addMinutes(transaction.clock.now(), VERIFICATION_CODE_TTL_MINUTES),
  };
  await transaction.db
    .insert(verificationCodes)
    .values({ ...values, email, purpose })
    .onConflictDoUpdate({
      target: [verificationCodes.email, verificationCodes.purpose],
      set: values,
    });
  await enqueueJob(transaction, sendCodeJob, { codeId: values.id });
}

export async function requestCode(
  context: ServerContext,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  await consumeRateLimit(context, CODE_REQUESTS_PER_EMAIL, email);
  await runTransaction(context, (transaction) => enqueueCode(transaction, email, purpose));
}

/** The attempt counts without an account too, so that the limit does not reveal accounts. */
export async function requestCodeIfRegistered(
  context: ServerContext,
  email: string,
  purpose: CodePurpose,
): Promise<void> {
  if (await findUserByEmail(context.db, email)) await requestCode(context, email, purpose);
  else await consumeRateLimit(context, CODE_REQUESTS_PER_EMAIL, email);
}

/** The code is generated here, in the job, so that it is never stored in the queue. */
export async function sendCode(
  { db, clock, config, mailer }: ServerContext,
  { codeId }: { codeId: string },
): Promise<void> {
  const now = clock.now();
  const [row] = await db
    .select()
    .from(verificationCodes)
    .where(and(eq(verificationCodes.id, codeId), gt(verificationCodes.expiresAt, now)));
  if (!row) return;

  const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(
    VERIFICATION_CODE_LENGTH,
    '0',
  );
  await db
    .update(verificationCodes)
    .set({
      codeHash: hashCode(config, { ...row, code }),
      expiresAt: addMinutes(now, VERIFICATION_CODE_TTL_MINUTES),
    })
    .where(eq(verificationCodes.id, codeId));
  await mailer.send(renderMail(row.email, composeCodeMail(row.purpose, code)));
}
