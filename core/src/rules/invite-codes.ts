export const INVITE_CODE_LENGTH = 8;

/** 32 symbols: digits and capitals without 0, 1, I and O, which are easy to misread. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Accepts a code in any case, with spaces or dashes, or a whole invite link. */
export function normalizeInviteCode(text: string): string {
  const code = /\/join\/([^/?#]+)/.exec(text)?.[1] ?? text;
  return code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}
