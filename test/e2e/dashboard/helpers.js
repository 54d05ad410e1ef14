import { getEmailedCode } from '../../helpers/index.js';
import { expect, TEST_PASSWORD } from '../fixtures.js';

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
export const getAnchor = (scope, name) => scope.getByRole('link', { name, exact: true });
export const getHeading = (scope, name) => scope.getByRole('heading', { name, exact: true });
export const getField = (scope, label) => scope.getByLabel(label, { exact: true });
export const getSearchField = (page) => getField(page, 'Search go links');
export const getDetails = (page) => page.getByRole('region', { name: 'Link details' });

export function getRow(page, keyword) {
  return page.getByRole('row').filter({ has: page.getByText(`go/${keyword}`, { exact: true }) });
}

/** Asserts that the list shows exactly `keywords`, in order. */
export function expectRows(page, keywords) {
  const keywordElements = page.getByRole('row').getByRole('link').locator('> :first-child');
  return expect(keywordElements).toHaveText(keywords.map((keyword) => `go/${keyword}`));
}

/** Fills each field by its label, then presses the button `buttonName`. */
export async function submitForm(scope, valuesByLabel, buttonName) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(scope, label).fill(value);
  }
  await getButton(scope, buttonName).click();
}

export function submitSignIn(page, { email, password }) {
  return submitForm(page, { Email: email, Password: password }, 'Sign in');
}

/** Waits for the step that asks for a code, and returns the one that was sent to `email`. */
export async function readCode(page, server, email) {
  await expect(getHeading(page, 'Check your email')).toBeVisible();
  return getEmailedCode(server, email);
}

export async function submitRegistration(page, server, email) {
  await submitForm(page, { Email: email }, 'Email me a code');
  const code = await readCode(page, server, email);
  await submitForm(
    page,
    { Code: code, 'Your name': 'Nia New', Password: TEST_PASSWORD },
    'Create account',
  );
}

/** Runs `action`, and returns the tab that it opens. */
export async function captureNewTab(page, action) {
  const [tab] = await Promise.all([page.context().waitForEvent('page'), action()]);
  return tab;
}

/** Ends a session on the server, while the browser keeps its cookie and its cached profile. */
export function endSession(server, session) {
  return server.request('POST', '/auth/logout', { as: session });
}
