import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  fillFields,
  finishSheetClosing,
  finishSheetOpening,
  launchApp,
  pressButton,
  renderApp,
  runExternally,
  sendLifecycleEvent,
  setAirplaneMode,
  SHARED_URL,
  shareText,
  submitSignIn,
  writeDraft,
} from '../../../jest';

const SHARED_TEXT = `Q3 plan\n${SHARED_URL}`;
const getKeywordField = () => screen.getByLabelText('Keyword');

function defineAndroidTests() {
  it('opens the form on a cold start', async () => {
    await renderApp({
      beforeLaunch: ({ services }) => services.shareInbox.receiveShare({ text: SHARED_TEXT }),
    });

    expect(screen.getByText('Q3 plan')).toBeOnTheScreen();
    expect(getKeywordField()).toHaveDisplayValue('q3-plan');
  });

  it('keeps a share through Sign in', async () => {
    const { member, services } = await renderApp({ signedInAs: null });

    await shareText(services, SHARED_TEXT);
    await submitSignIn(member);

    expect(getKeywordField()).toHaveDisplayValue('q3-plan');
  });

  it('keeps a share for whoever signs in after the session expired', async () => {
    const { member, server, services } = await renderApp();
    await runExternally(server.endSessions);

    await shareText(services, SHARED_TEXT);
    await submitSignIn(member);

    expect(getKeywordField()).toHaveDisplayValue('q3-plan');
  });

  it('saves the typed keyword and tags, and shows the new link', async () => {
    const { server, services } = await renderApp();
    await shareText(services, SHARED_TEXT);

    await fillFields({ Keyword: 'plan' });
    await pressButton('Add tags');
    await finishSheetOpening();
    await fillFields({ 'Search or add a tag': 'Planning,' });
    await pressButton('Done');
    await finishSheetClosing();
    await pressButton('Save');

    expect(server.tables.links).toMatchObject([{ keyword: 'plan', url: SHARED_URL }]);
    expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
    expect(screen.getByText('Planning')).toBeOnTheScreen();
  });

  it('says when the page already has a go link', async () => {
    const { services } = await renderApp({ links: [{ keyword: 'plan', url: SHARED_URL }] });

    await shareText(services, SHARED_TEXT);

    expect(screen.getByText('This page already has go/plan')).toBeOnTheScreen();
  });

  it('suggests no keyword that is in use', async () => {
    const { services } = await renderApp({ links: [{ keyword: 'q3-plan' }] });
    await shareText(services, SHARED_TEXT);
    expect(getKeywordField()).toHaveDisplayValue('');
  });

  it('refuses a keyword that is in use', async () => {
    const { services } = await renderApp({ links: [{ keyword: 'q3-plan' }] });
    await shareText(services, SHARED_TEXT);

    await fillFields({ Keyword: 'q3-plan' });
    await pressButton('Save');

    expect(screen.getByText('go/q3-plan already exists')).toBeOnTheScreen();
  });

  it('says when the text has no URL, and offers Create', async () => {
    const { services } = await renderApp();

    await shareText(services, 'Lunch at noon');
    expect(screen.getByText('No web address found')).toBeOnTheScreen();
    await pressButton('Type an address');

    expect(screen.getByLabelText('URL')).toHaveDisplayValue('');
  });

  it('opens a URL over the length limit where it can be edited', async () => {
    const { services } = await renderApp();
    const longUrl = `${SHARED_URL}?q=${'x'.repeat(2_048)}`;

    await shareText(services, longUrl);

    expect(screen.getByLabelText('URL')).toHaveDisplayValue(longUrl);
  });

  it('tells a member who may not create links', async () => {
    const permissions = { membersCanCreate: false };
    const { services } = await renderApp({ signedInAs: 'member', permissions });

    await shareText(services, SHARED_TEXT);

    expect(screen.getByText("You don't have permission")).toBeOnTheScreen();
  });
}

function defineIosTests() {
  const countDrafts = async (services) =>
    (await services.sharedContainer.listFileNames('drafts')).length;
  const renderWithDraft = (fields, options) =>
    renderApp({ ...options, beforeLaunch: ({ services }) => writeDraft(services, fields) });

  it('opens a draft made while signed out after Sign in, without saving it', async () => {
    const { member, server } = await renderWithDraft({}, { signedInAs: null });

    await submitSignIn(member);

    expect(getKeywordField()).toHaveDisplayValue('plan');
    expect(server.tables.links).toEqual([]);
  });

  it('saves existing and new tags and a long title, then deletes the draft', async () => {
    const { server, services } = await renderWithDraft(
      { tagNames: ['docs', 'Planning'], title: 'Long '.repeat(50) },
      { links: [{ keyword: 'wiki', newTagNames: ['Docs'] }] },
    );

    await pressButton('Save');

    expect(server.tables.tags.map((tag) => tag.name)).toEqual(['Docs', 'Planning']);
    expect(screen.getByText('Docs')).toBeOnTheScreen();
    expect(await countDrafts(services)).toBe(0);
  });

  it.each([
    [true, 0],
    [false, 1],
  ])('asks before a discard: the answer %s leaves %i drafts', async (answer, expectedCount) => {
    const { services } = await renderWithDraft();
    services.dialogs.requestConfirmation.mockResolvedValue(answer);

    await pressButton('Go back');

    expect(await countDrafts(services)).toBe(expectedCount);
  });

  it('opens an unfinished draft again after a restart', async () => {
    const { services } = await renderWithDraft();

    screen.unmount();
    await launchApp(services);

    expect(getKeywordField()).toHaveDisplayValue('plan');
  });

  it('opens several drafts one at a time, oldest first', async () => {
    const { services } = await renderApp();
    await writeDraft(services, { keyword: 'second', createdAt: '2027-01-02T00:00:00Z' });
    await writeDraft(services, { keyword: 'first' });

    await sendLifecycleEvent(services, 'onForeground');
    await sendLifecycleEvent(services, 'onForeground');
    expect(screen.getAllByDisplayValue(/first|second/, { hidden: true })).toHaveLength(1);
    await pressButton('Save');

    expect(getKeywordField()).toHaveDisplayValue('second');
  });

  it("neither shows nor deletes another user's draft", async () => {
    const { member, services } = await renderApp();

    await writeDraft(services, { userId: member.id });
    await sendLifecycleEvent(services, 'onForeground');

    expect(screen.queryByLabelText('Keyword')).toBeNull();
    expect(await countDrafts(services)).toBe(1);
  });

  it('defers a draft until the app is online', async () => {
    const context = await renderApp();
    await setAirplaneMode(context, true);
    await writeDraft(context.services);

    await sendLifecycleEvent(context.services, 'onForeground');
    expect(screen.queryByLabelText('Keyword')).toBeNull();
    await setAirplaneMode(context, false);

    expect(getKeywordField()).toHaveDisplayValue('plan');
  });

  it('deletes a draft whose timed-out request was stored', async () => {
    const { links, services } = await renderApp({ links: [{ keyword: 'plan' }] });

    await writeDraft(services, { id: links.plan.id });
    await sendLifecycleEvent(services, 'onForeground');

    expect(screen.getByText('go/plan was saved')).toBeOnTheScreen();
    expect(await countDrafts(services)).toBe(0);
  });
}

describe(
  `share-in on ${Platform.OS}`,
  Platform.select({ android: defineAndroidTests, ios: defineIosTests }),
);
