import { ROLE_LABELS } from '@hopword/core';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { LetterTile } from '../../../components/LetterTile';
import { RowText } from '../../../components/RowText';

/** A member's or an invitation's tile, name and role, as the children of a row. */
export function MemberSummary({ membership: { displayName, email, role, status, emailSentAt } }) {
  const isPending = status === 'pending';
  const invitationStatus = emailSentAt ? 'Invited' : "Invited, but the email wasn't sent";
  return (
    <>
      {isPending ? (
        <IconTile icon={emailSentAt ? 'email-outline' : 'email-alert-outline'} />
      ) : (
        <LetterTile text={displayName} />
      )}
      <RowText
        label={isPending ? email : displayName}
        caption={isPending ? invitationStatus : email}
        numberOfLines={1}
      />
      <AppText variant="detail" color={role === 'admin' ? 'accentText' : 'secondaryText'}>
        {ROLE_LABELS[role]}
      </AppText>
    </>
  );
}
