import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The top of a stack screen. `children` are its actions. */
export function NavigationBar({ title, children }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <IconButton icon="chevron-left" size="xl" label="Go back" onPress={navigation.goBack} />
      <View style={styles.title}>
        {title && (
          <AppText variant="subheading" role="heading" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1 },
});
