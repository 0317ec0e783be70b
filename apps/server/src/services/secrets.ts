import { createHash, randomBytes, randomInt } from 'node:crypto';

export const digestOf = (text: string): string => createHash('sha256').update(text).digest('base64url');

export const newToken = (): string => randomBytes(32).toString('base64url');

export const newCode = (): string => String(randomInt(1_000_000)).padStart(6, '0');
