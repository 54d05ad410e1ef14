import { View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/** `action` holds the props of an optional button. */
export function EmptyState({ icon, title, hint, action }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <Icon name={icon} size="xxl" color="accentText" />
      <AppText variant="strong" isCentered>
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText" isCentered>
        {hint}
      </AppText>
      {action && <Button style={styles.button} {...action} />}
    </View>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.xxl },
  button: { marginTop: spacing.sm, minHeight: sizes.touchTarget },
});
