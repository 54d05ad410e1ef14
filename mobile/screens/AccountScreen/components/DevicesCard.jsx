import { getErrorMessage } from '@hopword/client';
import { useSessions } from '@hopword/client/react';
import { formatRelativeTime, getSessionName } from '@hopword/core';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { LoadingState } from '../../../components/LoadingState';
import { RowText } from '../../../components/RowText';
import { SettingsCard } from '../../../components/SettingsCard';
import { useTheme } from '../../../context/ThemeContext';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';

const SESSION_ICONS = { token: 'cellphone', cookie: 'monitor', extension: 'puzzle-outline' };

function DeviceRow({ session, onRevoke }) {
  const { settingsRow } = useTheme();
  const runConfirmedAction = useConfirmedAction();
  const name = getSessionName(session);
  const confirmation = {
    title: `Sign out ${name}?`,
    message: 'It loses access at once.',
    confirmLabel: 'Revoke',
  };

  return (
    <View style={settingsRow}>
      <Icon name={SESSION_ICONS[session.type]} color="secondaryText" />
      <RowText
        label={name}
        caption={
          session.isCurrent ? 'This device' : `Last used: ${formatRelativeTime(session.lastUsedAt)}`
        }
        numberOfLines={2}
      />
      {!session.isCurrent && (
        <Button
          variant="text"
          label="Revoke"
          aria-label={`Revoke ${name}`}
          requiresConnection
          onPress={() => runConfirmedAction(confirmation, onRevoke)}
        />
      )}
    </View>
  );
}

export function DevicesCard() {
  const { sessions, error, refetch, revokeSession } = useSessions();
  return (
    <SettingsCard icon="devices" title="Signed-in devices">
      {sessions.length === 0 && (
        <LoadingState
          subject="your devices"
          errorMessage={error && getErrorMessage(error)}
          onRetry={refetch}
        />
      )}
      {sessions.map((session) => (
        <DeviceRow key={session.id} session={session} onRevoke={() => revokeSession(session)} />
      ))}
    </SettingsCard>
  );
}
