import { useClient, useSchemaForm, useSessionState } from '@hopword/client/react';
import { serverAddressSchema } from '@hopword/core';
import { AuthScreen } from '../../components/AuthScreen';
import { FormField } from '../../components/FormField';
import { URL_INPUT } from '../../utils/inputPresets';

export function ServerScreen({ navigation }) {
  const { auth } = useClient();
  const currentServerUrl = useSessionState((state) => state.serverUrl);
  const form = useSchemaForm({
    schema: serverAddressSchema,
    defaultValues: { serverUrl: currentServerUrl },
    async onSubmit({ serverUrl }) {
      await auth.changeServer(serverUrl);
      navigation.goBack();
    },
  });

  return (
    <AuthScreen
      title="Your team's server"
      description="The address is in your invitation email. Changing it clears the links saved on this phone."
      form={form}
      submitLabel="Connect"
    >
      <FormField
        form={form}
        name="serverUrl"
        label="Server address"
        placeholder="go.example.com"
        autoFocus
        {...URL_INPUT}
      />
    </AuthScreen>
  );
}
