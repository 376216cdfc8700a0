import { hash, verify } from '@node-rs/argon2';

/** Keyboards differ in whether they send an umlaut as one code point or two. */
function normalisePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Hashes with the library's defaults: Argon2id, 19 MiB, two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalisePassword(password));
}

/** Takes equally long without a `passwordHash`, so that timing does not reveal which accounts exist. */
export async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash !== null) return verify(passwordHash, normalisePassword(password));
  await hashPassword(password);
  return false;
}
