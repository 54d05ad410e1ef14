import { useClient, useLinkActions, useTrash, useWorkspace } from '@hopword/client/react';
import { formatRelativeTime } from '@hopword/core';
import { mdiRestore, mdiTrashCanOutline } from '@mdi/js';
import {
  Button,
  Card,
  CardList,
  CardRow,
  EmptyState,
  ErrorState,
  Keyword,
  LinkTile,
  LoadingState,
  Page,
} from '../../components/index.js';

function TrashRow({ link }) {
  const { toasts } = useClient();
  const actions = useLinkActions();

  async function restoreLink() {
    if (await actions.restoreLink(link)) {
      toasts.showToast({ message: `Restored go/${link.keyword}` });
    }
  }

  return (
    <CardRow
      leading={<LinkTile link={link} />}
      label={<Keyword keyword={link.keyword} />}
      caption={`${link.title} · ${formatRelativeTime(link.deletedAt)}`}
    >
      <Button
        isCompact
        icon={mdiRestore}
        aria-label={`Restore go/${link.keyword}`}
        requiresConnection
        onClick={restoreLink}
      >
        Restore
      </Button>
    </CardRow>
  );
}

function TrashList() {
  const trash = useTrash();
  if (trash.error) {
    return <ErrorState title="Couldn't load Trash" error={trash.error} onRetry={trash.refetch} />;
  }
  if (trash.isPending) return <LoadingState label="Loading Trash" />;
  if (trash.links.length === 0 && !trash.hasNextPage) {
    return (
      <EmptyState
        icon={mdiTrashCanOutline}
        title="Trash is empty"
        hint="Deleted links that you may restore appear here."
      >
        <Button to="/">Show all links</Button>
      </EmptyState>
    );
  }
  return (
    <Card
      icon={mdiTrashCanOutline}
      title="Deleted links"
      caption="A restored link comes back with its tags and use count."
    >
      <CardList>
        {trash.links.map((link) => (
          <TrashRow key={link.id} link={link} />
        ))}
      </CardList>
      {trash.hasNextPage && (
        <Button isLoading={trash.isFetchingNextPage} onClick={() => trash.fetchNextPage()}>
          Show more
        </Button>
      )}
    </Card>
  );
}

export function TrashPage() {
  return (
    <Page title={useWorkspace().name} section="Trash">
      <TrashList />
    </Page>
  );
}
