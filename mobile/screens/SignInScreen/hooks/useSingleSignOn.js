import { getErrorMessage, rethrowUnexpectedError } from '@hopword/client';
import { useClient } from '@hopword/client/react';
import { AppError } from '@hopword/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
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
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function startSignIn() {
    setIsPending(true);
    setErrorMessage(null);
    try {
      const verification = await runSingleSignOn({ auth, singleSignOn });
      if (verification) navigation.navigate('ConfirmEmail', verification);
    } catch (error) {
      rethrowUnexpectedError(error);
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsPending(false);
    }
  }

  return { startSignIn, isPending, errorMessage };
}
