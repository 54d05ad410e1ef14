import { formatCount } from '@hopword/core';
import { useSearch } from '../hooks/useSearch.js';
import { CreateRow, LinkRow, RowSection } from './Rows.jsx';

function getTitle({ matchCount, isApproximate }) {
  if (isApproximate) return 'Did you mean';
  return matchCount === 0 ? 'No results' : formatCount(matchCount, 'result');
}

export function SearchResults({ query, creation }) {
  const result = useSearch(query);
  if (!result) return null;

  const { links, terms, matchCount, freeKeyword } = result;
  return (
    <RowSection
      title={getTitle(result)}
      caption={
        matchCount > links.length && `Showing the first ${links.length}. Type more to narrow them.`
      }
    >
      {links.map((link) => (
        <LinkRow key={link.id} link={link} terms={terms} />
      ))}
      {freeKeyword && (
        <CreateRow creation={creation} keyword={freeKeyword}>
          Create go/{freeKeyword}?
        </CreateRow>
      )}
    </RowSection>
  );
}
