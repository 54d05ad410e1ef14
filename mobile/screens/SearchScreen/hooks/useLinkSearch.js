import { useClient, useSearch } from '@hopword/client/react';
import { getResultGoPath, stripGoPrefix } from '@hopword/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useOpenLink } from '../../../hooks/useOpenLink';

/** A query becomes a recent search when the user opens a result, clears the field or leaves. */
export function useLinkSearch(initialQuery) {
  const { settings } = useClient();
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const [query, setQuery] = useState(initialQuery);
  const result = useSearch(query);

  useEffect(
    () => navigation.addListener('beforeRemove', () => settings.addRecentSearch(query)),
    [navigation, settings, query],
  );

  function openResult(link) {
    settings.addRecentSearch(query);
    if (link) openLink(getResultGoPath({ query, resolution: result.resolution, link }));
  }

  function clearQuery() {
    settings.addRecentSearch(query);
    setQuery('');
  }

  return {
    query,
    hasQuery: stripGoPrefix(query) !== '',
    result,
    setQuery,
    clearQuery,
    openResult,
    openFirstResult: () => openResult(result.links[0]),
  };
}
