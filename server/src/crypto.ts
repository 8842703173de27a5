import { createHmac, hash, randomBytes } from 'node:crypto';

export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** For values with enough entropy that they cannot be guessed from the hash. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** For guessable values. `purpose` keeps hashes of one value unrelated between uses. */
export function computeKeyedHash(secretKey: string, purpose: string, value: string): string {
  return createHmac('sha256', secretKey).update(`${purpose}\n${value}`).digest('base64url');
}
