import { expect, it } from 'vitest';
import { TEST_PASSWORD } from '../fakeApi/index.js';
import { createAnonymousApi, describeBackends, registerUser } from './backends.js';

const NEW_PASSWORD = 'another long password';

describeBackends((backend) => {
  it('returns the registered user from /me', async () => {
    const api = await registerUser(backend);

    expect(await api.getProfile()).toEqual({
      id: expect.any(String),
      email: api.user.email,
      displayName: 'Ada',
      hasPassword: true,
      createdAt: expect.any(String),
    });
  });

  it('refuses a wrong password', async () => {
    const { user } = await registerUser(backend);

    const signIn = createAnonymousApi(backend).signIn({ email: user.email, password: 'wrong' });

    await expect(signIn).rejects.toMatchObject({ code: 'invalid_credentials' });
  });

  it('refuses a wrong emailed code on the code field', async () => {
    const api = await registerUser(backend);
    await api.requestPasswordReset({ email: api.user.email });

    const reset = api.confirmPasswordReset({
      email: api.user.email,
      code: '00000000',
      password: NEW_PASSWORD,
    });

    await expect(reset).rejects.toHaveProperty('details.fields.code');
  });

  it('replaces an invalid access token through the refresh token', async () => {
    const api = await registerUser(backend);
    api.setTokens({ ...api.tokens, accessToken: 'expired' });

    expect(await api.getProfile()).toEqual(api.user);
  });

  it('ends the session at sign-out', async () => {
    const api = await registerUser(backend);

    await api.signOut();

    await expect(api.getProfile()).rejects.toMatchObject({ code: 'invalid_token' });
  });

  it('ends the other sessions when the password changes', async () => {
    const api = await registerUser(backend);
    await api.signIn({ email: api.user.email, password: TEST_PASSWORD });

    await api.changePassword({ currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD });

    expect((await api.listSessions()).sessions).toMatchObject([{ type: 'token', isCurrent: true }]);
  });
});
