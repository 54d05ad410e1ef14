import { findByName, parseSharedText } from '@hopword/core';
import { DRAFTS_PATH } from './paths';

/**
 * The share extension's drafts that `userId` may see, oldest first: their own, and those made while
 * signed out. Another user's draft stays in the container until that user signs in again.
 */
export async function listDrafts(sharedContainer, userId) {
  const fileNames = await sharedContainer.listFileNames(DRAFTS_PATH);
  const texts = await Promise.all(
    fileNames
      // An atomic write in progress has a temporary file in the same directory.
      .filter((name) => name.endsWith('.json'))
      .map((name) => sharedContainer.readFile(`${DRAFTS_PATH}/${name}`)),
  );
  return texts
    .map((text) => JSON.parse(text))
    .filter((draft) => draft && (draft.userId ?? userId) === userId)
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
}

export function deleteDraft(sharedContainer, draftId) {
  return sharedContainer.deleteFile(`${DRAFTS_PATH}/${draftId}.json`);
}

/** The Create form's `initialValues`, in a workspace that has `tags`. */
export function getDraftValues({ id, url, title, keyword, tagNames }, tags) {
  return {
    draftId: id,
    keyword,
    url,
    title: parseSharedText({ text: url, title })?.title,
    tagIds: tagNames.map((name) => findByName(tags, name)?.id).filter(Boolean),
    newTagNames: tagNames.filter((name) => !findByName(tags, name)),
  };
}
