import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getListedKeywords,
  pressButton,
  renderApp,
  runRowAction,
  sendDeepLink,
  submitSignIn,
} from '../jest';

const LINKS = [{ keyword: 'alpha' }, { keyword: 'wiki' }];

async function openFromColdStart(getUrl, signedInAs = 'admin') {
  const beforeLaunch = (context) =>
    context.services.deepLinks.getInitialUrl.mockResolvedValue(getUrl(context));
  return renderApp({ signedInAs, links: LINKS, beforeLaunch });
}

async function openFromBackground(getUrl) {
  const context = await renderApp({ links: LINKS });
  await runRowAction('alpha', 'details');
  await sendDeepLink(context.services, getUrl(context));
  return context;
}

async function openThroughSignIn(getUrl) {
  const context = await openFromColdStart(getUrl, null);
  await submitSignIn(context.admin);
  await advanceTime();
  return context;
}

describe.each([
  ['from a cold start', openFromColdStart],
  ['from the background', openFromBackground],
  ['through Sign in', openThroughSignIn],
])('%s', (_description, openDeepLink) => {
  it('app://search shows the results', async () => {
    await openDeepLink(() => 'app://search?q=wik');

    expect(getListedKeywords()).toEqual(['wiki']);
  });

  it.each([
    ['recent', 'Recently used'],
    ['favorites', 'Favorites'],
  ])('app://filter/%s selects the filter', async (filterId, name) => {
    await openDeepLink(() => `app://filter/${filterId}`);

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it('app://open opens the link once, as a widget visit', async () => {
    const { server, services, links } = await openDeepLink(
      (context) => `app://open/${context.links.wiki.id}`,
    );

    expect(services.browser.openUniversalLink.mock.calls).toEqual([[links.wiki.url]]);
    expect(server.tables.visits).toMatchObject([{ source: 'widget' }]);
  });

  it('app://create fills in the form', async () => {
    await openDeepLink(() => 'app://create?keyword=nope');

    expect(screen.getByLabelText('Keyword')).toHaveDisplayValue('nope');
  });
});

it('shows a message for an unknown link id', async () => {
  await openFromBackground(() => 'app://open/unknown');

  expect(screen.getByText("That go link isn't in this workspace")).toBeOnTheScreen();
});

it('suggests the intended link when app://create has a mistyped keyword', async () => {
  const { services, links } = await openFromBackground(() => 'app://create?keyword=wkii');

  await pressButton('Did you mean go/wiki?');

  expect(services.browser.openUniversalLink).toHaveBeenCalledWith(links.wiki.url);
});

describe("an invitation's app://connect", () => {
  const CONNECT_URL = 'app://connect?server=https://team.example.test&email=new@example.test';

  it('switches to the server once confirmed, and fills in the address', async () => {
    await openFromColdStart(() => CONNECT_URL, null);

    expect(
      screen.getByRole('button', { name: 'Change server, now team.example.test' }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('new@example.test');
  });

  it('changes nothing when the user declines', async () => {
    const { services } = await renderApp({ links: LINKS });
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await sendDeepLink(services, CONNECT_URL);

    expect(getListedKeywords()).toEqual(['alpha', 'wiki']);
  });
});
