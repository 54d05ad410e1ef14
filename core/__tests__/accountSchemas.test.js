import { describe, expect, it } from 'vitest';
import {
  invitationBatchSchema,
  invitationFormSchema,
  invitationSchema,
  parseEmailList,
  registrationSchema,
  serverAddressSchema,
  workspaceSchema,
} from '../index.js';

const REGISTRATION = {
  email: 'a@example.test',
  code: '12345678',
  password: '12345678',
  displayName: 'A',
};

describe('account schemas', () => {
  it('trims and lowercases an email address', () => {
    expect(registrationSchema.parse({ ...REGISTRATION, email: ' A@Example.TEST ' }).email).toBe(
      'a@example.test',
    );
  });

  it.each(['1234567', '123456789'])('refuses the code %s', (code) => {
    expect(registrationSchema.safeParse({ ...REGISTRATION, code }).success).toBe(false);
  });

  it('accepts a code that was pasted with a space', () => {
    expect(registrationSchema.parse({ ...REGISTRATION, code: '1234 5678' }).code).toBe('12345678');
  });

  it.each([
    [7, false],
    [8, true],
    [256, true],
    [257, false],
  ])('treats a password of %i characters as valid: %s', (length, isValid) => {
    expect(
      registrationSchema.safeParse({ ...REGISTRATION, password: 'p'.repeat(length) }).success,
    ).toBe(isValid);
  });

  it.each([
    [1, false],
    [2, true],
    [60, true],
    [61, false],
  ])('treats a workspace name of %i characters as valid: %s', (length, isValid) => {
    expect(workspaceSchema.safeParse({ name: 'w'.repeat(length) }).success).toBe(isValid);
  });

  it.each([
    ['Go.Example.test', 'https://go.example.test'],
    ['http://go.example.test:4000/app/join?email=a', 'http://go.example.test:4000'],
    ['https://trusted.example.test@other.example.test', 'https://other.example.test'],
  ])('reduces the server address %s to its origin', (serverUrl, expectedUrl) => {
    expect(serverAddressSchema.parse({ serverUrl }).serverUrl).toBe(expectedUrl);
  });
});

describe('invitation schemas', () => {
  const email = 'a@example.test';

  it('defaults to the member role', () => {
    expect(invitationSchema.parse({ email }).role).toBe('member');
    expect(invitationBatchSchema.parse({ emails: [email] }).role).toBe('member');
  });

  it.each([
    [100, true],
    [101, false],
  ])('treats a batch of %i addresses as valid: %s', (length, isValid) => {
    const emails = Array(length).fill(email);

    expect(invitationBatchSchema.safeParse({ emails }).success).toBe(isValid);
  });
});

describe('parseEmailList', () => {
  it.each([
    ['a mail client', '"Lee, Ann" <ann@example.test>, Bo <BO@example.test>'],
    ['Outlook', "Lee, Ann <ann@example.test>; 'bo@example.test'"],
    ['a spreadsheet', 'Name\tEmail\r\nAnn Lee\tann@example.test\r\n\r\nBo\tbo@example.test\r\n'],
    ['a sentence', 'Invite mailto:ann@example.test, ann@example.test and bo@example.test.'],
  ])('reads the addresses from %s', (_source, text) => {
    expect(parseEmailList(text)).toEqual({
      emails: ['ann@example.test', 'bo@example.test'],
      invalidEntries: [],
    });
  });

  it('keeps an apostrophe inside an address', () => {
    expect(parseEmailList("o'neil@example.test").emails).toEqual(["o'neil@example.test"]);
  });

  it('names a malformed address in the form error', () => {
    const { error } = invitationFormSchema.safeParse({
      emails: 'ann@example.test bo@example',
      role: 'member',
    });

    expect(error.issues[0].message).toBe('Fix or remove bo@example');
  });
});
