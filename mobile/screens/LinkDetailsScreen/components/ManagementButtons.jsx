import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useStyles } from '../../../context/ThemeContext';

/** Edit, Pin, Lock and Delete, as far as `actions` has them. */
export function ManagementButtons({ actions }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();

  function runAction(action) {
    if (action === actions.delete) navigation.goBack();
    action.onPress();
  }

  return (
    <View style={styles.row}>
      {[actions.edit, actions.pin, actions.lock, actions.delete].filter(Boolean).map((action) => {
        const color = action.isDestructive ? 'errorText' : 'primaryText';
        return (
          <Touchable
            key={action.name}
            aria-label={action.label}
            requiresConnection
            onPress={() => runAction(action)}
            style={styles.button}
          >
            <Icon name={action.icon} color={color} />
            <AppText variant="detail" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {action.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.controlBackground,
  },
});
