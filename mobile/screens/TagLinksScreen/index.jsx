import { useAccess, useAccount, useTaggedLinks, useTagsByIds } from '@hopword/client/react';
import { canCreateLink, formatCount } from '@hopword/core';
import { EmptyState } from '../../components/EmptyState';
import { LinkList } from '../../components/LinkList';
import { MessageScreen } from '../../components/MessageScreen';
import { NavigationBar } from '../../components/NavigationBar';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { useRefreshControl } from '../../hooks/useRefreshControl';

export function TagLinksScreen({ navigation, route }) {
  const { tagId } = route.params;
  const [tag] = useTagsByIds([tagId]);
  const links = useTaggedLinks(tagId);
  const access = useAccess();
  const refreshControl = useRefreshControl(useAccount().refreshLibrary);

  if (!tag) {
    return (
      <MessageScreen
        icon="tag-off-outline"
        title="This tag was deleted"
        hint="Its links are still in the library."
      />
    );
  }

  const createAction = canCreateLink(access) && {
    icon: 'plus',
    label: 'Create go link',
    requiresConnection: true,
    onPress: () => navigation.push('LinkForm', { initialValues: { tagIds: [tagId] } }),
  };

  return (
    <Screen>
      <NavigationBar />
      <TitleBar title={tag.name} detail={formatCount(links.length, 'link')} />
      <OfflineBanner />
      <LinkList
        links={links}
        refreshControl={refreshControl}
        emptyState={
          <EmptyState
            icon="tag-outline"
            title="No links with this tag"
            hint="Add the tag when you create or edit a link."
            action={createAction}
          />
        }
      />
    </Screen>
  );
}
