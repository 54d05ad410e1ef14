import { useInvitationForm } from '@hopword/client/react';
import { ROLE_OPTIONS } from '@hopword/core';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useStyles } from '../../context/ThemeContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { EMAIL_LIST_INPUT } from '../../utils/inputPresets';

export function InviteMembersScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const form = useInvitationForm({
    onInvited() {
      allowClose();
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const allowClose = useDiscardGuard(form.formState.isDirty);
  const { field: roleField } = useController({ control: form.control, name: 'role' });

  return (
    <FormScreen title="Invite people" form={form} submitLabel={form.submitLabel}>
      <FormField
        form={form}
        name="emails"
        label="Email addresses"
        hint="Type one, or paste a list from an email or a spreadsheet."
        autoFocus
        {...EMAIL_LIST_INPUT}
      />
      <View style={styles.role}>
        <SectionLabel>Role</SectionLabel>
        <SegmentedControl
          label="Role"
          options={ROLE_OPTIONS}
          value={roleField.value}
          onChange={roleField.onChange}
        />
        <AppText variant="caption" color="secondaryText">
          Admins can change any link, and manage tags, members and permissions.
        </AppText>
      </View>
    </FormScreen>
  );
}

const createStyles = ({ spacing }) => ({ role: { gap: spacing.sm } });
