import { createHash, randomBytes } from 'node:crypto';
import bcrypt from 'bcrypt';

const bcryptCost = 10;

/** Well-formed, so checking it takes as long as checking a real one, and no secret matches it. */
export const decoyHash = `${bcrypt.genSaltSync(bcryptCost)}${'.'.repeat(31)}`;

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

export function sha256(content: string | Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

/** For what could be guessed: passwords and codes. Slow, so never call it while holding a connection. */
export function slowHash(secret: string): Promise<string> {
  return bcrypt.hash(secret, bcryptCost);
}

export function matchesSlowHash(secret: string, hash: string | null | undefined): Promise<boolean> {
  return bcrypt.compare(secret, hash ?? decoyHash);
}
