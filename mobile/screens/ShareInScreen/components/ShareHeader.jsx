import { useWorkspace } from '@hopword/client/react';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { useStyles } from '../../../context/ThemeContext';

export function ShareHeader() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const workspace = useWorkspace();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText variant="subheading" role="heading">
          New go link
        </AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={1}>
          {`In ${workspace.name}`}
        </AppText>
      </View>
      <Button variant="text" label="Cancel" onPress={navigation.goBack} />
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
});
