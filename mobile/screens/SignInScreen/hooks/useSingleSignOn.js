import { useAsyncAction, useClient } from '@hopword/client/react';
import { AppError } from '@hopword/core';
import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../../context/ServicesContext';

async function runSingleSignOn({ auth, singleSignOn }) {
  const { codeVerifier, codeChallenge } = await singleSignOn.createPkcePair();
  const url = auth.getSsoUrl({ redirectUri: singleSignOn.getRedirectUri(), codeChallenge });
  const callbackUrl = await singleSignOn.openAuthSession(url).catch((error) => {
    throw new AppError('sso_failed', `The authentication browser did not open: ${error.message}`);
  });
  if (!callbackUrl) throw new AppError('sso_cancelled', 'The authentication browser was closed');
  return auth.completeSso({ callbackUrl, codeVerifier });
}

export function useSingleSignOn() {
  const { auth } = useClient();
  const { singleSignOn } = useServices();
  const navigation = useNavigation();

  return useAsyncAction(async () => {
    const verification = await runSingleSignOn({ auth, singleSignOn });
    if (verification) navigation.navigate('ConfirmEmail', verification);
  });
}
