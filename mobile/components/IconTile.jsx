import { View } from 'react-native';
import { useStyles } from '../context/ThemeContext';
import { Icon } from './Icon';

export function IconTile({ icon }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.tile}>
      <Icon name={icon} color="accentText" />
    </View>
  );
}

const createStyles = ({ colors, radii, sizes }) => ({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.accentFill,
  },
});
