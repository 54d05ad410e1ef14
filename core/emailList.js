import { emailField } from './schemas/accounts.js';

const DELIMITERS = /[\s,;<>()[\]"|]+/;

/**
 * Finds the addresses in text pasted from a mail client or a spreadsheet. Names and headers are
 * skipped; a token that has an `@` but is not an address is returned in `invalidEntries`.
 */
export function parseEmailList(text) {
  const emails = new Set();
  const invalidEntries = new Set();
  for (const token of text.split(DELIMITERS)) {
    if (!token.includes('@')) continue;
    const result = emailField.safeParse(token.replace(/^(?:mailto:|')|['.:]$/gi, ''));
    if (result.success) emails.add(result.data);
    else invalidEntries.add(token);
  }
  return { emails: [...emails], invalidEntries: [...invalidEntries] };
}
