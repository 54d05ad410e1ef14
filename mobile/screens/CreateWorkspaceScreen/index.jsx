import { useAccount, useClient, useSchemaForm } from '@hopword/client/react';
import { workspaceSchema } from '@hopword/core';
import { useState } from 'react';
import { FormField } from '../../components/FormField';
import { FormScreen } from '../../components/FormScreen';

export function CreateWorkspaceScreen() {
  const account = useAccount();
  const [id] = useState(useClient().createId);
  const form = useSchemaForm({
    schema: workspaceSchema,
    defaultValues: { name: '' },
    onSubmit: ({ name }) => account.createWorkspace({ id, name }),
  });

  return (
    <FormScreen title="New workspace" form={form} submitLabel="Create workspace">
      <FormField
        form={form}
        name="name"
        label="Workspace name"
        hint="Usually your team or company. You'll be its admin, and can invite people next."
        autoCapitalize="words"
        autoFocus
      />
    </FormScreen>
  );
}
