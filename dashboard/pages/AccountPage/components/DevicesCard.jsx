import { formatRelativeTime, getSessionName, SESSION_TYPE_LABELS } from '@hopword/core';
import { mdiCellphone, mdiDevices, mdiMonitor, mdiPuzzleOutline } from '@mdi/js';
import {
  Button,
  Card,
  CardList,
  CardRow,
  Chip,
  ErrorState,
  Icon,
  LoadingState,
} from '../../../components/index.js';

const SESSION_ICONS = { token: mdiCellphone, cookie: mdiMonitor, extension: mdiPuzzleOutline };

function SessionRow({ session, onRevoke }) {
  const label = SESSION_TYPE_LABELS[session.type];
  const name = getSessionName(session);
  return (
    <CardRow
      leading={<Icon path={SESSION_ICONS[session.type]} size={20} />}
      label={name}
      caption={`${label} · Last used: ${formatRelativeTime(session.lastUsedAt)}`}
    >
      {session.isCurrent ? (
        <Chip isSelected>This browser</Chip>
      ) : (
        <Button
          isCompact
          aria-label={`Revoke ${name}`}
          requiresConnection
          onClick={() => onRevoke(session)}
        >
          Revoke
        </Button>
      )}
    </CardRow>
  );
}

/** `sessionList` comes from `useSessions`. */
export function DevicesCard({
  sessionList: { sessions, error, isPending, refetch, revokeSession },
}) {
  return (
    <Card
      icon={mdiDevices}
      title="Signed-in devices"
      caption="Revoke any that you don't recognize."
    >
      {isPending && <LoadingState label="Loading devices" />}
      {error && sessions.length === 0 && (
        <ErrorState title="Couldn't load your devices" error={error} onRetry={refetch} />
      )}
      {sessions.length > 0 && (
        <CardList>
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} onRevoke={revokeSession} />
          ))}
        </CardList>
      )}
    </Card>
  );
}
