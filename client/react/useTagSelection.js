import {
  findByName,
  MAX_TAGS_PER_LINK,
  searchTags,
  TAG_LIMIT_MESSAGE,
  tagNameField,
} from '@hopword/core';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTags } from './libraryHooks.js';

/**
 * Drives the tag picker of a link form: one field that searches or adds, in which a comma commits.
 * A selected tag is `{ id, name }`, without `id` when saving the link will create it.
 */
export function useTagSelection(form) {
  const tags = useTags();
  const [query, setQuery] = useState('');
  const [error, setError] = useState(null);
  const [tagIds, newTagNames] = useWatch({
    control: form.control,
    name: ['tagIds', 'newTagNames'],
  });
  const selectedTags = [
    ...tags.filter((tag) => tagIds.includes(tag.id)),
    ...newTagNames.map((name) => ({ name })),
  ];

  function setSelection(selection) {
    const options = { shouldDirty: true };
    const ids = selection.filter((tag) => tag.id).map((tag) => tag.id);
    const names = selection.filter((tag) => !tag.id).map((tag) => tag.name);
    form.setValue('tagIds', ids, options);
    form.setValue('newTagNames', names, options);
    setError(null);
  }

  /** Selects every name and returns true, or shows why it cannot and selects none. */
  function addNames(names) {
    const selection = [...selectedTags];
    for (const text of names.filter((name) => name.trim() !== '')) {
      const { data: name, error: nameError } = tagNameField.safeParse(text);
      if (nameError) {
        setError(nameError.issues[0].message);
        return false;
      }
      if (!findByName(selection, name)) selection.push(findByName(tags, name) ?? { name });
    }
    if (selection.length > MAX_TAGS_PER_LINK) {
      setError(TAG_LIMIT_MESSAGE);
      return false;
    }
    setSelection(selection);
    return true;
  }

  function selectName(name) {
    const isAdded = addNames([name]);
    if (isAdded) setQuery('');
    return isAdded;
  }

  function changeQuery(text) {
    const names = text.split(',');
    const remainingText = names.pop().trimStart();
    setError(null);
    setQuery(names.length === 0 || addNames(names) ? remainingText : text.replace(/,+$/, ''));
  }

  const newName = query.trim();
  return {
    query,
    selectedTags,
    error: error ?? form.formState.errors.tagIds?.message,
    suggestedTags: searchTags(tags, query).filter((tag) => !tagIds.includes(tag.id)),
    newName: findByName([...tags, ...selectedTags], newName) ? '' : newName,
    changeQuery,
    commitQuery: () => selectName(query),
    selectTag: (tag) => selectName(tag.name),
    removeTag: (tag) => setSelection(selectedTags.filter(({ name }) => name !== tag.name)),
  };
}
