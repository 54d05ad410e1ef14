import { useAccount, useClient } from '@hopword/client/react';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { LetterTile } from '../../../components/LetterTile';
import { SettingsCard } from '../../../components/SettingsCard';
import { useStyles } from '../../../context/ThemeContext';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';

export function InvitationCard({ invitation: { id, workspaceName, role } }) {
  const styles = useStyles(createStyles);
  const account = useAccount();
  const { toasts } = useClient();
  const runConfirmedAction = useConfirmedAction();
  const [isAccepting, setIsAccepting] = useState(false);

  async function acceptInvitation() {
    setIsAccepting(true);
    await toasts.runAction(() => account.acceptInvitation(id));
    setIsAccepting(false);
  }

  function declineInvitation() {
    const confirmation = {
      title: `Decline the invitation to ${workspaceName}?`,
      message: "You'll need a new invitation to join later.",
      confirmLabel: 'Decline',
    };
    runConfirmedAction(confirmation, () => account.endMembership(id));
  }

  return (
    <SettingsCard
      tile={<LetterTile text={workspaceName} />}
      title={workspaceName}
      caption={`Invited you as ${role === 'admin' ? 'an admin' : 'a member'}`}
    >
      <View style={styles.buttons}>
        <Button
          label="Accept"
          isBusy={isAccepting}
          requiresConnection
          onPress={acceptInvitation}
          style={styles.button}
        />
        <Button
          variant="secondary"
          label="Decline"
          requiresConnection
          onPress={declineInvitation}
          style={styles.button}
        />
      </View>
    </SettingsCard>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minHeight: sizes.touchTarget },
});
