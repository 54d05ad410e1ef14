import { getFilter, suggestKeywordForPage } from '@hopword/core';
import { Caption } from '../../../components/Text.jsx';
import { CreateRow, LinkRow, RowSection } from './Rows.jsx';

/** What the popup lists before a search: the current page's links, then suggestions. */
export function PageLinks({ overview, creation }) {
  const { page, pageLinks, suggestions, isLoaded, linkCount } = overview;
  const hasPageLinks = pageLinks.length > 0;
  const keyword = page && !hasPageLinks ? suggestKeywordForPage(page) : '';
  const { emptyTitle, emptyHint } = getFilter('all');

  return (
    <>
      {(page || creation.isAllowed) && (
        <RowSection
          title={page ? 'This page' : 'New link'}
          caption={page && !hasPageLinks && 'No go link leads here yet.'}
        >
          {pageLinks.map((link) => (
            <LinkRow key={link.id} link={link} />
          ))}
          <CreateRow creation={creation} keyword={keyword}>
            {hasPageLinks ? 'Create another' : 'Create a go link'}
          </CreateRow>
        </RowSection>
      )}
      {suggestions && (
        <RowSection title={getFilter(suggestions.filterId).label}>
          {suggestions.links.map((link) => (
            <LinkRow key={link.id} link={link} />
          ))}
        </RowSection>
      )}
      {isLoaded && linkCount === 0 && (
        <Caption>
          {emptyTitle}. {emptyHint}
        </Caption>
      )}
    </>
  );
}
