import { useIsOffline, useWorkspace } from '@hopword/client/react';
import { formatRelativeTime, ROLE_OPTIONS } from '@hopword/core';
import { mdiClose } from '@mdi/js';
import { useState } from 'react';
import {
  Button,
  CardRow,
  ConfirmDialog,
  IconButton,
  InlineSelect,
  LetterTile,
} from '../../../components/index.js';

function describeInvitation({ emailSentAt }) {
  return emailSentAt
    ? `Invited · ${formatRelativeTime(emailSentAt)}`
    : "Invited · The email couldn't be sent";
}

/** `actions` are those of `useMemberships`. */
export function MemberRow({ membership, actions }) {
  const workspace = useWorkspace();
  const isOffline = useIsOffline();
  const [confirmation, setConfirmation] = useState(null);
  const name = membership.displayName ?? membership.email;
  const isPending = membership.status === 'pending';
  const isOwn = membership.id === workspace.membershipId;

  function changeRole(role) {
    if (!isOwn) return actions.changeRole(membership, role);
    return setConfirmation({
      title: 'Stop being an admin?',
      confirmLabel: 'Become a member',
      children: 'Only another admin can give the role back.',
      onConfirm: () => actions.changeRole(membership, role),
    });
  }

  function removeMembership() {
    if (isPending) return actions.removeMembership(membership);
    return setConfirmation({
      title: isOwn ? `Leave ${workspace.name}?` : `Remove ${name}?`,
      confirmLabel: isOwn ? 'Leave' : 'Remove member',
      children: 'Access ends at once, on every device. The links stay in the library.',
      onConfirm: () => actions.removeMembership(membership),
    });
  }

  return (
    <CardRow
      leading={<LetterTile text={name} />}
      label={isOwn ? `${name} (you)` : name}
      caption={isPending ? describeInvitation(membership) : membership.email}
    >
      {isPending && (
        <Button
          variant={membership.emailSentAt ? 'ghost' : 'danger'}
          isCompact
          aria-label={`Resend to ${name}`}
          requiresConnection
          onClick={() => actions.resendInvitation(membership)}
        >
          Resend
        </Button>
      )}
      <InlineSelect
        label={`Role of ${name}`}
        options={ROLE_OPTIONS}
        value={membership.role}
        disabled={isOffline}
        onChange={changeRole}
      />
      <IconButton
        label={isPending ? `Revoke the invitation of ${name}` : `Remove ${name}`}
        icon={mdiClose}
        requiresConnection
        onClick={removeMembership}
      />
      {confirmation && <ConfirmDialog {...confirmation} onClose={() => setConfirmation(null)} />}
    </CardRow>
  );
}
