import { OFFLINE_WRITE_MESSAGE } from '@hopword/client';
import { useSessionState } from '@hopword/client/react';
import { PRESSED_OPACITY } from '@hopword/core';
import { Pressable, StyleSheet, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useTooltip } from '../context/TooltipContext';

/**
 * The base of every control. With `requiresConnection`, it is disabled while offline, and a press
 * then shows a tooltip that says why.
 */
export function Touchable({ requiresConnection, onPress, onLongPress, style, children, ...props }) {
  const { haptics } = useServices();
  const showTooltip = useTooltip();
  const isBlocked = useSessionState((state) => Boolean(requiresConnection) && state.isOffline);

  function handlePress({ nativeEvent: { pageX, pageY } }) {
    if (isBlocked) {
      showTooltip({ message: OFFLINE_WRITE_MESSAGE, pageX, pageY });
      return;
    }
    haptics.playImpact();
    onPress();
  }

  function handleLongPress() {
    haptics.playImpact();
    onLongPress();
  }

  return (
    <Pressable
      role="button"
      aria-disabled={isBlocked}
      accessibilityHint={isBlocked ? OFFLINE_WRITE_MESSAGE : undefined}
      onPress={handlePress}
      onLongPress={onLongPress && handleLongPress}
      style={({ pressed }) => [style, pressed && styles.pressed, isBlocked && styles.blocked]}
      {...props}
    >
      {children}
      {/* Android delivers no touch to a disabled view itself, only to its children. */}
      {isBlocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  blocked: { opacity: 0.4 },
});
