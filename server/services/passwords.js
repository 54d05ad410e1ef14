import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

// Hashing shares Node's four pool threads with DNS lookups, compression and file reads. Leaving one
// free keeps a burst of sign-ins from delaying every other request.
const limitConcurrency = pLimit(3);

// Keyboards differ in whether they send an accented letter as one code point or two.
function normalizePassword(password) {
  return password.normalize('NFKC');
}

/** The library's defaults are Argon2id with 19 MiB and two passes. */
export function hashPassword(password) {
  return limitConcurrency(() => hash(normalizePassword(password)));
}

/** Takes as long without a `passwordHash`, so the duration does not reveal whether one exists. */
export async function verifyPassword(passwordHash, password) {
  if (!passwordHash) {
    await hashPassword(password);
    return false;
  }
  return limitConcurrency(() => verify(passwordHash, normalizePassword(password)));
}
