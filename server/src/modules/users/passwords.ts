import argon2 from 'argon2';
import { z } from 'zod';

export const passwordSchema = z.string().min(8).max(200);

// OWASP's first Argon2id profile: 46 MiB, 1 iteration, 1 lane. glibc returns a block over 32 MiB to the system
// when it is freed, and would keep a smaller one for each thread.
const ARGON2_OPTIONS = { type: argon2.argon2id, memoryCost: 47_104, timeCost: 1, parallelism: 1 } as const;

export function hashPassword(password: string): Promise<string> {
  return argon2.hash(password, ARGON2_OPTIONS);
}

/** Takes the same time when `passwordHash` is absent, so timing does not reveal whether an account exists. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return argon2.verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
