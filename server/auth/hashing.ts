import { hash } from 'node:crypto';

import argon2 from 'argon2';

/** OWASP's recommended argon2id parameters: 19 MiB, 2 iterations, 1 lane. */
const ARGON2_OPTIONS = {
  type: argon2.argon2id,
  memoryCost: 19_456,
  timeCost: 2,
  parallelism: 1,
} as const;

/** A fast hash for random tokens and lookup keys. Not for passwords. */
export function hashText(text: string): string {
  return hash('sha256', text, 'base64url');
}

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password, ARGON2_OPTIONS);
}

/** Takes equally long without a `passwordHash`, so timing does not reveal whether a user exists. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash !== undefined) return argon2.verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
