import { screen } from '@testing-library/react-native';
import {
  fillFields,
  finishSheetOpening,
  getListedKeywords,
  pressButton,
  renderApp,
  selectMenuItem,
  selectOption,
  selectTab,
} from '../jest';

async function openTagsTab(signedInAs) {
  const context = await renderApp({
    signedInAs,
    links: [
      { keyword: 'wiki', newTagNames: ['Engineering', 'Docs'] },
      { keyword: 'ci', newTagNames: ['Engineering'] },
    ],
    async beforeLaunch({ server, admin, workspace }) {
      const { id } = await server.sendAs(admin, 'POST', '/classifications', {
        workspaceId: workspace.id,
        name: 'Department',
      });
      await server.sendAs(admin, 'PATCH', `/tags/${server.tables.tags[0].id}`, {
        classificationId: id,
      });
    },
  });
  await selectTab('Tags');
  return context;
}

async function runMenuAction(buttonName, actionName) {
  await pressButton(buttonName);
  await finishSheetOpening();
  await selectMenuItem(actionName);
}

it('shows the classifications as sections, with link counts', async () => {
  await openTagsTab();

  expect(screen.getAllByRole('heading', { name: /^(Department|Other tags)$/ })).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Show Engineering, 2 links' })).toBeOnTheScreen();
});

it('narrows the tags to the search text', async () => {
  await openTagsTab();

  await fillFields({ 'Search tags': 'doc' });

  expect(screen.getByRole('button', { name: /^Show / })).toHaveAccessibleName('Show Docs, 1 link');
});

it('shows the links under a tag', async () => {
  await openTagsTab();

  await pressButton('Show Docs, 1 link');

  expect(getListedKeywords()).toEqual(['wiki']);
});

it('gives a member no management controls', async () => {
  await openTagsTab('member');

  expect(screen.queryByRole('button', { name: /^(Manage|Add) / })).toBeNull();
});

it.each([
  ['Add tag', 'Tag name'],
  ['Add classification', 'Classification name'],
])('lists the result of %s', async (actionName, label) => {
  await openTagsTab();

  await runMenuAction('Add tag or classification', actionName);
  await fillFields({ [label]: 'Launch' });
  await pressButton('Save');

  expect(screen.getByText('Launch')).toBeOnTheScreen();
});

it('shows an inline error when a tag is renamed to an existing name', async () => {
  await openTagsTab();

  await runMenuAction('Manage tag Docs', 'Rename or move');
  await fillFields({ 'Tag name': 'engineering' });
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/already/);
});

it('moves a tag to a classification', async () => {
  const { server } = await openTagsTab();

  await runMenuAction('Manage tag Docs', 'Rename or move');
  await selectOption('Department');
  await pressButton('Save');

  expect(server.tables.tags[1].classificationId).toBe(server.tables.classifications[0].id);
});

it('renames a classification', async () => {
  await openTagsTab();

  await runMenuAction('Manage classification Department', 'Rename');
  await fillFields({ 'Classification name': 'Team' });
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Team' })).toBeOnTheScreen();
});

it('deletes a tag and keeps its links', async () => {
  const { server } = await openTagsTab();

  await runMenuAction('Manage tag Engineering', 'Delete');
  await selectTab('Links');

  expect(server.tables.tags).toMatchObject([{ name: 'Docs' }]);
  expect(getListedKeywords()).toEqual(['ci', 'wiki']);
});

it.each([
  [true, 0],
  [false, 1],
])('follows the answer %s to deleting a classification', async (isConfirmed, remainingCount) => {
  const { server, services } = await openTagsTab();
  services.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);

  await runMenuAction('Manage classification Department', 'Delete');

  expect(server.tables.classifications).toHaveLength(remainingCount);
});
