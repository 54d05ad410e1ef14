import { screen, within } from '@testing-library/react-native';
import {
  getLinkRow,
  getListedKeywords,
  launchApp,
  pressButton,
  pressLinkRow,
  pressReturnKey,
  renderApp,
  runExternally,
  searchFor,
  selectTab,
} from '../jest';

const LINKS = [
  { keyword: 'jira', title: 'Issues', urlTemplate: 'https://jira.example.test/browse/{*}' },
  { keyword: 'lunch', title: 'Café menu', newTagNames: ['Office'] },
  { keyword: 'wiki', title: 'Handbook' },
];

it('highlights the match', async () => {
  await renderApp({ links: LINKS });

  await searchFor('cafe');

  expect(within(getLinkRow('lunch')).getByTestId('search-match')).toHaveTextContent('Café');
});

it('suggests the keyword for a typo', async () => {
  await renderApp({ links: LINKS });

  await searchFor('wkii');

  expect(screen.getByText('Did you mean')).toBeOnTheScreen();
  expect(getListedKeywords()).toEqual(['wiki']);
});

it.each([
  ['hand', 'https://docs.example.test/wiki'],
  ['go/jira/OPS-12', 'https://jira.example.test/browse/OPS-12'],
])('opens the first result for %s on Return', async (query, expectedUrl) => {
  const { services } = await renderApp({ links: LINKS });
  await searchFor(query);

  await pressReturnKey('Search go links');

  expect(services.browser.openUniversalLink).toHaveBeenCalledWith(expectedUrl);
});

it('offers to create a free keyword, even beside results', async () => {
  await renderApp({ links: LINKS });
  await searchFor('wik');

  await pressButton('Create go/wik?');

  expect(screen.getByLabelText('Keyword')).toHaveDisplayValue('wik');
});

it('shows the links of a matching tag', async () => {
  await renderApp({ links: LINKS });
  await searchFor('off');

  await pressButton('Show links tagged Office');

  expect(screen.getByRole('heading', { name: 'Office' })).toBeOnTheScreen();
});

it('shows the rest of a long result list on request', async () => {
  await renderApp({ links: [...'abcdefghi'].map((letter) => ({ keyword: `team-${letter}` })) });
  await searchFor('team');

  await pressButton('Show all results');

  expect(getListedKeywords()).toHaveLength(9);
});

it('drops a result that is deleted on another device', async () => {
  const { server, admin, links } = await renderApp({ links: LINKS });
  await searchFor('handbook');

  await runExternally(() => server.sendAs(admin, 'DELETE', `/links/${links.wiki.id}`));

  expect(screen.getByText('No links match')).toBeOnTheScreen();
});

it('repeats a recent search after a restart', async () => {
  const { services } = await renderApp({ links: LINKS });
  await searchFor('menu');
  await pressLinkRow('lunch');
  screen.unmount();
  await launchApp(services);

  await pressButton('Search go links');
  await pressButton('Search for menu');

  expect(getListedKeywords()).toEqual(['lunch']);
});

it('has no recent searches after they are cleared in Settings', async () => {
  await renderApp({ links: LINKS });
  await searchFor('menu');
  await pressButton('Cancel');

  await selectTab('Settings');
  await pressButton(/Clear recent searches/);
  await selectTab('Links');
  await pressButton('Search go links');

  expect(screen.getByText('Find any go link')).toBeOnTheScreen();
});

it('ignores a layout event that arrives after its row was removed', async () => {
  await renderApp({ links: [{ keyword: 'wiki' }, { keyword: 'work' }] });
  await searchFor('w');
  let cell = getLinkRow('work');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  await searchFor('wiki');

  onLayout({ nativeEvent: { layout: { width: 375, height: 68 } } });

  expect(getListedKeywords()).toEqual(['wiki']);
});
