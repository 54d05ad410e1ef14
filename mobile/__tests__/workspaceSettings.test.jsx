import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillFields,
  finishSheetOpening,
  pressButton,
  pressControl,
  renderApp,
  runExternally,
  runRowAction,
  selectMenuItem,
  selectOption,
  selectTab,
} from '../jest';

async function openWorkspaceSettings() {
  const context = await renderApp();
  await selectTab('Settings');
  await pressButton(/Workspace settings/);
  return context;
}

async function runMemberAction(memberName, actionName) {
  await pressButton(memberName);
  await finishSheetOpening();
  await selectMenuItem(actionName);
}

async function inviteAddresses(text) {
  await pressButton('Invite');
  await fillFields({ 'Email addresses': text });
  await pressButton(/^Invite \d/);
}

it('narrows the members to the search text', async () => {
  await openWorkspaceSettings();

  await fillFields({ 'Search members': 'max' });

  expect(screen.getByText(/@example\.test$/)).toHaveTextContent('member@example.test');
});

it("changes a member's role", async () => {
  const { server } = await openWorkspaceSettings();

  await runMemberAction(/Max Member/, 'Make admin');

  expect(server.tables.memberships[1].role).toBe('admin');
});

it('tells the last admin why they cannot be demoted', async () => {
  await openWorkspaceSettings();

  await runMemberAction(/Ada Admin/, 'Make member');

  expect(screen.getByText('Make someone else an admin of Ops first')).toBeOnTheScreen();
});

it('removes a member', async () => {
  const { server } = await openWorkspaceSettings();

  await runMemberAction(/Max Member/, 'Remove member');

  expect(server.tables.memberships[1].status).toBe('removed');
});

it('shows the unchanged member after two overlapping changes both fail', async () => {
  const { server } = await openWorkspaceSettings();
  server.interceptNext('PATCH /memberships/:id', () => new Promise(() => {}));
  server.interceptNext('DELETE /memberships/:id', () => new Promise(() => {}));
  await runMemberAction(/Max Member/, 'Make admin');
  await runMemberAction(/Max Member/, 'Remove member');

  server.setOffline(true);
  await advanceTime(10_000);

  expect(screen.getByRole('button', { name: /Max Member/ })).toHaveTextContent(/Member$/);
});

it('lists each pasted address as invited', async () => {
  await openWorkspaceSettings();

  await inviteAddresses('"Lee, Ann" <ann@example.test>; bo@example.test');

  expect(screen.getAllByText('Invited')).toHaveLength(2);
});

it('tells the admin when an invitation could not be mailed', async () => {
  const { server } = await openWorkspaceSettings();
  server.settings.isMailDown = true;

  await inviteAddresses('ann@example.test');

  expect(screen.getByText("Invited, but the email wasn't sent")).toBeOnTheScreen();
});

it('resends an invitation', async () => {
  await openWorkspaceSettings();
  await inviteAddresses('ann@example.test');

  await runMemberAction(/ann@example/, 'Resend invitation');

  expect(screen.getByText('Invitation sent to ann@example.test')).toBeOnTheScreen();
});

it('revokes an invitation', async () => {
  await openWorkspaceSettings();
  await inviteAddresses('ann@example.test');

  await runMemberAction(/ann@example/, 'Revoke invitation');

  expect(screen.queryByText('ann@example.test')).toBeNull();
});

it.each([
  ['Members can create links', 'membersCanCreate'],
  ['Members can edit their links', 'membersCanEdit'],
  ['Members can delete their links', 'membersCanDelete'],
])('turns off "%s"', async (label, field) => {
  const { server } = await openWorkspaceSettings();
  await selectOption('General');

  await pressControl('switch', label);

  expect(server.tables.workspaces[0][field]).toBe(false);
});

it('renames the workspace', async () => {
  await openWorkspaceSettings();
  await selectOption('General');

  await pressButton('Rename workspace');
  await fillFields({ 'Workspace name': 'Operations' });
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Operations' })).toBeOnTheScreen();
});

it("clears a removed member's screen at once", async () => {
  const { server, admin, member } = await renderApp({
    signedInAs: 'member',
    links: [{ keyword: 'wiki' }],
  });
  await runRowAction('wiki', 'details');

  await runExternally(() => server.sendAs(admin, 'DELETE', `/memberships/${member.membershipId}`));

  expect(screen.getByText("You're no longer a member of Ops")).toBeOnTheScreen();
  expect(screen.queryByText('go/wiki', { includeHiddenElements: true })).toBeNull();
});
