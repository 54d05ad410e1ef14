import { useToasts } from '@hopword/client/react';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useStyles } from '../context/ThemeContext';
import { useDockInset } from '../navigation/dockLayout';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const DIAMETER = 56;
const RIGHT_MARGIN = 18;
const DOCK_GAP = 20;
const TOAST_CLEARANCE = 64;

/** The height above the dock that a list must scroll clear of. */
export const FLOATING_BUTTON_INSET = DIAMETER + DOCK_GAP;

export function FloatingButton({ label, onPress }) {
  const styles = useStyles(createStyles);
  const bottom = useDockInset() + DOCK_GAP;
  const toastCount = useToasts().length;
  const toastOffset = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-toastCount * TOAST_CLEARANCE) }],
  }));

  return (
    <Animated.View style={[styles.anchor, { bottom }, toastOffset]}>
      <Touchable aria-label={label} requiresConnection onPress={onPress} style={styles.button}>
        <Icon name="plus" size="xl" color="buttonText" />
      </Touchable>
    </Animated.View>
  );
}

const createStyles = ({ colors, radii }) => ({
  // Opaque, so that the list does not show through a pressed or disabled button.
  anchor: {
    position: 'absolute',
    right: RIGHT_MARGIN,
    borderRadius: radii.pill,
    backgroundColor: colors.screenBackground,
  },
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.buttonBackground,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
});
