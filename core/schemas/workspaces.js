import * as z from 'zod';
import { parseEmailList } from '../emailList.js';
import {
  MAX_INVITATIONS_PER_REQUEST,
  MAX_WORKSPACE_NAME_LENGTH,
  MIN_WORKSPACE_NAME_LENGTH,
} from '../limits.js';
import { emailField } from './accounts.js';
import { createStringField, createTextField } from './fields.js';

export const ROLES = ['member', 'admin'];
export const MEMBERSHIP_STATUSES = ['pending', 'active', 'removed'];

const roleField = z.enum(ROLES);

export const workspaceSchema = z.object({
  name: createTextField({
    requiredMessage: 'Enter a name',
    minLength: MIN_WORKSPACE_NAME_LENGTH,
    maxLength: MAX_WORKSPACE_NAME_LENGTH,
  }),
});

export const updateWorkspaceSchema = workspaceSchema
  .extend({
    membersCanCreate: z.boolean(),
    membersCanEdit: z.boolean(),
    membersCanDelete: z.boolean(),
  })
  .partial();

export const invitationSchema = z.object({ email: emailField, role: roleField.default('member') });

export const invitationBatchSchema = z.object({
  emails: z.array(emailField).min(1).max(MAX_INVITATIONS_PER_REQUEST),
  role: roleField.default('member'),
});

export const updateMembershipSchema = z.object({ role: roleField });

function getEmailListError({ emails, invalidEntries }) {
  if (invalidEntries.length > 0) return `Fix or remove ${invalidEntries.slice(0, 3).join(', ')}`;
  return emails.length === 0 ? 'Enter at least one email address' : null;
}

/** `emails` is pasted text, and becomes the list of addresses in it. */
export const invitationFormSchema = z.object({
  emails: createStringField({
    normalize: (text) => text.trim(),
    getError: (text) => getEmailListError(parseEmailList(text)),
  }).transform((text) => parseEmailList(text).emails),
  role: roleField,
});
