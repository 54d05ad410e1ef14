import { screen } from '@testing-library/react-native';
import {
  fillFields,
  getListedKeywords,
  pressButton,
  renderApp,
  selectOption,
  selectTab,
} from '../jest';
import { TEST_PASSWORD } from '../../test/fakeApi';

async function openSettings(options) {
  const context = await renderApp({ signedInAs: 'member', ...options });
  await selectTab('Settings');
  return context;
}

describe('Settings', () => {
  it('signs out', async () => {
    await openSettings();

    await pressButton('Sign out');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('applies the chosen colour scheme', async () => {
    await openSettings();

    await selectOption('Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#E0E0E0' });
  });

  it('applies the chosen accent', async () => {
    await openSettings();

    await selectOption('Blue');

    expect(screen.getByText('System')).toHaveStyle({ color: '#1D4ED8' });
  });

  it('shows a member no Workspace settings', async () => {
    await openSettings();

    expect(screen.queryByText('Workspace settings')).toBeNull();
  });

  it('goes to the picker after leaving the workspace', async () => {
    await openSettings();

    await pressButton('Leave workspace');

    expect(screen.getByText('No workspaces yet')).toBeOnTheScreen();
  });
});

describe('the Workspace picker', () => {
  async function openPickerWithInvitation() {
    const { server, admin, member } = await openSettings({ links: [{ keyword: 'wiki' }] });
    const workspace = await server.addWorkspace(admin, 'Design');
    await server.addLink(admin, workspace, { keyword: 'brand' });
    await server.inviteUser(admin, workspace, member);
    await pressButton(/Switch workspace/);
  }

  it('opens the workspace of an accepted invitation', async () => {
    await openPickerWithInvitation();

    await pressButton('Accept');

    expect(getListedKeywords()).toEqual(['brand']);
  });

  it('switches back to the first workspace', async () => {
    await openPickerWithInvitation();
    await pressButton('Accept');

    await selectTab('Settings');
    await pressButton(/Switch workspace/);
    await pressButton('Open Ops');

    expect(getListedKeywords()).toEqual(['wiki']);
  });

  it('removes a declined invitation', async () => {
    await openPickerWithInvitation();

    await pressButton('Decline');

    expect(screen.queryByText('Design')).toBeNull();
  });
});

describe('Account', () => {
  async function openAccount(options) {
    const context = await openSettings(options);
    const credentials = {
      email: context.member.email,
      password: TEST_PASSWORD,
      deviceName: 'Old tablet',
    };
    await context.server.sendAs(context.member, 'POST', '/auth/login', credentials);
    await pressButton(/Manage account/);
    return context;
  }

  it('changes the display name', async () => {
    await openAccount();

    await pressButton('Change name');
    await fillFields({ 'Your name': 'Maxine' });
    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'Maxine' })).toBeOnTheScreen();
  });

  it('no longer lists the other devices after a password change', async () => {
    await openAccount();
    expect(screen.getByText('Old tablet')).toBeOnTheScreen();

    await pressButton('Change password');
    await fillFields({ 'Current password': TEST_PASSWORD, 'New password': 'a new password' });
    await pressButton('Change password');

    expect(screen.getByText('This device')).toBeOnTheScreen();
    expect(screen.queryByText('Old tablet')).toBeNull();
  });

  it('revokes another device', async () => {
    const { server } = await openAccount();

    await pressButton('Revoke Old tablet');

    expect(server.tables.sessions.map(({ deviceName }) => deviceName)).not.toContain('Old tablet');
  });

  it('deletes the account and returns to Sign in', async () => {
    const { server, admin } = await openAccount();

    await pressButton('Delete account');

    expect(server.tables.users).toEqual([admin]);
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('tells the last admin to promote someone before deleting the account', async () => {
    await openAccount({ signedInAs: 'admin' });

    await pressButton('Delete account');

    expect(screen.getByText('Make someone else an admin of Ops first')).toBeOnTheScreen();
  });
});
