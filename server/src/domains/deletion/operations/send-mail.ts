import { randomUUID } from 'node:crypto';
import { idSchema } from '@lintel/core/contract/schemas';
import { subHours } from 'date-fns/subHours';
import { eq, lte } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext, Transaction } from '../../../context';
import { renderMail } from '../../../mail/render-mail';
import { enqueueJob } from '../../../queue/job';
import { users } from '../../accounts/tables';
import { composeConfirmationMail, composeReceiptMail } from '../mail';
import { getMailTimeZone } from '../queries/buildings';
import { deletionRequests, erasureReceipts, type ErasureReceiptRow } from '../tables';

const RECEIPT_RETENTION_HOURS = 72;

export const sendConfirmationJob = {
  name: 'send_deletion_confirmation',
  payloadSchema: z.object({ requestId: idSchema }),
};

export const sendReceiptJob = {
  name: 'send_erasure_receipt',
  payloadSchema: z.object({ receiptId: idSchema }),
};

export async function sendConfirmation(
  { db, config, mailer }: ServerContext,
  { requestId }: { requestId: string },
): Promise<void> {
  const [request] = await db
    .select({ userId: users.id, email: users.email, eraseAt: deletionRequests.eraseAt })
    .from(deletionRequests)
    .innerJoin(users, eq(users.id, deletionRequests.userId))
    .where(eq(deletionRequests.id, requestId));
  if (!request) return;
  const timezone = await getMailTimeZone(db, request.userId);
  await mailer.send(
    renderMail(request.email, composeConfirmationMail(request.eraseAt, timezone, config.appUrl)),
  );
}

export async function enqueueReceipt(
  transaction: Transaction,
  receipt: Omit<ErasureReceiptRow, 'id'>,
): Promise<void> {
  const receiptId = randomUUID();
  await transaction.db.insert(erasureReceipts).values({ ...receipt, id: receiptId });
  await enqueueJob(transaction, sendReceiptJob, { receiptId });
}

export async function sendReceipt(
  { db, mailer }: ServerContext,
  { receiptId }: { receiptId: string },
): Promise<void> {
  const [receipt] = await db
    .select()
    .from(erasureReceipts)
    .where(eq(erasureReceipts.id, receiptId));
  if (!receipt) return;
  await mailer.send(renderMail(receipt.email, composeReceiptMail(receipt)));
  await db.delete(erasureReceipts).where(eq(erasureReceipts.id, receiptId));
}

export async function deleteUnsentReceipts({ db, clock, logger }: ServerContext): Promise<void> {
  const { rowCount } = await db
    .delete(erasureReceipts)
    .where(lte(erasureReceipts.erasedAt, subHours(clock.now(), RECEIPT_RETENTION_HOURS)));
  if (rowCount) logger.warn({ receiptCount: rowCount }, 'Erasure receipts expired unsent');
}
