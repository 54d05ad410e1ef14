import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { startSmtpServer } from '../../../dev/smtpServer.js';
import {
  createTestUser,
  createTestWorkspace,
  generateEmail,
  startTestServer,
} from '../../../test/helpers/index.js';

let server;
let admin;
let membershipsPath;
beforeAll(async () => {
  server = await startTestServer();
  await server.smtpServer.close();
  admin = await createTestUser(server);
  membershipsPath = `/workspaces/${(await createTestWorkspace(server, admin)).id}/memberships`;
});
afterAll(() => server.close());

function inviteMember() {
  return server.request('POST', membershipsPath, { as: admin, body: { email: generateEmail() } });
}

function resendInvitation({ id }) {
  return server.request('POST', `/memberships/${id}/resend`, { as: admin });
}

it.each(['/auth/register', '/auth/password-reset'])(
  'answers %s with mail_unavailable, with or without an account',
  async (path) => {
    for (const email of [admin.email, generateEmail()]) {
      const { status, body } = await server.request('POST', path, { body: { email } });

      expect([status, body.error.code]).toEqual([503, 'mail_unavailable']);
    }
  },
);

it('keeps an invitation that could not be mailed', async () => {
  const { status, body: invitation } = await inviteMember();

  const { body } = await server.request('GET', membershipsPath, { as: admin });
  expect([status, invitation.emailSentAt]).toEqual([201, null]);
  expect(body.memberships).toContainEqual(invitation);
});

it('answers a resend with mail_unavailable', async () => {
  const { body } = await resendInvitation((await inviteMember()).body);

  expect(body.error.code).toBe('mail_unavailable');
});

it('resends the invitation after the mail server recovers', async () => {
  const { body: invitation } = await inviteMember();
  const smtpServer = await startSmtpServer({ port: server.smtpServer.port });
  onTestFinished(smtpServer.close);

  const { body } = await resendInvitation(invitation);

  expect(body.emailSentAt).toEqual(expect.any(String));
  expect(smtpServer.messages).toMatchObject([{ to: invitation.email }]);
});
