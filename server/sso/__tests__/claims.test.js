import { expect, it } from 'vitest';
import { readIdentity } from '../claims.js';

const email = 'noor@example.test';

it.each([
  ['a flag in the ID token', { email, email_verified: true }, {}, true],
  ['a flag in userinfo', { email }, { email, email_verified: true }, true],
  ['xms_edov', { email, xms_edov: true }, { email }, true],
  ['the string "true"', { email, email_verified: 'true' }, {}, true],
  ['the string "false"', { email, email_verified: 'false' }, {}, false],
  ['no flag', { email }, { email }, false],
  ['a flag apart from the address', { email_verified: true }, { email }, false],
])('reads the verification from %s', (_description, idTokenClaims, userInfo, isEmailVerified) => {
  expect(readIdentity(idTokenClaims, userInfo)).toMatchObject({ email, isEmailVerified });
});

it('takes the verified address when the two differ', () => {
  const identity = readIdentity({ email: 'other@example.test' }, { email, email_verified: true });

  expect(identity.email).toBe(email);
});

it.each([
  [undefined, 'noor'],
  ['Noor\0', 'noor'],
  ['n'.repeat(81), `${'n'.repeat(79)}…`],
])('turns the name %j into %j', (name, expectedName) => {
  expect(readIdentity({ email, name }).displayName).toBe(expectedName);
});

it('fails without an address', () => {
  expect(() => readIdentity({ sub: 'noor' })).toThrow('no valid email claim');
});
