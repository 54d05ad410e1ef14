import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { SectionLabel } from '../../../components/SectionLabel';
import { useStyles } from '../../../context/ThemeContext';

export function SectionHeader({ section: { classification, title, tags }, onManage }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.header}>
      <SectionLabel style={styles.title}>{title}</SectionLabel>
      {tags.length === 0 && (
        <AppText variant="caption" color="secondaryText">
          No tags
        </AppText>
      )}
      {classification && onManage && (
        <IconButton
          icon="dots-horizontal"
          size="md"
          color="secondaryText"
          label={`Manage classification ${title}`}
          onPress={() => onManage(classification)}
        />
      )}
    </View>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.sm,
  },
  title: { flex: 1 },
});
