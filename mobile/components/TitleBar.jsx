import { Text, View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { AppText } from './AppText';

/** The large heading of a tab: "title / subtitle", with a count at the right. */
export function TitleBar({ title, subtitle, detail }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.bar}>
      <AppText variant="title" role="heading" numberOfLines={1} style={styles.title}>
        {title}
        {subtitle && <Text style={styles.subtitle}> / {subtitle}</Text>}
      </AppText>
      {detail && (
        <AppText variant="detail" color="secondaryText" style={styles.detail}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const createStyles = ({ colors, fonts, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  title: { flex: 1 },
  subtitle: { fontFamily: fonts.regular, color: colors.secondaryText },
  detail: { flexShrink: 0 },
});
