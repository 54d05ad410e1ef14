import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getLinkRow,
  pressButton,
  pressControl,
  pressLinkRow,
  renderApp,
  runExternally,
  runRowAction,
  selectTab,
} from '../jest';

const WIKI = { keyword: 'wiki', title: 'Team wiki' };
const WIKI_URL = 'https://docs.example.test/wiki';

describe('opening', () => {
  it('records a visit from the app', async () => {
    const { server, links } = await renderApp({ links: [WIKI] });

    await pressLinkRow('wiki');

    expect(server.tables.visits).toMatchObject([{ linkId: links.wiki.id, source: 'app' }]);
  });

  it('does not wait for the server', async () => {
    const { server, services } = await renderApp({ links: [WIKI] });
    server.holdNextResponse('POST /links/:id/visits');

    await pressLinkRow('wiki');

    expect(services.browser.openUniversalLink).toHaveBeenCalledWith(WIKI_URL);
  });

  it('falls back to the browser when the system refuses the universal link', async () => {
    const { services } = await renderApp({ links: [WIKI] });
    services.browser.openUniversalLink.mockRejectedValue(new Error('No handler for the URL'));

    await pressLinkRow('wiki');

    expect(services.browser.openInBrowser).toHaveBeenCalledWith(WIKI_URL);
  });

  it('uses only the browser with "prefer native app" off', async () => {
    const { services } = await renderApp({ links: [WIKI] });
    await selectTab('Settings');
    await pressControl('switch', /Prefer native app/);
    await selectTab('Links');

    await pressLinkRow('wiki');

    expect(services.browser.openInBrowser).toHaveBeenCalledWith(WIKI_URL);
    expect(services.browser.openUniversalLink).not.toHaveBeenCalled();
  });

  it('leads to Create for the missing target of an alias', async () => {
    await renderApp({ links: [{ keyword: 'docs', url: 'go/handbook' }] });

    await pressLinkRow('docs');

    expect(screen.getByLabelText('Keyword')).toHaveDisplayValue('handbook');
  });
});

describe('actions', () => {
  it('shares go/keyword with its https address', async () => {
    const { services } = await renderApp({ links: [WIKI] });

    await runRowAction('wiki', 'share');

    expect(services.sharing.shareText).toHaveBeenCalledWith({
      subject: 'Team wiki',
      message: 'go/wiki https://go.example.test/w/ops/wiki',
    });
  });

  it('copies go/keyword', async () => {
    const { services } = await renderApp({ links: [WIKI] });

    await runRowAction('wiki', 'copy');

    expect(services.clipboard.copyText).toHaveBeenCalledWith('go/wiki');
  });

  it.each([
    ['Pin', 'pinned'],
    ['Lock', 'locked'],
  ])('saves %s from Details', async (label, field) => {
    const { server } = await renderApp({ links: [WIKI] });
    await runRowAction('wiki', 'details');

    await pressButton(label);

    expect(server.tables.links[0][field]).toBe(true);
  });

  it('reverts a change that the server refuses, and says why', async () => {
    const { server } = await renderApp({ links: [WIKI] });
    server.rejectNext('PATCH /links/:id', 'permission_denied');

    await runRowAction('wiki', 'pin');

    expect(screen.getByText("You don't have permission")).toBeOnTheScreen();
    expect(getLinkRow('wiki')).not.toHaveAccessibleName(/pinned/);
  });

  it('removes Undo 5 seconds after a delete', async () => {
    await renderApp({ links: [WIKI] });
    await runRowAction('wiki', 'delete');

    await advanceTime(4_900);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
    await advanceTime(100);
    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

describe('Link details', () => {
  it("shows the link's fields", async () => {
    await renderApp({
      links: [
        {
          ...WIKI,
          description: 'How we work',
          newTagNames: ['Docs'],
          pinned: true,
          locked: true,
          useCount: 12,
        },
      ],
    });

    await runRowAction('wiki', 'details');

    const expectedTexts = [
      'go/wiki',
      'Team wiki',
      'How we work',
      'Docs',
      'Pinned',
      'Locked',
      WIKI_URL,
      'Ada Admin',
      'Just now',
      '12',
    ];
    expect(expectedTexts.filter((text) => !screen.queryByText(text))).toEqual([]);
  });

  it("shows an alias's final destination", async () => {
    await renderApp({ links: [WIKI, { keyword: 'docs', url: 'go/wiki' }] });

    await runRowAction('docs', 'details');

    expect(screen.getByLabelText(`Leads to: ${WIKI_URL}`)).toBeOnTheScreen();
  });

  it('says so when someone else deletes the link', async () => {
    const { server, admin, links } = await renderApp({ signedInAs: 'member', links: [WIKI] });
    await runRowAction('wiki', 'details');

    await runExternally(() => server.sendAs(admin, 'DELETE', `/links/${links.wiki.id}`));

    expect(screen.getByText('This link was deleted')).toBeOnTheScreen();
  });
});
