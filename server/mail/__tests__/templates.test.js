import { parseDeepLink } from '@hopword/core';
import { expect, it } from 'vitest';
import {
  renderInvitationEmail,
  renderPasswordResetEmail,
  renderRegistrationEmail,
  renderSsoVerificationEmail,
} from '../templates.js';

const SETTINGS = { publicUrl: 'https://go.example.test' };
const EMAIL = 'bo+links@example.test';

function renderInvitation({ displayName = 'Ada', workspaceName = 'Ops' } = {}) {
  return renderInvitationEmail(SETTINGS, {
    inviter: { displayName, email: 'ada@example.test' },
    invitation: { email: EMAIL, role: 'member', workspaceName },
  });
}

it.each([
  ['registration', renderRegistrationEmail],
  ['password reset', renderPasswordResetEmail],
  ['single sign-on', renderSsoVerificationEmail],
])('puts the %s code in the subject and in both bodies', (_purpose, renderCodeEmail) => {
  const containsCode = expect.stringContaining('01234567');

  expect(renderCodeEmail(SETTINGS, '01234567')).toEqual({
    subject: containsCode,
    html: containsCode,
    text: containsCode,
  });
});

it("links an invitation to the dashboard's join page", () => {
  expect(renderInvitation().html).toContain(
    'href="https://go.example.test/app/join?email=bo%2Blinks%40example.test"',
  );
});

it("gives the phone app the server's address in an invitation", () => {
  const [deepLink] = /app:\/\/\S+/.exec(renderInvitation().text);

  expect(parseDeepLink(deepLink)).toEqual({
    type: 'connect',
    serverUrl: SETTINGS.publicUrl,
    email: EMAIL,
  });
});

it('keeps markup in names as text', () => {
  const { html, text } = renderInvitation({
    displayName: '<b>Ada</b>',
    workspaceName: '<i>R&D</i>',
  });

  expect(html).not.toMatch(/<[bi]>/);
  expect(html).toContain('Join &lt;i&gt;R&amp;D&lt;/i&gt;');
  expect(text).toContain('Join <i>R&D</i>');
});
