import { createHash, createHmac, randomBytes } from 'node:crypto';

export const digestOf = (text: string): string => createHash('sha256').update(text).digest('base64url');

export const newToken = (): string => randomBytes(32).toString('base64url');

const CODE_KEY = randomBytes(32);

/**
 * A code that nobody can foresee. This process gives the same one for the same seed, so a mail that is tried
 * many times does not leave many valid codes to guess at.
 */
export function codeFrom(seed: string): { id: string; code: string } {
  const bytes = createHmac('sha256', CODE_KEY).update(seed).digest();
  return {
    id: bytes.subarray(16).toString('base64url'),
    code: String(bytes.readUIntBE(0, 6) % 1_000_000).padStart(6, '0'),
  };
}
