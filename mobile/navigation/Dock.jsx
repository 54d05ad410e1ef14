import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useStyles } from '../context/ThemeContext';
import { TAB_ROLE } from '../utils/accessibilityRoles';
import { DOCK_HEIGHT, useDockInset } from './dockLayout';

const SLOT_WIDTH = 67;
const INDICATOR_SIZE = 57;
const INDICATOR_MARGIN = (DOCK_HEIGHT - INDICATOR_SIZE) / 2;
const INDICATOR_SPRING = { damping: 20, stiffness: 220, mass: 0.7 };

export function Dock({ state, descriptors, navigation }) {
  const styles = useStyles(createStyles);
  const bottom = useDockInset() - DOCK_HEIGHT;
  const activeIndex = state.index;
  const indicatorPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(activeIndex * SLOT_WIDTH, INDICATOR_SPRING) }],
  }));

  function selectTab(route) {
    // A list scrolls to its top when its own tab emits this.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.dock, { bottom }]}>
      <BlurView tint="dark" style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.tint]} />
      <Animated.View style={[styles.indicator, indicatorPosition]} />
      {state.routes.map((route, index) => {
        const { title, tabBarIconName } = descriptors[route.key].options;
        const isActive = index === activeIndex;
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={title}
            aria-selected={isActive}
            onPress={() => selectTab(route)}
            style={styles.slot}
          >
            <Icon name={tabBarIconName} size="lg" color={isActive ? 'onAccentText' : 'dockIcon'} />
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  dock: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    height: DOCK_HEIGHT,
    borderRadius: radii.xl + INDICATOR_MARGIN,
    overflow: 'hidden',
  },
  tint: {
    backgroundColor: colors.dockBackground,
    borderColor: colors.dockBorder,
    borderRadius: radii.xl + INDICATOR_MARGIN,
    borderWidth: StyleSheet.hairlineWidth,
  },
  indicator: {
    position: 'absolute',
    top: INDICATOR_MARGIN,
    left: (SLOT_WIDTH - INDICATOR_SIZE) / 2,
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    borderRadius: radii.xl,
    backgroundColor: colors.accent,
  },
  slot: { width: SLOT_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
