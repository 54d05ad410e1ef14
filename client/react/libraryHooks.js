import {
  countLinksByTag,
  EMPTY_SEARCH_RESULT,
  filterLinks,
  filterLinksByTag,
  findLinksByUrl,
  findSimilarLinks,
  getGoPath,
  groupTags,
} from '@hopword/core';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { rethrowUnexpectedError } from '../errors.js';
import { createLinkActions } from '../library/createLinkActions.js';
import { useClient } from './ClientProvider.js';
import { useAccountState, useLibrary, useLibraryState } from './stateHooks.js';

const MAX_SUGGESTIONS = 3;
const INDEX_DELAY_MS = 100;

function useLinks() {
  return useLibraryState((state) => state.links);
}

export function useTags() {
  return useLibraryState((state) => state.tags);
}

export function useLink(linkId) {
  return useLibraryState((state) => state.linksById.get(linkId));
}

export function useIsFavorite(linkId) {
  return useLibraryState((state) => state.favoriteIds.has(linkId));
}

export function useTagsByIds(tagIds) {
  return useLibraryState(useShallow(({ tags }) => tags.filter((tag) => tagIds.includes(tag.id))));
}

export function useFilteredLinks(filterId) {
  const state = useLibraryState();
  const userId = useAccountState(({ user }) => user?.id);
  return useMemo(() => filterLinks(filterId, { ...state, userId }), [filterId, state, userId]);
}

export function useTaggedLinks(tagId) {
  const links = useLinks();
  return useMemo(() => filterLinksByTag(links, tagId), [links, tagId]);
}

export function useLinksToUrl(url) {
  const links = useLinks();
  return useMemo(() => findLinksByUrl(links, url), [links, url]);
}

/** The "Did you mean" links for a keyword that does not exist. */
export function useSimilarLinks(keyword) {
  const links = useLinks();
  return useMemo(
    () => findSimilarLinks(links, keyword).slice(0, MAX_SUGGESTIONS),
    [links, keyword],
  );
}

export function useTagCounts() {
  const links = useLinks();
  return useMemo(() => countLinksByTag(links), [links]);
}

export function useTagSections(query) {
  const tags = useTags();
  const classifications = useLibraryState((state) => state.classifications);
  return useMemo(() => groupTags({ tags, classifications, query }), [tags, classifications, query]);
}

/** The result of core's `searchLibrary`. */
export function useSearch(query) {
  const library = useLibrary();
  const links = useLinks();
  const tags = useTags();

  // An empty search builds the indexes, after the first paint and before the first keystroke.
  useEffect(() => {
    const timer = setTimeout(() => library.searchLinks(''), INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [library, tags]);

  return useMemo(
    () => (query === '' ? EMPTY_SEARCH_RESULT : library.searchLinks(query, { links, tags })),
    [library, query, links, tags],
  );
}

/** Refreshes a link's use count. `aliasResolution` is null unless the link is an alias. */
export function useLinkDetails(link) {
  const library = useLibrary();
  useEffect(() => {
    library.reloadLink(link.id).catch(rethrowUnexpectedError);
  }, [library, link.id]);

  const isAlias = getGoPath(link.url) !== null;
  const aliasResolution = useLibraryState(
    useShallow(() => (isAlias ? library.resolveKeyword(link.keyword) : null)),
  );
  return { aliasResolution, tags: useTagsByIds(link.tagIds), isFavorite: useIsFavorite(link.id) };
}

export function useLinkActions() {
  const library = useLibrary();
  const { toasts } = useClient();
  return useMemo(() => createLinkActions({ library, toasts }), [library, toasts]);
}
