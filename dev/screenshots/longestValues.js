import * as core from '@hopword/core';
import { insertLogin, signInToApi } from '../sampleWorkspace.js';

const repeatToLength = (text, length) => ''.padEnd(length - 1, text) + 'x';

export const LONGEST_LOGIN = {
  email: 'maximiliana.featherstonehaugh-cholmondeley@international.example.test',
  displayName: repeatToLength('Maximiliana Featherstonehaugh ', core.MAX_DISPLAY_NAME_LENGTH),
  password: 'hopword-dev',
};
export const LONGEST_KEYWORD = repeatToLength(
  'quarterly-planning/roadmap-',
  core.MAX_KEYWORD_LENGTH,
);

const buildName = (prefix) =>
  repeatToLength(`${prefix} customer operations `, core.MAX_TAG_NAME_LENGTH);

/** A workspace in which every value has its maximum length. */
export async function seedLongestValues({ db, serverUrl }) {
  await insertLogin(db, LONGEST_LOGIN);
  const api = await signInToApi(serverUrl, LONGEST_LOGIN);
  const name = repeatToLength('Worldwide Infrastructure ', core.MAX_WORKSPACE_NAME_LENGTH);
  const { id: workspaceId } = await api.createWorkspace({ name });
  const link = await api.createLink({
    workspaceId,
    keyword: LONGEST_KEYWORD,
    url: 'https://docs.example.test/'.padEnd(200, 'document/'),
    urlTemplate: 'https://docs.example.test/search?scope=everything&query={*}',
    title: repeatToLength('Planning document for the whole organization ', core.MAX_TITLE_LENGTH),
    description: repeatToLength('It explains what we plan and why. ', core.MAX_DESCRIPTION_LENGTH),
    newTagNames: Array.from({ length: core.MAX_TAGS_PER_LINK }, (_value, index) =>
      buildName(`Team ${index}`),
    ),
  });
  await api.updateLink(link.id, { pinned: true, locked: true });
  await api.setFavorite(link.id, true);
  const classification = await api.createClassification({
    workspaceId,
    name: buildName('Regional'),
  });
  await api.updateTag(link.tagIds[0], { classificationId: classification.id });
  await api.inviteMembers(workspaceId, { emails: ['member@example.test'], role: 'admin' });
}
