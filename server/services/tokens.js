import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTES = 32;

export function generateToken() {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** SHA-256 in base64url, which is also the S256 transformation of PKCE. */
export function hashToken(token) {
  return createHash('sha256').update(token).digest('base64url');
}
