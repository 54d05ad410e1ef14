import { useSchemaForm } from '@hopword/client/react';
import { createValidationError, serverAddressSchema } from '@hopword/core';
import { useRef } from 'react';
import { Form } from '../../../components/Form.jsx';
import { Page } from '../../../components/Page.jsx';
import { TextField, VERBATIM_INPUT_PROPS } from '../../../components/TextField.jsx';
import { browser } from '../../../utils/browser.js';
import { getServerOriginPattern } from '../../../utils/hostAccess.js';
import { sendMessage } from '../../../utils/sendMessage.js';

/** Resolves to whether the user allows access to the server in the form's `values`. */
async function requestServerAccess(values) {
  const serverUrl = serverAddressSchema.safeParse(values).data?.serverUrl;
  if (!URL.canParse(serverUrl)) return false;
  return browser.permissions.request({ origins: [getServerOriginPattern(serverUrl)] });
}

export function ConnectPage({ lastServerUrl }) {
  const accessRequest = useRef(null);
  const form = useSchemaForm({
    schema: serverAddressSchema,
    defaultValues: { serverUrl: lastServerUrl ?? '' },
    async onSubmit({ serverUrl }) {
      if (!(await accessRequest.current)) {
        throw createValidationError({ serverUrl: 'Allow Hopword to reach this address' });
      }
      location.assign(await sendMessage('beginApproval', { serverUrl: new URL(serverUrl).origin }));
    },
  });

  // Firefox accepts a permission request only during the event, and validation is asynchronous.
  function handleSubmit(event) {
    accessRequest.current = requestServerAccess(form.getValues());
    form.submit(event);
  }

  return (
    <Page
      title="Connect to your team"
      description="Enter the address of your team's Hopword dashboard. You'll approve this browser there."
    >
      <Form form={form} submitLabel="Continue" onSubmit={handleSubmit}>
        <TextField
          form={form}
          name="serverUrl"
          label="Server address"
          placeholder="go.example.com"
          inputMode="url"
          autoFocus
          {...VERBATIM_INPUT_PROPS}
        />
      </Form>
    </Page>
  );
}
