import { useIsFavorite, useIsOffline } from '@hopword/client/react';
import { memo } from 'react';
import { CardRow } from './CardRow';
import { LinkSummary } from './LinkSummary';

function describeLink(link, isFavorite) {
  const states = [link.pinned && 'pinned', link.locked && 'locked', isFavorite && 'favorite'];
  return [`Open go/${link.keyword}`, link.title, ...states].filter(Boolean).join(', ');
}

export const LinkRow = memo(function LinkRowContent({ link, terms, getMenu, onOpen, onShowMenu }) {
  const isFavorite = useIsFavorite(link.id);
  const isOffline = useIsOffline();
  const actions = getMenu(link, isFavorite).filter(
    (action) => !(isOffline && action.requiresConnection),
  );

  return (
    <CardRow
      testID="link-row"
      aria-label={describeLink(link, isFavorite)}
      accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
      }
      onPress={() => onOpen(link)}
      onLongPress={() => onShowMenu({ link, isFavorite })}
    >
      <LinkSummary link={link} isFavorite={isFavorite} terms={terms} />
    </CardRow>
  );
});
