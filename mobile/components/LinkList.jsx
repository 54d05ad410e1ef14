import { useCallback, useState } from 'react';
import { useLinkMenu } from '../hooks/useLinkMenu';
import { useOpenLink } from '../hooks/useOpenLink';
import { ActionSheet } from './ActionSheet';
import { CardList } from './CardList';
import { LinkRow } from './LinkRow';
import { LinkSummary } from './LinkSummary';
import { RequireLibrary } from './RequireLibrary';

/** Links that open on a tap and show their actions on a long press. `onOpen` replaces the tap. */
export function LinkList({ links, terms, emptyState, onOpen, ...listProps }) {
  const getMenu = useLinkMenu();
  const openLink = useOpenLink();
  const [menuTarget, setMenuTarget] = useState(null);

  const openRow = useCallback((link) => openLink(link.keyword), [openLink]);
  const renderRow = useCallback(
    ({ item }) => (
      <LinkRow
        link={item}
        terms={terms}
        getMenu={getMenu}
        onOpen={onOpen ?? openRow}
        onShowMenu={setMenuTarget}
      />
    ),
    [terms, getMenu, onOpen, openRow],
  );

  return (
    <>
      <CardList
        testID="link-list"
        data={links}
        renderItem={renderRow}
        ListEmptyComponent={<RequireLibrary>{emptyState}</RequireLibrary>}
        {...listProps}
      />
      {menuTarget && (
        <ActionSheet
          header={<LinkSummary {...menuTarget} />}
          actions={getMenu(menuTarget.link, menuTarget.isFavorite)}
          onClosed={() => setMenuTarget(null)}
        />
      )}
    </>
  );
}
