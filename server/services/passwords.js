import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in whether they send an accented letter as one code point or two.
function normalizePassword(password) {
  return password.normalize('NFKC');
}

/** The library's defaults are Argon2id with 19 MiB and two passes. */
export function hashPassword(password) {
  return hash(normalizePassword(password));
}

/** Takes as long without a `passwordHash`, so the duration does not reveal whether one exists. */
export async function verifyPassword(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
