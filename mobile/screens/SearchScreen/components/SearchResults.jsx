import { formatCount, formatUrl } from '@hopword/core';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LinkList } from '../../../components/LinkList';
import { SectionLabel } from '../../../components/SectionLabel';
import { useStyles } from '../../../context/ThemeContext';
import { CreateSuggestion } from './CreateSuggestion';
import { MatchingTags } from './MatchingTags';

// The rest are one tap away, so that the tags and "Create" under the list stay within reach.
const COLLAPSED_RESULT_COUNT = 8;

export function SearchResults({ query, result, onOpen }) {
  const styles = useStyles(createStyles);
  const listRef = useRef(null);
  const [expandedQuery, setExpandedQuery] = useState(null);
  const { links, tags, terms, resolution, isApproximate, freeKeyword } = result;
  const visibleLinks = expandedQuery === query ? links : links.slice(0, COLLAPSED_RESULT_COUNT);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const header = (
    <View style={styles.header}>
      <SectionLabel>
        {isApproximate ? 'Did you mean' : formatCount(links.length, 'result')}
      </SectionLabel>
      {resolution && resolution.destination !== resolution.link.url && (
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          Opens {formatUrl(resolution.destination)}
        </AppText>
      )}
    </View>
  );

  const footer = (
    <View style={styles.footer}>
      {visibleLinks.length < links.length && (
        <Button
          variant="secondary"
          label="Show all results"
          onPress={() => setExpandedQuery(query)}
        />
      )}
      {tags.length > 0 && <MatchingTags tags={tags} />}
      {freeKeyword && <CreateSuggestion keyword={freeKeyword} />}
    </View>
  );

  return (
    <LinkList
      ref={listRef}
      links={visibleLinks}
      terms={terms}
      onOpen={onOpen}
      ListHeaderComponent={links.length > 0 ? header : null}
      ListFooterComponent={footer}
      emptyState={
        <EmptyState
          icon="magnify-close"
          title="No links match"
          hint="Try fewer or different words."
        />
      }
    />
  );
}

const createStyles = ({ spacing }) => ({
  header: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  footer: { gap: spacing.lg, paddingTop: spacing.lg },
});
