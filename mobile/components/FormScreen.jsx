import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, useTheme } from '../context/ThemeContext';
import { Button } from './Button';
import { NavigationBar } from './NavigationBar';
import { OfflineBanner } from './OfflineBanner';
import { Screen, ScrollContent } from './Screen';
import { SubmitError } from './SubmitError';

/** A form whose submit button stays above the keyboard. `header` replaces the navigation bar. */
export function FormScreen({ title, header, form, submitLabel, children }) {
  const styles = useStyles(createStyles);
  const { sizes } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen>
      {header ?? <NavigationBar title={title} />}
      <OfflineBanner message="You're offline. What you type stays here." />
      <ScrollContent bottomInset={0} bottomOffset={footerHeight + sizes.field}>
        {children}
      </ScrollContent>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={{ paddingBottom: insets.bottom }}
      >
        <View
          style={styles.footer}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <SubmitError form={form} />
          <Button
            label={submitLabel}
            isBusy={form.isSubmitting}
            requiresConnection
            onPress={form.submit}
          />
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}

const createStyles = ({ colors, spacing }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.screenBackground,
  },
});
