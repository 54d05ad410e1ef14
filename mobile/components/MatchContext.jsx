import { useTags } from '@hopword/client/react';
import { getMatchContext } from '@hopword/core';
import { AppText } from './AppText';
import { HighlightedText } from './HighlightedText';

/** The tag or description by which a link matched a search. */
export function MatchContext({ link, terms }) {
  const text = getMatchContext({ link, terms, tags: useTags() });
  if (!text) return null;
  return (
    <AppText variant="caption" color="secondaryText" numberOfLines={1}>
      <HighlightedText text={text} terms={terms} />
    </AppText>
  );
}
