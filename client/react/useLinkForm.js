import {
  canCreateLink,
  getUrlTemplateExample,
  linkFormSchema,
  normalizeKeyword,
  normalizeUrl,
  stripGoPrefix,
  suggestKeyword,
} from '@hopword/core';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { isRetryableError, rethrowUnexpectedError } from '../errors.js';
import { useClient } from './ClientProvider.js';
import { useLink, useLinksToUrl } from './libraryHooks.js';
import { useAccess, useLibrary } from './stateHooks.js';
import { useSchemaForm } from './useSchemaForm.js';

const MAX_SAME_URL_LINKS = 3;
const TEXT_FIELDS = ['keyword', 'url', 'title', 'description', 'urlTemplate'];

function getFormValues(source) {
  return {
    ...Object.fromEntries(TEXT_FIELDS.map((field) => [field, source[field] ?? ''])),
    tagIds: source.tagIds ?? [],
    newTagNames: source.newTagNames ?? [],
    keepAlias: true,
  };
}

function hasValues(link, values) {
  return (
    TEXT_FIELDS.every((field) => link[field] === values[field]) &&
    values.tagIds.every((tagId) => link.tagIds.includes(tagId)) &&
    link.tagIds.length === values.tagIds.length + values.newTagNames.length
  );
}

/**
 * The Create and Edit form. Pass `link` to edit it, or `initialValues` to create one. Adds to
 * `useSchemaForm`: `duplicateLink`, `keywordSuggestion`, `sameUrlLinks`, `templateExample`,
 * `renamedKeyword` (the old keyword, while it can be kept as an alias), `applyKeywordSuggestion`
 * and `reloadLink`.
 */
export function useLinkForm({ link, initialValues = {}, onSaved }) {
  const library = useLibrary();
  const access = useAccess();
  const [newLinkId] = useState(useClient().createId);
  // The link as it was when the form opened. Its updatedAt is what reveals a conflict.
  const [originalLink, setOriginalLink] = useState(link);
  const [duplicateLinkId, setDuplicateLinkId] = useState(null);
  // The values of each update that failed in a way that leaves open whether it was stored.
  const unconfirmedUpdates = useRef([]);

  const canKeepAlias = (keyword) =>
    Boolean(originalLink) && keyword !== originalLink.keyword && canCreateLink(access);

  async function createLink(values) {
    const stored = await library.createLink({ ...values, id: newLinkId });
    if (hasValues(stored, values)) return stored;
    // An attempt that timed out was stored after all, and the user has edited the form since.
    return library.updateLink(stored.id, { ...values, updatedAt: stored.updatedAt });
  }

  async function updateLink(values, keepAlias) {
    const sendUpdate = ({ id, keyword, updatedAt }) =>
      library.updateLink(id, {
        ...values,
        keepAlias: keepAlias && values.keyword !== keyword,
        updatedAt,
      });
    try {
      return await sendUpdate(originalLink);
    } catch (error) {
      if (error.code !== 'stale_update' || unconfirmedUpdates.current.length === 0) throw error;
      const stored = await library.reloadLink(originalLink.id);
      const isOwnChange = unconfirmedUpdates.current.some((update) => hasValues(stored, update));
      if (!isOwnChange) throw error;
      return sendUpdate(stored);
    }
  }

  function saveLink({ keepAlias, ...formValues }) {
    const { tags } = library.store.getState();
    const tagIds = formValues.tagIds.filter((tagId) => tags.some((tag) => tag.id === tagId));
    const values = { ...formValues, tagIds };
    if (!originalLink) return createLink(values);
    return updateLink(values, keepAlias && canKeepAlias(values.keyword)).catch((error) => {
      if (isRetryableError(error)) unconfirmedUpdates.current.push(values);
      throw error;
    });
  }

  const form = useSchemaForm({
    schema: linkFormSchema,
    defaultValues: getFormValues(originalLink ?? initialValues),
    async onSubmit(values) {
      try {
        onSaved(await saveLink(values));
      } catch (error) {
        if (error.code === 'duplicate_keyword') setDuplicateLinkId(error.details.linkId);
        throw error;
      } finally {
        // Fetches new tags, an alias or the duplicate, in case the socket is down.
        library.pull().catch(rethrowUnexpectedError);
      }
    },
  });
  const { errors, dirtyFields } = form.formState;

  /** Takes the other person's changes into every field that this user has not edited. */
  async function reloadLink() {
    try {
      const currentLink = await library.reloadLink(originalLink.id);
      const editedValues = Object.keys(dirtyFields).map((field) => [field, form.getValues(field)]);
      setOriginalLink(currentLink);
      form.reset(getFormValues(currentLink));
      for (const [field, value] of editedValues) form.setValue(field, value, { shouldDirty: true });
      form.setSubmitError(null);
    } catch (error) {
      rethrowUnexpectedError(error);
      form.setSubmitError(error);
    }
  }

  const [typedKeyword, url, urlTemplate] = useWatch({
    control: form.control,
    name: ['keyword', 'url', 'urlTemplate'],
  });
  const keyword = normalizeKeyword(stripGoPrefix(typedKeyword));
  const duplicateLink = useLink(duplicateLinkId);
  const isDuplicate = errors.keyword?.type === 'duplicate_keyword';
  const ownId = originalLink?.id ?? newLinkId;

  return {
    ...form,
    reloadLink,
    duplicateLink: isDuplicate ? duplicateLink : undefined,
    keywordSuggestion: errors.keyword && !isDuplicate ? suggestKeyword(keyword) : '',
    applyKeywordSuggestion: () =>
      form.setValue('keyword', suggestKeyword(keyword), {
        shouldDirty: true,
        shouldValidate: true,
      }),
    sameUrlLinks: useLinksToUrl(url)
      .filter(({ id }) => id !== ownId)
      .slice(0, MAX_SAME_URL_LINKS),
    templateExample: getUrlTemplateExample(keyword, normalizeUrl(urlTemplate)),
    renamedKeyword: canKeepAlias(keyword) ? originalLink.keyword : null,
  };
}
