import { screen } from '@testing-library/react-native';
import {
  finishSheetClosing,
  getListedKeywords,
  getMenuLabels,
  openLinkMenu,
  pressBackButton,
  renderApp,
  runExternally,
  runRowAction,
  selectOption,
} from '../jest';
import * as LinkSummaryModule from '../components/LinkSummary';

const LINKS = [
  { keyword: 'alpha', useCount: 1 },
  { keyword: 'beta', useCount: 9, creator: 'member' },
  { keyword: 'gamma', useCount: 5, locked: true },
  { keyword: 'wiki', pinned: true },
];

describe('filters', () => {
  it.each([
    ['All', ['wiki', 'alpha', 'beta', 'gamma']],
    ['Top', ['beta', 'gamma', 'alpha', 'wiki']],
    ['Pinned', ['wiki']],
    ['Mine', ['beta']],
    ['Locked', ['gamma']],
  ])('lists the links under %s', async (label, expectedKeywords) => {
    await renderApp({ signedInAs: 'member', links: LINKS });

    await selectOption(label);

    expect(getListedKeywords()).toEqual(expectedKeywords);
  });

  it('lists a link under Favorites once it is favorited', async () => {
    await renderApp({ signedInAs: 'member', links: LINKS });
    await runRowAction('gamma', 'favorite');

    await selectOption('Favorites');

    expect(getListedKeywords()).toEqual(['gamma']);
  });

  it("shows the filter's own empty state", async () => {
    await renderApp({ links: LINKS });

    await selectOption('Recently used');

    expect(screen.getByText('Nothing opened yet')).toBeOnTheScreen();
  });

  it("reorders Top by the server's counts on pull-to-refresh", async () => {
    const { server } = await renderApp({ links: LINKS });
    await selectOption('Top');
    server.tables.links[0].useCount = 100;

    await runExternally(screen.getByTestId('link-list').props.refreshControl.props.onRefresh);

    expect(getListedKeywords()[0]).toBe('alpha');
  });
});

describe('the long-press sheet', () => {
  const listActions = (keyword, ...others) => [
    'Share',
    `Copy go/${keyword}`,
    'Favorite',
    ...others,
  ];

  it.each([
    [
      'an admin',
      { signedInAs: 'admin' },
      'beta',
      ['Pin', 'Lock', 'Edit', 'View details', 'Delete'],
    ],
    ["a link's creator", {}, 'beta', ['Edit', 'View details', 'Delete']],
    ['another member', {}, 'alpha', ['View details']],
    [
      'a creator without membersCanEdit',
      { permissions: { membersCanEdit: false } },
      'beta',
      ['View details', 'Delete'],
    ],
    [
      'the creator of a locked link',
      { links: [{ keyword: 'beta', creator: 'member', locked: true }] },
      'beta',
      ['View details'],
    ],
  ])(
    'offers %s only the permitted actions',
    async (_description, options, keyword, expectedActions) => {
      await renderApp({ signedInAs: 'member', links: LINKS, ...options });

      await openLinkMenu(keyword);

      expect(getMenuLabels()).toEqual(listActions(keyword, ...expectedActions));
    },
  );

  it("closes on Android's back button", async () => {
    const { services } = await renderApp({ links: LINKS });
    await openLinkMenu('wiki');

    await pressBackButton(services);
    await finishSheetClosing();

    expect(getMenuLabels()).toEqual([]);
  });
});

describe('rows', () => {
  it("loads the favicon from the link's own origin", async () => {
    await renderApp({ links: [{ keyword: 'wiki' }] });

    const { source } = screen.getByTestId('favicon', { includeHiddenElements: true }).props;

    expect(source).toMatchObject([{ uri: 'https://docs.example.test/favicon.ico' }]);
  });

  it('renders only the changed row after an event', async () => {
    const { server, admin, links } = await renderApp({ links: LINKS });
    const renderSummary = jest.spyOn(LinkSummaryModule, 'LinkSummary');

    await runExternally(() =>
      server.sendAs(admin, 'PATCH', `/links/${links.beta.id}`, { locked: true }),
    );

    expect(renderSummary.mock.calls.map(([{ link }]) => link.keyword)).toEqual(['beta']);
  });
});

it('hides Create from a member as soon as membersCanCreate goes off', async () => {
  const { server, admin, workspace } = await renderApp({ signedInAs: 'member', links: LINKS });
  expect(screen.getByRole('button', { name: 'Create go link' })).toBeOnTheScreen();

  await runExternally(() =>
    server.sendAs(admin, 'PATCH', `/workspaces/${workspace.id}`, { membersCanCreate: false }),
  );

  expect(screen.queryByRole('button', { name: 'Create go link' })).toBeNull();
});
