import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  getListedKeywords,
  pressButton,
  renderApp,
  runExternally,
  runRowAction,
  selectTab,
  sendLifecycleEvent,
  submitSignIn,
} from '../jest';
import * as TagRowModule from '../screens/TagsScreen/components/TagRow';

const LINKS = [{ keyword: 'wiki', newTagNames: ['Docs'] }];

const launchOffline = () =>
  renderApp({ links: LINKS, beforeLaunch: ({ server }) => server.setOffline(true) });

describe('offline', () => {
  it('starts with the cached links and a banner', async () => {
    await launchOffline();

    expect(getListedKeywords()).toEqual(['wiki']);
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  it('disables every write control in Details', async () => {
    await launchOffline();

    await runRowAction('wiki', 'details');

    const disabledLabels = screen
      .getAllByRole('button', { disabled: true })
      .map((button) => button.props.accessibilityLabel);
    expect(disabledLabels).toEqual(['Favorite', 'Edit', 'Pin', 'Lock', 'Delete']);
  });

  it('answers a press on a write control with a tooltip', async () => {
    await launchOffline();

    await pressButton('Create go link');

    expect(screen.getByText("You're offline. Connect to make changes.")).toBeOnTheScreen();
    expect(screen.queryByLabelText('Keyword')).toBeNull();
  });

  it('removes the banner when the server answers again', async () => {
    const { server } = await launchOffline();

    server.setOffline(false);
    await advanceTime(5_000);

    expect(screen.queryByText(/You're offline/)).toBeNull();
  });
});

it('offers Retry when the first sync fails', async () => {
  const { server, member } = await renderApp({ signedInAs: null, links: LINKS });
  server.settings.areSocketsRefused = true;
  server.rejectNext('GET /workspaces/:id/links', 'internal_error');
  await submitSignIn(member);

  await pressButton('Retry');

  expect(getListedKeywords()).toEqual(['wiki']);
});

it('pulls what changed in the background when it returns to the foreground', async () => {
  const { server, services, admin, workspace } = await renderApp();
  await sendLifecycleEvent(services, 'onBackground');
  await runExternally(() => server.addLink(admin, workspace, { keyword: 'new' }));
  expect(getListedKeywords()).toEqual([]);

  await sendLifecycleEvent(services, 'onForeground');

  expect(getListedKeywords()).toEqual(['new']);
});

it('recovers from a render error with Retry', async () => {
  await renderApp({ links: LINKS });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(TagRowModule, 'TagRow').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await selectTab('Tags');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressButton('Retry');

  expect(getListedKeywords()).toEqual(['wiki']);
});
