import { useClient, useSettings } from '@hopword/client/react';
import { formatCount } from '@hopword/core';
import { mdiHistory, mdiMagnify, mdiPlus, mdiPound } from '@mdi/js';
import { Button, Chip, ChipRow, SectionLabel } from '../../../components/index.js';
import { useCanCreateNow } from '../../../hooks/useCanCreateNow.js';
import { getCreatePath, getLibraryPath } from '../../../utils/paths.js';
import styles from './SearchChips.module.css';

const MAX_TAG_CHIPS = 6;

export function RecentSearches({ onSelect }) {
  const { settings } = useClient();
  const recentSearches = useSettings((state) => state.recentSearches);
  if (recentSearches.length === 0) return null;
  return (
    <ChipRow role="group" aria-label="Recent searches" isScrollable className={styles.row}>
      {recentSearches.map(({ query }) => (
        <Chip key={query} icon={mdiHistory} onClick={() => onSelect(query)}>
          {query}
        </Chip>
      ))}
      <Button
        variant="ghost"
        isCompact
        aria-label="Clear recent searches"
        onClick={settings.clearRecentSearches}
      >
        Clear
      </Button>
    </ChipRow>
  );
}

/** What a search offers beside its results: matches outside the filter, a new link and tags. */
export function SearchSuggestions({ view, results: { search, links, hiddenMatchCount } }) {
  const canCreate = useCanCreateNow();
  return (
    <ChipRow isScrollable className={styles.row}>
      <SectionLabel as="p" role="status" className={styles.resultCount}>
        {formatCount(links.length, search.isApproximate ? 'similar keyword' : 'result')}
      </SectionLabel>
      {hiddenMatchCount > 0 && (
        <Chip icon={mdiMagnify} to={getLibraryPath({ query: view.query })}>
          {hiddenMatchCount.toLocaleString()} more in All
        </Chip>
      )}
      {search.freeKeyword && canCreate && links.length > 0 && (
        <Chip icon={mdiPlus} isSelected to={getCreatePath(search.freeKeyword)}>
          Create go/{search.freeKeyword}?
        </Chip>
      )}
      {search.tags.slice(0, MAX_TAG_CHIPS).map(({ id, name }) => (
        <Chip key={id} icon={mdiPound} to={getLibraryPath({ tagId: id })}>
          {name}
        </Chip>
      ))}
    </ChipRow>
  );
}
