import { randomInt } from 'node:crypto';
import { ApiError } from '@lintel/core/contract/errors';
import { composeCodeMail } from '@lintel/server/domains/accounts/mail';
import type { CodePurpose } from '@lintel/server/domains/accounts/tables';
import { defineState, type FakeContext } from '../context';

interface MailedCode {
  email: string;
  purpose: CodePurpose;
  code: string;
}

const getCodes = defineState(() => new Map<string, MailedCode>());

export function mailCode(context: FakeContext, email: string, purpose: CodePurpose) {
  const code = String(randomInt(100_000, 1_000_000));
  getCodes(context).set(`${purpose}:${email}`, { email, purpose, code });
}

export function redeemCode(context: FakeContext, { email, purpose, code }: MailedCode) {
  const key = `${purpose}:${email}`;
  if (getCodes(context).get(key)?.code !== code) {
    throw new ApiError('invalid_credentials', 'code is wrong or already used');
  }
  getCodes(context).delete(key);
}

/** Returns the code that the server would have mailed to `to` under a matching subject. */
export function readCode(context: FakeContext, to: string, subject: RegExp) {
  const mailedCode = [...getCodes(context).values()].find(
    ({ email, purpose, code }) =>
      email === to && subject.test(composeCodeMail(purpose, code).subject),
  );
  if (!mailedCode) throw new Error(`No code was mailed to ${to} with subject ${subject}`);
  return mailedCode.code;
}
