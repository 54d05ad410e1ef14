import {
  useAccess,
  useAccount,
  useTagCounts,
  useTags,
  useTagSections,
} from '@hopword/client/react';
import { formatCount, isAdmin } from '@hopword/core';
import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { CardList } from '../../components/CardList';
import { FLOATING_BUTTON_INSET, FloatingButton } from '../../components/FloatingButton';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TitleBar } from '../../components/TitleBar';
import { useStyles } from '../../context/ThemeContext';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useDockInset } from '../../navigation/dockLayout';
import { SectionHeader } from './components/SectionHeader';
import { TagRow } from './components/TagRow';
import { TagsEmptyState } from './components/TagsEmptyState';
import { useTagMenus } from './hooks/useTagMenus';

const getItemType = (item) => (item.section ? 'section' : 'tag');

export function TagsScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const [query, setQuery] = useState('');
  const sections = useTagSections(query);
  const tags = useTags();
  const linkCounts = useTagCounts();
  const canManage = isAdmin(useAccess());
  const menus = useTagMenus();
  const refreshControl = useRefreshControl(useAccount().refreshLibrary);
  const dockInset = useDockInset();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const items = sections.flatMap((section) => [
    { id: section.classification?.id ?? 'unclassified', section },
    ...section.tags,
  ]);

  function renderItem({ item }) {
    if (item.section) {
      return (
        <SectionHeader
          section={item.section}
          onManage={canManage ? menus.showClassificationMenu : undefined}
        />
      );
    }
    return (
      <TagRow
        tag={item}
        linkCount={linkCounts.get(item.id) ?? 0}
        onPress={() => navigation.navigate('TagLinks', { tagId: item.id })}
        onManage={canManage ? () => menus.showTagMenu(item) : undefined}
      />
    );
  }

  return (
    <Screen>
      <TitleBar title="Tags" detail={formatCount(tags.length, 'tag')} />
      <SearchField
        label="Search tags"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <OfflineBanner />
      <CardList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        getItemType={getItemType}
        refreshControl={refreshControl}
        bottomInset={dockInset + (canManage ? FLOATING_BUTTON_INSET : 0)}
        ListEmptyComponent={<TagsEmptyState query={query.trim()} canManage={canManage} />}
      />
      {canManage && (
        <FloatingButton label="Add tag or classification" onPress={menus.showAddMenu} />
      )}
      {menus.menu && (
        <ActionSheet
          header={<AppText variant="heading">{menus.menu.title}</AppText>}
          actions={menus.menu.actions}
          onClosed={menus.closeMenu}
        />
      )}
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
