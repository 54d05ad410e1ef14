import { formatCount, invitationFormSchema, parseEmailList } from '@hopword/core';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useClient } from './ClientProvider.js';
import { useAccount, useWorkspace } from './stateHooks.js';
import { useSchemaForm } from './useSchemaForm.js';

const INVITATION_BATCH_SIZE = 25;

function describeResult({ memberships, skippedEmails }) {
  const unsentCount = memberships.filter((membership) => !membership.emailSentAt).length;
  const sentences = [
    memberships.length > 0 && `Invited ${formatCount(memberships.length, 'person', 'people')}`,
    skippedEmails.length > 0 && `${skippedEmails.length} already invited or joined`,
    unsentCount > 0 && `${formatCount(unsentCount, 'email')} couldn't be sent, so resend later`,
  ];
  return { message: sentences.filter(Boolean).join('. '), tone: unsentCount ? 'error' : 'success' };
}

function getSubmitLabel({ emailCount, processedCount, isSubmitting }) {
  if (emailCount === 0) return 'Send invitations';
  if (isSubmitting) return `Inviting ${processedCount} of ${emailCount}`;
  return `Invite ${formatCount(emailCount, 'person', 'people')}`;
}

/**
 * The form that invites a pasted list of addresses. Adds `emailCount`, the addresses found so far,
 * and `submitLabel`, which also shows the progress of a submit.
 */
export function useInvitationForm({ onInvited } = {}) {
  const { api } = useAccount();
  const { toasts } = useClient();
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  const [processedCount, setProcessedCount] = useState(0);

  async function sendInvitations({ emails, role }) {
    const result = { memberships: [], skippedEmails: [] };
    for (let start = 0; start < emails.length; start += INVITATION_BATCH_SIZE) {
      setProcessedCount(start);
      const batch = emails.slice(start, start + INVITATION_BATCH_SIZE);
      const response = await api.inviteMembers(workspace.id, { emails: batch, role });
      result.memberships.push(...response.memberships);
      result.skippedEmails.push(...response.skippedEmails);
    }
    return result;
  }

  const form = useSchemaForm({
    schema: invitationFormSchema,
    defaultValues: { emails: '', role: 'member' },
    async onSubmit(values) {
      try {
        toasts.showToast(describeResult(await sendInvitations(values)));
        form.reset();
        onInvited?.();
      } finally {
        queryClient.invalidateQueries({ queryKey: ['account', 'memberships'] });
      }
    },
  });

  const text = useWatch({ control: form.control, name: 'emails' });
  const emailCount = useMemo(() => parseEmailList(text).emails.length, [text]);
  const submitLabel = getSubmitLabel({
    emailCount,
    processedCount,
    isSubmitting: form.isSubmitting,
  });
  return { ...form, emailCount, submitLabel };
}
