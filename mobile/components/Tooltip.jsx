import { useWindowDimensions, View } from 'react-native';
import { useStyles, useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';

const WIDTH = 200;
const ARROW_SIZE = 10;
const TOUCH_CLEARANCE = 36;

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

/** Points at a touch: from above, or from below in the top quarter of the screen. */
export function Tooltip({ message, pageX = 0, pageY = 0 }) {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const { width, height } = useWindowDimensions();
  useAnnouncement(message);

  const left = clampValue(pageX - WIDTH / 2, spacing.md, width - WIDTH - spacing.md);
  const arrowLeft = clampValue(pageX - left, spacing.lg, WIDTH - spacing.lg) - ARROW_SIZE / 2;
  const isBelow = pageY < height / 4;
  const bounds = isBelow
    ? { left, top: pageY + TOUCH_CLEARANCE }
    : { left, top: 0, height: pageY - TOUCH_CLEARANCE };

  return (
    <View style={[styles.anchor, bounds]}>
      <View role="tooltip" style={styles.bubble}>
        <View
          style={[styles.arrow, isBelow ? styles.arrowUp : styles.arrowDown, { left: arrowLeft }]}
        />
        <AppText variant="detail" color="buttonText" isCentered>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  anchor: { position: 'absolute', width: WIDTH, justifyContent: 'flex-end', pointerEvents: 'none' },
  bubble: {
    backgroundColor: colors.buttonBackground,
    borderRadius: radii.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  arrow: {
    position: 'absolute',
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    backgroundColor: colors.buttonBackground,
    transform: [{ rotate: '45deg' }],
  },
  arrowUp: { top: -ARROW_SIZE / 2 },
  arrowDown: { bottom: -ARROW_SIZE / 2 },
});
