import { useAccess, useAccount, useFilteredLinks, useLibraryState } from '@hopword/client/react';
import { canCreateLink, formatCount, getFilter } from '@hopword/core';
import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { FLOATING_BUTTON_INSET, FloatingButton } from '../../components/FloatingButton';
import { LinkList } from '../../components/LinkList';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SearchButton } from '../../components/SearchField';
import { TitleBar } from '../../components/TitleBar';
import { useStyles } from '../../context/ThemeContext';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useDockInset } from '../../navigation/dockLayout';
import { FilterChips } from './components/FilterChips';
import { FilterEmptyState } from './components/FilterEmptyState';

export function DashboardScreen({ navigation, route }) {
  const styles = useStyles(createStyles);
  const access = useAccess();
  const filter = getFilter(route.params?.filterId);
  const links = useFilteredLinks(filter.id);
  const isReady = useLibraryState((state) => state.status === 'ready');
  const hasLinks = useLibraryState((state) => state.links.length > 0);
  const refreshControl = useRefreshControl(useAccount().refreshLibrary);
  const dockInset = useDockInset();
  const listRef = useRef(null);
  const canCreate = canCreateLink(access);
  const selectFilter = (filterId) => navigation.setParams({ filterId });
  const openCreateForm = () => navigation.navigate('LinkForm', {});

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  return (
    <Screen>
      <TitleBar
        title={access.workspace.name}
        subtitle={filter.label}
        detail={isReady && formatCount(links.length, 'link')}
      />
      <SearchButton
        label="Search go links"
        onPress={() => navigation.navigate('Search')}
        style={styles.search}
      />
      <FilterChips selectedId={filter.id} onSelect={selectFilter} />
      <OfflineBanner />
      <LinkList
        ref={listRef}
        links={links}
        refreshControl={refreshControl}
        bottomInset={dockInset + (canCreate ? FLOATING_BUTTON_INSET : 0)}
        emptyState={
          <FilterEmptyState
            filter={filter}
            canCreate={canCreate}
            onCreate={openCreateForm}
            onShowAll={() => selectFilter('all')}
          />
        }
      />
      {canCreate && hasLinks && <FloatingButton label="Create go link" onPress={openCreateForm} />}
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({ search: { marginHorizontal: spacing.lg } });
