import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  pressLinkRow,
  readSharedJson,
  renderApp,
  runExternally,
  selectTab,
  sendDeepLink,
  sendLifecycleEvent,
  SERVER_URL,
  setAirplaneMode,
} from '../../jest';

const WRITE_DELAY_MS = 500;
const TOKEN_ROUTE = 'POST /workspaces/:id/extension-tokens';

const renderWithWiki = (options) => renderApp({ links: [{ keyword: 'wiki' }], ...options });
const listSuggestions = (services) =>
  services.widget.shownContent.suggestions.map(({ label }) => label);

describe('the widget', () => {
  it('suggests a visited link, and opens it with the source widget', async () => {
    const { links, server, services } = await renderWithWiki();
    await pressLinkRow('wiki');

    await sendDeepLink(services, services.widget.shownContent.suggestions[0].url);

    expect(services.browser.openUniversalLink).toHaveBeenNthCalledWith(2, links.wiki.url);
    expect(server.tables.visits.map((visit) => visit.source)).toEqual(['app', 'widget']);
  });

  it('follows a rename on another device', async () => {
    const { admin, links, server, services } = await renderWithWiki();
    await pressLinkRow('wiki');
    const changes = { keyword: 'docs', updatedAt: links.wiki.updatedAt };

    await runExternally(() => server.sendAs(admin, 'PATCH', `/links/${links.wiki.id}`, changes));

    expect(listSuggestions(services)).toEqual(['go/docs']);
  });

  it('drops its suggestions when the setting is turned off', async () => {
    const { services } = await renderWithWiki();
    await pressLinkRow('wiki');

    await selectTab('Settings');
    await pressControl('switch', /^Widget suggestions/);

    expect(listSuggestions(services)).toEqual([]);
  });

  it('is not reloaded for a change that it does not show', async () => {
    const { admin, server, services, workspace } = await renderWithWiki();
    services.widget.reloadWidget.mockClear();

    await runExternally(() => server.addLink(admin, workspace, { keyword: 'jira' }));

    expect(services.widget.reloadWidget).not.toHaveBeenCalled();
  });
});

describe('the container and the keychain', () => {
  const ACCESS_LOSSES = {
    async 'a sign-out'() {
      await selectTab('Settings');
      await pressButton('Sign out');
    },
    'a server change': ({ services }) =>
      sendDeepLink(services, 'app://connect?server=https://other.example.test'),
    'a lost membership': ({ admin, member, server }) =>
      runExternally(() => server.sendAs(admin, 'DELETE', `/memberships/${member.membershipId}`)),
    'a revoked session': ({ server }) => runExternally(server.endSessions),
  };

  async function listStoredValues(services) {
    const values = await Promise.all([
      ...['links.json', 'widget.json', 'share.json'].map((path) => readSharedJson(services, path)),
      services.extensionKeychain?.loadCredentials(),
      services.widget.shownContent,
    ]);
    return values.filter(Boolean);
  }

  it.each(Object.keys(ACCESS_LOSSES))('are emptied by %s', async (name) => {
    const context = await renderWithWiki({ signedInAs: 'member' });
    const expectedCount = Platform.select({ ios: 5, android: 2 });
    expect(await listStoredValues(context.services)).toHaveLength(expectedCount);

    await ACCESS_LOSSES[name](context);

    expect(await listStoredValues(context.services)).toEqual([]);
  });

  it('stay empty when a write finishes after the sign-out', async () => {
    const { services } = await renderWithWiki();
    const { writeFile } = services.sharedContainer;
    const pendingWrites = [];
    services.sharedContainer.writeFile = (path, text) =>
      new Promise((resolve) => pendingWrites.push(() => resolve(writeFile(path, text))));
    await pressLinkRow('wiki');
    await advanceTime(WRITE_DELAY_MS);

    await ACCESS_LOSSES['a sign-out']();
    await runExternally(() => pendingWrites.forEach((finishWrite) => finishWrite()));

    expect(pendingWrites).not.toEqual([]);
    expect(await listStoredValues(services)).toEqual([]);
  });

  it('are not emptied by a restart', async () => {
    const { services } = await renderWithWiki();
    const credentials = await services.extensionKeychain?.loadCredentials();
    const deleteFile = jest.spyOn(services.sharedContainer, 'deleteFile');

    screen.unmount();
    await launchApp(services);

    expect(deleteFile).not.toHaveBeenCalled();
    expect(await services.extensionKeychain?.loadCredentials()).toEqual(credentials);
  });
});

if (Platform.OS === 'ios') {
  describe('what the iOS extensions read', () => {
    it('has the links, their scope and a cursor from which nothing is left to pull', async () => {
      const { admin, server, services, workspace } = await renderWithWiki();

      const file = await readSharedJson(services, 'links.json');

      expect(file).toMatchObject({
        serverUrl: SERVER_URL,
        workspaceId: workspace.id,
        userId: admin.id,
        cursor: (await server.sendAs(admin, 'GET', `/workspaces/${workspace.id}/links`)).cursor,
        links: [{ keyword: 'wiki', urlTemplate: null, favorite: false, lastVisitedAt: null }],
      });
    });

    it('is written once for a burst of events', async () => {
      const { admin, server, services, workspace } = await renderApp();
      await advanceTime(WRITE_DELAY_MS);
      const writeFile = jest.spyOn(services.sharedContainer, 'writeFile');

      for (const keyword of ['a', 'b', 'c']) {
        await runExternally(() => server.addLink(admin, workspace, { keyword }));
      }
      await advanceTime(WRITE_DELAY_MS);

      expect(writeFile).toHaveBeenCalledTimes(1);
      expect((await readSharedJson(services, 'links.json')).links).toHaveLength(3);
    });

    it('is written without the delay when the app goes to the background', async () => {
      const { admin, server, services, workspace } = await renderApp();
      await runExternally(() => server.addLink(admin, workspace, { keyword: 'wiki' }));

      await sendLifecycleEvent(services, 'onBackground');

      expect((await readSharedJson(services, 'links.json')).links).toHaveLength(1);
    });

    it('moves to the selected workspace, and revokes the previous token', async () => {
      const { admin, server, services } = await renderWithWiki();
      const { id: workspaceId } = await server.addWorkspace(admin, 'Design');
      await sendLifecycleEvent(services, 'onForeground');

      await selectTab('Settings');
      await pressButton(/^Switch workspace/);
      await pressButton('Open Design');

      const credentials = await services.extensionKeychain.loadCredentials();
      const tokens = server.tables.sessions.filter(({ type }) => type === 'extension');
      expect(credentials.workspaceId).toBe(workspaceId);
      expect(tokens.map(({ id }) => id)).toEqual([credentials.id]);
      expect(await readSharedJson(services, 'links.json')).toMatchObject({
        workspaceId,
        links: [],
      });
      expect(await readSharedJson(services, 'share.json')).toMatchObject({ workspaceId });
    });

    it('has a new token once the app is online after an extension deleted the old one', async () => {
      const context = await renderApp();
      const { server, services } = context;
      await setAirplaneMode(context, true);
      await services.extensionKeychain.clearCredentials();

      await sendLifecycleEvent(services, 'onForeground');
      await setAirplaneMode(context, false);

      expect(server.countRequests(TOKEN_ROUTE)).toBe(2);
      expect(await services.extensionKeychain.loadCredentials()).not.toBeNull();
    });
  });
}
