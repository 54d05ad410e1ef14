import { useAuthOptions, useSessionState, useSignInForm } from '@hopword/client/react';
import { formatUrl } from '@hopword/core';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen, ScrollContent } from '../../components/Screen';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { BrandHeader } from './components/BrandHeader';
import { PasswordSignIn } from './components/PasswordSignIn';
import { useSingleSignOn } from './hooks/useSingleSignOn';

export function SignInScreen({ navigation, route }) {
  const styles = useStyles(createStyles);
  const { sizes } = useTheme();
  const serverUrl = useSessionState((state) => state.serverUrl);
  const isExpired = useSessionState((state) => state.status === 'expired');
  const { passwordsEnabled = true, ssoEnabled = false } = useAuthOptions() ?? {};
  const singleSignOn = useSingleSignOn();
  const form = useSignInForm(route.params.email);
  const openScreen = (name) => navigation.navigate(name, { email: form.getValues('email') });

  if (!serverUrl) {
    return (
      <Screen>
        <ScrollContent contentStyle={styles.content}>
          <BrandHeader />
          <Button label="Connect to your team" onPress={() => openScreen('Server')} />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScrollContent bottomOffset={2.5 * sizes.field} contentStyle={styles.content}>
        <BrandHeader />
        <OfflineBanner message="Connect to sign in" style={styles.banner} />
        {isExpired && (
          <Banner
            tone="warning"
            icon="clock-outline"
            message="Your session expired. Sign in to continue."
          />
        )}
        {passwordsEnabled && <PasswordSignIn form={form} />}
        {singleSignOn.errorMessage && <Banner message={singleSignOn.errorMessage} />}
        {ssoEnabled && (
          <Button
            variant={passwordsEnabled ? 'secondary' : 'primary'}
            icon="shield-key-outline"
            label="Use single sign-on"
            isBusy={singleSignOn.isPending}
            onPress={singleSignOn.runAction}
          />
        )}
        {passwordsEnabled && (
          <View style={styles.links}>
            <Button
              variant="text"
              label="Create account"
              onPress={() => openScreen('CreateAccount')}
            />
            <Button
              variant="text"
              label="Reset password"
              onPress={() => openScreen('ResetPassword')}
            />
          </View>
        )}
        <View style={styles.server}>
          <Chip
            icon="server-outline"
            trailingIcon="pencil-outline"
            label={formatUrl(serverUrl)}
            aria-label={`Change server, now ${formatUrl(serverUrl)}`}
            onPress={() => openScreen('Server')}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xxl },
  banner: { margin: 0 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  server: { alignItems: 'center' },
});
