import { useAccount, useClient } from '@hopword/client/react';
import { useState, useTransition } from 'react';
import {
  Button,
  Card,
  CardList,
  CardRow,
  ConfirmDialog,
  LetterTile,
  SectionLabel,
} from '../../../components/index.js';
import styles from '../index.module.css';

function InvitationRow({ invitation, onAccepted }) {
  const account = useAccount();
  const { toasts } = useClient();
  const [isAccepting, startAccepting] = useTransition();
  const [isDeclining, setIsDeclining] = useState(false);
  const { id, workspaceName, role } = invitation;

  async function acceptInvitation() {
    await account.acceptInvitation(id);
    await onAccepted();
  }

  return (
    <CardRow
      leading={<LetterTile text={workspaceName} />}
      label={workspaceName}
      caption={`Invited as ${role}`}
    >
      <Button variant="ghost" isCompact onClick={() => setIsDeclining(true)}>
        Decline
      </Button>
      <Button
        variant="primary"
        isCompact
        isLoading={isAccepting}
        onClick={() => startAccepting(() => toasts.runAction(acceptInvitation))}
      >
        Accept
      </Button>
      {isDeclining && (
        <ConfirmDialog
          title="Decline this invitation?"
          confirmLabel="Decline invitation"
          onConfirm={() => account.endMembership(id)}
          onClose={() => setIsDeclining(false)}
        >
          You'll need a new one to join {workspaceName}.
        </ConfirmDialog>
      )}
    </CardRow>
  );
}

export function InvitationList({ invitations, onAccepted }) {
  return (
    <section className={styles.list}>
      <SectionLabel>Invitations</SectionLabel>
      <Card>
        <CardList>
          {invitations.map((invitation) => (
            <InvitationRow key={invitation.id} invitation={invitation} onAccepted={onAccepted} />
          ))}
        </CardList>
      </Card>
    </section>
  );
}
