import { useInvitationForm } from '@hopword/client/react';
import { ROLE_OPTIONS } from '@hopword/core';
import { mdiEmailPlusOutline } from '@mdi/js';
import { useController } from 'react-hook-form';
import {
  ButtonRow,
  Card,
  Form,
  FormError,
  SegmentedControl,
  SubmitButton,
  TextField,
  UnsavedChangesGuard,
  VERBATIM_INPUT_PROPS,
} from '../../../components/index.js';

export function InvitationCard() {
  const form = useInvitationForm();
  const { field: roleField } = useController({ control: form.control, name: 'role' });
  return (
    <Card
      icon={mdiEmailPlusOutline}
      title="Invite people"
      caption="Each one gets an email with a link to join."
    >
      <Form form={form}>
        <TextField
          form={form}
          name="emails"
          label="Email addresses"
          placeholder="Type one, or paste a list from your mail or a spreadsheet"
          rows={2}
          inputMode="email"
          {...VERBATIM_INPUT_PROPS}
        />
        <SegmentedControl
          label="Invite as"
          options={ROLE_OPTIONS}
          value={roleField.value}
          onChange={roleField.onChange}
        />
        <FormError form={form} />
        <ButtonRow>
          <SubmitButton
            form={form}
            requiresConnection
            aria-live={form.isSubmitting ? 'polite' : 'off'}
          >
            {form.submitLabel}
          </SubmitButton>
        </ButtonRow>
      </Form>
      <UnsavedChangesGuard hasChanges={form.emailCount > 0} />
    </Card>
  );
}
