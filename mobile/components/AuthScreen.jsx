import { View } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { NavigationBar } from './NavigationBar';
import { Screen, ScrollContent } from './Screen';
import { SubmitError } from './SubmitError';

/** One step that starts from Sign in: a heading, the fields in `children`, and a submit button. */
export function AuthScreen({ title, description, form, submitLabel, footer, children }) {
  const styles = useStyles(createStyles);
  const { sizes } = useTheme();
  return (
    <Screen>
      <NavigationBar />
      <ScrollContent bottomOffset={2.5 * sizes.field} contentStyle={styles.content}>
        <View style={styles.heading}>
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText color="secondaryText">{description}</AppText>
        </View>
        {children}
        <SubmitError form={form} />
        <Button label={submitLabel} isBusy={form.isSubmitting} onPress={form.submit} />
        {footer}
      </ScrollContent>
    </Screen>
  );
}

const createStyles = ({ spacing }) => ({
  content: { paddingHorizontal: spacing.xxl },
  heading: { gap: spacing.sm, marginBottom: spacing.sm },
});
