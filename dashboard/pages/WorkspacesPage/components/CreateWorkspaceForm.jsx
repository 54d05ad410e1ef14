import { useAccount, useClient, useSchemaForm } from '@hopword/client/react';
import { workspaceSchema } from '@hopword/core';
import { useState } from 'react';
import { Form, FormError, SubmitButton, TextField } from '../../../components/index.js';

export function CreateWorkspaceForm({ onCreated }) {
  const account = useAccount();
  const [workspaceId] = useState(useClient().createId);
  const form = useSchemaForm({
    schema: workspaceSchema,
    defaultValues: { name: '' },
    async onSubmit({ name }) {
      await account.createWorkspace({ id: workspaceId, name });
      await onCreated();
    },
  });
  return (
    <Form form={form}>
      <TextField
        form={form}
        name="name"
        label="Workspace name"
        placeholder="Your team or company"
        autoFocus
      />
      <FormError form={form} />
      <SubmitButton form={form}>Create workspace</SubmitButton>
    </Form>
  );
}
