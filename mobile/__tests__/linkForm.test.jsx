import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  fillFields,
  finishSheetClosing,
  finishSheetOpening,
  pressButton,
  pressControl,
  renderApp,
  runExternally,
  runRowAction,
} from '../jest';

const WIKI = { keyword: 'wiki', newTagNames: ['Docs'] };

async function openCreateForm(options) {
  const context = await renderApp({ links: [WIKI], ...options });
  await pressButton('Create go link');
  await fillFields({ Keyword: 'new', URL: 'new.example.test' });
  return context;
}

describe('Create', () => {
  it('shows Details after Save', async () => {
    await openCreateForm();

    await pressButton('Save');

    expect(screen.getByRole('heading', { name: 'go/new' })).toBeOnTheScreen();
  });

  it.each([
    ['Keyword', 'setup.py', /^Use only a–z/],
    ['URL', 'javascript:alert(1)', 'Use an http or https address'],
    ['Title', 't'.repeat(121), 'Use at most 120 characters'],
    ['Description', 'd'.repeat(501), 'Use at most 500 characters'],
  ])('shows an error for an invalid %s, and keeps the text', async (label, text, message) => {
    await openCreateForm();
    await fillFields({ [label]: text });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('offers a valid spelling of an invalid keyword', async () => {
    await openCreateForm();
    await fillFields({ Keyword: 'on call' });
    await pressButton('Save');

    await pressButton('Use on-call');

    expect(screen.getByLabelText('Keyword')).toHaveDisplayValue('on-call');
  });

  it('opens the existing link from a duplicate error', async () => {
    const { services, links } = await openCreateForm();
    await fillFields({ Keyword: 'wiki' });
    await pressButton('Save');

    await pressButton('Open go/wiki');

    expect(services.browser.openUniversalLink).toHaveBeenCalledWith(links.wiki.url);
  });

  it('says when the URL already has a go link', async () => {
    await openCreateForm();

    await fillFields({ URL: 'docs.example.test/wiki/' });

    expect(screen.getByText('This page already has go/wiki')).toBeOnTheScreen();
  });

  it('shows a live example of the URL template', async () => {
    await openCreateForm();

    await fillFields({ 'URL template': 'new.example.test/?q={*}' });

    expect(screen.getByText('go/new/abc opens new.example.test/?q=abc')).toBeOnTheScreen();
  });

  it('lets a member pick a tag and add a new one with a comma', async () => {
    const { server } = await openCreateForm({ signedInAs: 'member' });
    await pressButton('Add tags');
    await finishSheetOpening();

    await pressButton('Add tag Docs');
    await fillFields({ 'Search or add a tag': 'Launch,' });
    await pressButton('Done');
    await finishSheetClosing();
    await pressButton('Save');

    expect(server.tables.tags).toMatchObject([{ name: 'Docs' }, { name: 'Launch' }]);
    expect(server.tables.links[1].tagIds).toEqual(server.tables.tags.map(({ id }) => id));
  });

  it('refuses an eleventh tag', async () => {
    await openCreateForm();
    await pressButton('Add tags');
    await finishSheetOpening();
    await fillFields({ 'Search or add a tag': 'a,b,c,d,e,f,g,h,i,j,' });

    await pressButton('Add tag Docs');

    expect(screen.getByText('Choose at most 10 tags')).toBeOnTheScreen();
  });

  it('keeps the form when the user declines to discard it', async () => {
    const { services } = await openCreateForm();
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressButton('Go back');

    expect(screen.getByLabelText('Keyword')).toHaveDisplayValue('new');
  });
});

describe('a save that takes 10 seconds', () => {
  async function timeOutSave() {
    const context = await openCreateForm({ links: [] });
    context.server.holdNextResponse('POST /links');
    await pressButton('Save');
    await advanceTime(10_000);
    return context;
  }

  it('makes no duplicate on Retry', async () => {
    const { server } = await timeOutSave();

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'go/new' })).toBeOnTheScreen();
    expect(server.tables.links).toHaveLength(1);
  });

  it('saves what was typed after the timeout', async () => {
    const { server } = await timeOutSave();
    await fillFields({ Title: 'Typed later' });

    await pressButton('Retry');

    expect(server.tables.links).toMatchObject([{ title: 'Typed later' }]);
  });
});

describe('Edit', () => {
  async function openEditForm() {
    const context = await renderApp({ links: [WIKI] });
    await runRowAction('wiki', 'edit');
    return context;
  }

  async function timeOutEdit() {
    const context = await openEditForm();
    context.server.holdNextResponse('PATCH /links/:id');
    await fillFields({ Title: 'Typed first' });
    await pressButton('Save');
    await advanceTime(10_000);
    return context;
  }

  async function saveAfterRemoteEdit() {
    const context = await openEditForm();
    const { id, updatedAt } = context.links.wiki;
    await fillFields({ Title: 'My title' });
    await runExternally(() =>
      context.server.sendAs(context.admin, 'PATCH', `/links/${id}`, {
        description: 'Their text',
        updatedAt,
      }),
    );
    await pressButton('Save');
    return context;
  }

  it('reports a link that changed after the form opened', async () => {
    await saveAfterRemoteEdit();

    expect(screen.getByText('Changed by someone else')).toBeOnTheScreen();
  });

  it("keeps both people's changes after Reload", async () => {
    const { server } = await saveAfterRemoteEdit();

    await pressButton('Reload');
    await pressButton('Save');

    expect(server.tables.links).toMatchObject([{ title: 'My title', description: 'Their text' }]);
  });

  it('saves what was typed after a save that timed out but was stored', async () => {
    const { server } = await timeOutEdit();

    await fillFields({ Title: 'Typed later' });
    await pressButton('Retry');

    expect(server.tables.links).toMatchObject([{ title: 'Typed later' }]);
  });

  it("reports someone else's edit that followed a save that timed out", async () => {
    const { server, admin } = await timeOutEdit();
    const { id, updatedAt } = server.tables.links[0];
    await runExternally(() =>
      server.sendAs(admin, 'PATCH', `/links/${id}`, { description: 'Their text', updatedAt }),
    );

    await pressButton('Retry');

    expect(screen.getByText('Changed by someone else')).toBeOnTheScreen();
  });

  it('keeps a renamed keyword as an alias', async () => {
    const { server } = await openEditForm();
    await fillFields({ Keyword: 'docs' });

    await pressButton('Save');

    expect(server.tables.links).toMatchObject([
      { keyword: 'docs' },
      { keyword: 'wiki', url: 'http://go/docs' },
    ]);
  });

  it('makes no alias when the offer is switched off', async () => {
    const { server } = await openEditForm();
    await fillFields({ Keyword: 'docs' });

    await pressControl('switch', /Keep go\/wiki working/);
    await pressButton('Save');

    expect(server.tables.links).toMatchObject([{ keyword: 'docs' }]);
  });
});
