import { useAccountState, useLibrary, useSessionState } from '@hopword/client/react';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useBackButton } from '../hooks/useBackButton';
import { AccountNavigator } from './AccountNavigator';
import { AuthNavigator } from './AuthNavigator';

/** Keeps the keyboard and Android's back button away from the screens under Sign in. */
function InputBlocker() {
  useBackButton(useServices().backButton.exitApp);
  useEffect(() => Keyboard.dismiss(), []);
  return null;
}

/**
 * When a session expires, Sign in covers the account's screens instead of replacing them, so the
 * user returns to the same screen with what they typed.
 */
export function RootNavigator({ deepLink, invitedEmail, onDeepLinkHandled }) {
  const status = useSessionState((state) => state.status);
  const user = useAccountState((state) => state.user);
  const workspaceId = useLibrary()?.workspaceId;
  const isSignedIn = status === 'signedIn';

  return (
    <>
      {user && (
        // A collapsable view is created when aria-hidden turns on, which detaches the native stack.
        <View collapsable={false} aria-hidden={!isSignedIn} style={StyleSheet.absoluteFill}>
          <AccountNavigator
            key={`${user.id}/${workspaceId}`}
            hasWorkspace={Boolean(workspaceId)}
            deepLink={isSignedIn ? deepLink : null}
            onDeepLinkHandled={onDeepLinkHandled}
          />
        </View>
      )}
      {status === 'expired' && <InputBlocker />}
      {!isSignedIn && (
        <View style={StyleSheet.absoluteFill}>
          <AuthNavigator key={invitedEmail} email={user?.email ?? invitedEmail} />
        </View>
      )}
    </>
  );
}
