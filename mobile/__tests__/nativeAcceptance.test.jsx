import { createApi } from '@hopword/client';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  getListedKeywords,
  pressButton,
  renderApp,
  runExternally,
  sendDeepLink,
  sendLifecycleEvent,
  SHARED_URL,
  shareText,
  writeDraft,
} from '../jest';

if (Platform.OS === 'android') {
  it('8: opens the form with the shared URL, and saving creates the link', async () => {
    const { server, services } = await renderApp();

    await shareText(services, SHARED_URL, 'Q3 plan');
    expect(screen.getByText('docs.example.test/p')).toBeOnTheScreen();
    await pressButton('Save');

    expect(server.tables.links).toMatchObject([
      { keyword: 'q3-plan', url: SHARED_URL, title: 'Q3 plan' },
    ]);
  });
} else {
  // The iOS form is Swift, which no test runs. These tests simulate its two outcomes.
  it('8: lists the link that the share extension saves with the shared token', async () => {
    const { server, services } = await renderApp();
    await sendLifecycleEvent(services, 'onBackground');
    const { accessToken, serverUrl, workspaceId } =
      await services.extensionKeychain.loadCredentials();
    const api = createApi({ serverUrl, httpAdapter: server.httpAdapter, tokens: { accessToken } });

    await api.createLink({ workspaceId, keyword: 'plan', url: SHARED_URL });
    await sendLifecycleEvent(services, 'onForeground');

    expect(getListedKeywords()).toEqual(['plan']);
  });

  it("8: opens Create with the share extension's draft, and saving creates the link", async () => {
    const { admin, server, services } = await renderApp();

    await writeDraft(services, { userId: admin.id });
    await sendLifecycleEvent(services, 'onForeground');
    expect(screen.getByLabelText('URL')).toHaveDisplayValue(SHARED_URL);
    await pressButton('Save');

    expect(server.tables.links).toMatchObject([
      { keyword: 'plan', url: SHARED_URL, title: 'Q3 plan' },
    ]);
  });
}

it("10: opens on the Favorites filter from the widget's Favorites button", async () => {
  const { admin, links, server, services } = await renderApp({
    links: [{ keyword: 'jira' }, { keyword: 'wiki' }],
  });
  await runExternally(() => server.sendAs(admin, 'PUT', `/links/${links.wiki.id}/favorite`));

  await sendDeepLink(services, services.widget.shownContent.favorites.url);

  expect(screen.getByRole('radio', { name: 'Favorites' })).toBeChecked();
  expect(getListedKeywords()).toEqual(['wiki']);
});
