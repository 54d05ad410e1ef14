import { randomUUID } from 'node:crypto';
import { tagNameField } from '@hopword/core';
import { createParseError } from './errors.js';

/** Tracks the ids of tags or classifications by name, and collects the `newRecords` to insert. */
function createNameRegistry(existingRecords) {
  const ids = new Map(existingRecords.map(({ id, lowercaseName }) => [lowercaseName, id]));
  const newRecords = [];

  function ensureId(name, fields) {
    const lowercaseName = name.toLowerCase();
    if (!ids.has(lowercaseName)) {
      const id = randomUUID();
      ids.set(lowercaseName, id);
      newRecords.push({ id, name, lowercaseName, ...fields });
    }
    return ids.get(lowercaseName);
  }

  return { ensureId, newRecords };
}

function parseName(name, listName, index) {
  const { data, error } = tagNameField.safeParse(name);
  if (!error) return data;
  throw createParseError(
    `Entry ${index + 1} of “${listName}” has an invalid name. ${error.issues[0].message}.`,
  );
}

/**
 * Returns the registries of `tags` and `classifications`, with those that the file lists added.
 * A tag that is already in the library keeps its spelling and its classification.
 */
export function planTags(file, library) {
  const classifications = createNameRegistry(library.classifications);
  const tags = createNameRegistry(library.tags);
  file.classifications.forEach(({ name }, index) => {
    classifications.ensureId(parseName(name, 'classifications', index));
  });
  file.tags.forEach(({ name, classification }, index) => {
    const classificationId = classification
      ? classifications.ensureId(parseName(classification, 'tags', index))
      : null;
    tags.ensureId(parseName(name, 'tags', index), { classificationId });
  });
  return { tags, classifications };
}
