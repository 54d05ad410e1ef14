import { useWorkspace } from '@hopword/client/react';
import { ActionSheet } from '../../../components/ActionSheet';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { MemberSummary } from './MemberSummary';

const SELF_DEMOTION_CONFIRMATION = {
  title: 'Stop being an admin?',
  message: 'Only another admin can make you one again.',
  confirmLabel: 'Make member',
};

function getRemovalConfirmation({ status, email, displayName }) {
  if (status === 'pending') {
    return { title: `Revoke the invitation to ${email}?`, confirmLabel: 'Revoke invitation' };
  }
  return {
    title: `Remove ${displayName}?`,
    message: 'Access ends at once, on every device. The links that they created stay.',
    confirmLabel: 'Remove member',
  };
}

export function MemberSheet({ membership, mutations, onClosed }) {
  const runConfirmedAction = useConfirmedAction();
  const isSelf = useWorkspace().membershipId === membership.id;
  const otherRole = membership.role === 'admin' ? 'member' : 'admin';
  const changeRole = () => mutations.changeRole(membership, otherRole);
  const removalConfirmation = getRemovalConfirmation(membership);

  const actions = [
    membership.status === 'pending' && {
      label: 'Resend invitation',
      icon: 'email-fast-outline',
      onPress: () => mutations.resendInvitation(membership),
    },
    {
      label: `Make ${otherRole}`,
      icon: otherRole === 'admin' ? 'shield-account-outline' : 'account-outline',
      onPress: isSelf
        ? () => runConfirmedAction(SELF_DEMOTION_CONFIRMATION, changeRole)
        : changeRole,
    },
    {
      label: removalConfirmation.confirmLabel,
      icon: 'account-remove-outline',
      isDestructive: true,
      onPress: () =>
        runConfirmedAction(removalConfirmation, () => mutations.removeMembership(membership)),
    },
  ];

  return (
    <ActionSheet
      header={<MemberSummary membership={membership} />}
      actions={actions.filter(Boolean).map((action) => ({ ...action, requiresConnection: true }))}
      onClosed={onClosed}
    />
  );
}
