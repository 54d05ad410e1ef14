import { screen, within } from '@testing-library/react-native';
import {
  advanceTime,
  fillFields,
  getLinkRow,
  getListedKeywords,
  openLinkMenu,
  pressButton,
  pressLinkRow,
  renderApp,
  runExternally,
  runRowAction,
  searchFor,
  selectMenuItem,
  selectOption,
  sendLifecycleEvent,
  setAirplaneMode,
  submitSignIn,
} from '../jest';

it('1: shows an empty Dashboard to the admin of a new workspace', async () => {
  const { server } = await renderApp({ signedInAs: null });
  const user = server.addUser({ email: 'new@example.test' });
  await submitSignIn(user);

  await pressButton('Create workspace');
  await fillFields({ 'Workspace name': 'Ops' });
  await pressButton('Create workspace');

  expect(screen.getByText('No go links yet')).toBeOnTheScreen();
  const { workspaces } = await server.sendAs(user, 'GET', '/workspaces');
  expect(workspaces).toMatchObject([{ name: 'Ops', role: 'admin' }]);
});

it('2: saves a new link with https:// and lists it on the Dashboard', async () => {
  const { server } = await renderApp();

  await pressButton('Create go link');
  await fillFields({ Keyword: 'wiki', URL: 'docs.example.test' });
  await pressButton('Save');
  await pressButton('Go back');

  expect(server.tables.links).toMatchObject([
    { keyword: 'wiki', url: 'https://docs.example.test' },
  ]);
  expect(getListedKeywords()).toEqual(['wiki']);
});

it('3: refuses a keyword that differs from an existing one only in case', async () => {
  const { server } = await renderApp({ links: [{ keyword: 'wiki' }] });

  await pressButton('Create go link');
  await fillFields({ Keyword: 'WIKI', URL: 'other.example.test' });
  await pressButton('Save');

  expect(screen.getByText('go/wiki already exists')).toBeOnTheScreen();
  expect(server.tables.links).toHaveLength(1);
});

it('4: finds a link by tag, and keeps the query as a recent search', async () => {
  await renderApp({
    links: [{ keyword: 'wiki', newTagNames: ['Engineering'] }, { keyword: 'engine' }],
  });

  await searchFor('tag:eng');
  expect(getListedKeywords()).toEqual(['wiki']);

  await pressButton('Cancel');
  await pressButton('Search go links');
  expect(screen.getByRole('button', { name: 'Search for tag:eng' })).toBeOnTheScreen();
});

it('5: lists an opened link first under Recently used, with one more use', async () => {
  const { services } = await renderApp({
    links: [{ keyword: 'alpha' }, { keyword: 'wiki', useCount: 41 }],
  });
  await pressLinkRow('alpha');

  await pressLinkRow('wiki');
  await sendLifecycleEvent(services, 'onBackground');
  await sendLifecycleEvent(services, 'onForeground');
  await selectOption('Recently used');

  expect(getListedKeywords()).toEqual(['wiki', 'alpha']);
  await runRowAction('wiki', 'details');
  expect(screen.getByLabelText('Uses: 42')).toBeOnTheScreen();
});

it("6: shows a member no Delete, Pin or Lock on another user's link", async () => {
  await renderApp({
    signedInAs: 'member',
    links: [{ keyword: 'wiki' }],
    permissions: { membersCanDelete: false },
  });

  await openLinkMenu('wiki');
  await selectMenuItem('View details');

  expect(screen.getByRole('button', { name: 'Open' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Delete|Pin|Lock)$/ })).toBeNull();
});

it('7: shows the lock badge when another device locks the link', async () => {
  const { server, admin, links } = await renderApp({ links: [{ keyword: 'wiki' }] });
  expect(getLinkRow('wiki')).not.toHaveAccessibleName(/locked/);

  await runExternally(() =>
    server.sendAs(admin, 'PATCH', `/links/${links.wiki.id}`, { locked: true }),
  );

  expect(
    within(getLinkRow('wiki')).getByTestId('lock-badge', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it('11: searches and opens offline, disables Create, and sends the visit after reconnecting', async () => {
  const context = await renderApp({ links: [{ keyword: 'wiki' }] });
  await setAirplaneMode(context, true);
  expect(screen.getByRole('button', { name: 'Create go link' })).toBeDisabled();

  await searchFor('wik');
  await pressLinkRow('wiki');
  expect(context.services.browser.openUniversalLink).toHaveBeenCalledWith(context.links.wiki.url);
  expect(context.server.tables.visits).toEqual([]);

  await setAirplaneMode(context, false);
  expect(context.server.tables.visits).toMatchObject([{ linkId: context.links.wiki.id }]);
});

it('12: restores a deleted link when Undo is pressed within 5 seconds', async () => {
  const { server } = await renderApp({ links: [{ keyword: 'wiki' }] });
  await openLinkMenu('wiki');
  await selectMenuItem('Delete');
  expect(getListedKeywords()).toEqual([]);
  expect(server.tables.links[0].deletedAt).not.toBeNull();

  await advanceTime(4_000);
  await pressButton('Undo');

  expect(getListedKeywords()).toEqual(['wiki']);
  expect(server.tables.links[0].deletedAt).toBeNull();
});
