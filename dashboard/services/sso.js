import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';

const ATTEMPT_KEY = 'hopword/ssoAttempt';
const VERIFIER_BYTE_COUNT = 32;

/** Sends this tab to the identity provider. `returnPath` is the route to show after sign-in. */
export function startSso(auth, returnPath) {
  const codeVerifier = base64urlnopad.encode(randomBytes(VERIFIER_BYTE_COUNT));
  const codeChallenge = base64urlnopad.encode(sha256(utf8ToBytes(codeVerifier)));
  const redirectUri = `${window.location.origin}${import.meta.env.BASE_URL}sso`;
  sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify({ codeVerifier, returnPath }));
  window.location.replace(auth.getSsoUrl({ redirectUri, codeChallenge }));
}

/** This tab's last `{ codeVerifier, returnPath }`, or null. */
export function loadSsoAttempt() {
  return JSON.parse(sessionStorage.getItem(ATTEMPT_KEY));
}
