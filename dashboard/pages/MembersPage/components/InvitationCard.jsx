import { useInvitationForm } from '@hopword/client/react';
import { formatCount } from '@hopword/core';
import { mdiEmailPlusOutline } from '@mdi/js';
import { useController } from 'react-hook-form';
import {
  ButtonRow,
  Caption,
  Card,
  Form,
  FormError,
  SegmentedControl,
  SubmitButton,
  TextField,
  UnsavedChangesGuard,
  VERBATIM_INPUT_PROPS,
} from '../../../components/index.js';
import { ROLE_OPTIONS } from '../../../utils/roles.js';

export function InvitationCard() {
  const form = useInvitationForm();
  const { emailCount, processedCount, isSubmitting } = form;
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
          <SubmitButton form={form} requiresConnection>
            Send {emailCount > 1 ? formatCount(emailCount, 'invitation') : 'invitation'}
          </SubmitButton>
          <Caption role="status">
            {isSubmitting && processedCount > 0 && `Sent ${processedCount} of ${emailCount}`}
          </Caption>
        </ButtonRow>
      </Form>
      <UnsavedChangesGuard hasChanges={emailCount > 0} />
    </Card>
  );
}
