import { useAccount, useWorkspace } from '@hopword/client/react';
import { workspaceSchema } from '@hopword/core';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';
import { useClosingForm } from '../../hooks/useClosingForm';

export function RenameWorkspaceScreen() {
  const account = useAccount();
  const workspace = useWorkspace();
  const form = useClosingForm({
    schema: workspaceSchema,
    defaultValues: { name: workspace.name },
    onSubmit: (changes) => account.updateWorkspace(workspace.id, changes),
  });

  return (
    <FormScreen title="Rename workspace" form={form} submitLabel="Save">
      <FormField
        form={form}
        name="name"
        label="Workspace name"
        hint="Links that you've already shared keep working."
        autoCapitalize="words"
        autoFocus
      />
    </FormScreen>
  );
}
