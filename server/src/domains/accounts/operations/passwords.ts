import { ApiError } from '@lintel/core/contract/errors';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';

// The library's default algorithm is Argon2id; `memoryCost` is in KiB.
const ARGON2_OPTIONS = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);

// The dictionary leaves out repetitions and runs of digits, letters and keys.
const SHORT_REPETITION = /^(.{1,5})\1+$/su;
const SEQUENCES = [
  '01234567890123456789',
  '09876543210987654321',
  'abcdefghijklmnopqrstuvwxyz',
  'qwertyuiopasdfghjklzxcvbnm',
];

function isCommonPassword(password: string): boolean {
  const lowerCase = password.toLowerCase();
  return (
    COMMON_PASSWORDS.has(lowerCase) ||
    SHORT_REPETITION.test(lowerCase) ||
    SEQUENCES.some((sequence) => sequence.includes(lowerCase))
  );
}

/** Normalized, because keyboards encode the same accented letter in different ways. */
function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'), ARGON2_OPTIONS);
}

export async function hashNewPassword(password: string): Promise<string> {
  if (isCommonPassword(password)) {
    throw new ApiError('invalid_input', 'password: Is on the list of common passwords', {
      fields: { password: 'too_common' },
    });
  }
  return hashPassword(password);
}

/** Takes as long without a `passwordHash` as with one, so timing does not reveal accounts. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
