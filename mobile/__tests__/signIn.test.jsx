import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillFields,
  getListedKeywords,
  pressButton,
  renderApp,
  runExternally,
  setAirplaneMode,
  submitSignIn,
} from '../jest';

const getDashboard = () => screen.getByRole('heading', { name: 'Ops / All' });

it("opens the Dashboard of the user's only workspace", async () => {
  const { member } = await renderApp({ signedInAs: null, links: [{ keyword: 'wiki' }] });

  await submitSignIn(member);

  expect(getListedKeywords()).toEqual(['wiki']);
});

it('opens the picker for a user with two workspaces', async () => {
  const { server, member } = await renderApp({ signedInAs: null });
  await server.addWorkspace(member, 'Design');

  await submitSignIn(member);

  expect(screen.getAllByRole('button', { name: /^Open (Ops|Design)$/ })).toHaveLength(2);
});

it('shows an inline error for a wrong password', async () => {
  const { member } = await renderApp({ signedInAs: null });

  await submitSignIn(member, 'wrong password');

  expect(screen.getByRole('alert')).toHaveTextContent('Wrong email or password');
});

it('shows "Connect to sign in" until the server is reachable', async () => {
  const { server } = await renderApp({
    signedInAs: null,
    beforeLaunch: (context) => context.server.setOffline(true),
  });
  expect(screen.getByText('Connect to sign in')).toBeOnTheScreen();

  server.setOffline(false);
  await advanceTime(5_000);

  expect(screen.queryByText('Connect to sign in')).toBeNull();
});

it('shows "Connect to sign in" when the connection drops', async () => {
  const context = await renderApp({ signedInAs: null });

  await setAirplaneMode(context, true);

  expect(screen.getByText('Connect to sign in')).toBeOnTheScreen();
});

it('creates an account with the emailed code', async () => {
  const { server } = await renderApp({ signedInAs: null });
  await pressButton('Create account');
  await fillFields({ Email: 'new@example.test' });
  await pressButton('Send code');

  await fillFields({
    Code: server.emailedCodes.get('new@example.test'),
    'Your name': 'New',
    Password: 'long enough',
  });
  await pressButton('Create account');

  expect(screen.getByText('No workspaces yet')).toBeOnTheScreen();
});

it('goes back from the code to the address, so that a typo can be fixed', async () => {
  await renderApp({ signedInAs: null });
  await pressButton('Create account');
  await fillFields({ Email: 'typo@example.test' });
  await pressButton('Send code');

  await pressButton('Go back');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('typo@example.test');
});

it('signs in after a password reset', async () => {
  const { server, member } = await renderApp({ signedInAs: null });
  await fillFields({ Email: member.email });
  await pressButton('Reset password');
  await pressButton('Send code');

  await fillFields({
    Code: server.emailedCodes.get(member.email),
    'New password': 'a new password',
  });
  await pressButton('Set password');

  expect(getDashboard()).toBeOnTheScreen();
});

it('asks for the server when the build has no default', async () => {
  await renderApp({
    signedInAs: null,
    beforeLaunch: ({ services }) => Object.assign(services, { defaultServerUrl: '' }),
  });

  await pressButton('Connect to your team');
  await fillFields({ 'Server address': 'links.example.test' });
  await pressButton('Connect');

  expect(
    screen.getByRole('button', { name: 'Change server, now links.example.test' }),
  ).toBeOnTheScreen();
});

describe('an expired session', () => {
  async function expireWhileTyping() {
    const context = await renderApp();
    await pressButton('Create go link');
    await fillFields({ Keyword: 'draft' });
    await runExternally(context.server.endSessions);
    return context;
  }

  it('goes to Sign in, and then back to the form with what was typed', async () => {
    const { admin } = await expireWhileTyping();
    expect(screen.queryByLabelText('Keyword')).toBeNull();

    await submitSignIn(admin);

    expect(screen.getByLabelText('Keyword')).toHaveDisplayValue('draft');
  });

  it('does not show the form to another user', async () => {
    const { member } = await expireWhileTyping();

    await submitSignIn(member);

    expect(getDashboard()).toBeOnTheScreen();
  });
});

describe('single sign-on', () => {
  const renderWithSso = (passwordsEnabled = true) =>
    renderApp({
      signedInAs: null,
      beforeLaunch: ({ server }) =>
        Object.assign(server.settings.authOptions, { ssoEnabled: true, passwordsEnabled }),
    });

  async function returnFromBrowser(services, query) {
    services.singleSignOn.openAuthSession.mockResolvedValue(
      query && `com.hopword.app://sso?${query}`,
    );
    await pressButton('Use single sign-on');
  }

  it('has no button where the server has not set it up', async () => {
    await renderApp({ signedInAs: null });

    expect(screen.queryByRole('button', { name: 'Use single sign-on' })).toBeNull();
  });

  it('is the only option where passwords are off', async () => {
    await renderWithSso(false);

    expect(screen.queryByLabelText('Password')).toBeNull();
  });

  it('signs in with the code that the browser returns', async () => {
    const { services, member } = await renderWithSso();

    await returnFromBrowser(services, `code=${member.email}`);

    expect(getDashboard()).toBeOnTheScreen();
  });

  it('asks for an emailed code when the provider has not verified the address', async () => {
    const { server, services, member } = await renderWithSso();
    server.settings.isSsoEmailVerified = false;
    await returnFromBrowser(services, `code=${member.email}`);

    await fillFields({ Code: server.emailedCodes.get(member.email) });
    await pressButton('Confirm');

    expect(getDashboard()).toBeOnTheScreen();
  });

  it.each([
    [null, 'Single sign-on was cancelled'],
    ['error=sso_failed', "Single sign-on didn't work. Try again."],
  ])('returns to Sign in with a message after the result %s', async (query, message) => {
    const { services } = await renderWithSso();

    await returnFromBrowser(services, query);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
