import { BottomSheetBackdrop, BottomSheetModal, useBottomSheet } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSheetPresence } from '../context/SheetPresenceContext';
import { useStyles } from '../context/ThemeContext';
import { useBackButton } from '../hooks/useBackButton';

const ENTER_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };
const EXIT_ANIMATION = { duration: 200, easing: Easing.in(Easing.quad) };
const HANDLE_SIZE = { width: 38, height: 4 };

function Scrim({ style, ...props }) {
  const styles = useStyles(createStyles);
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.scrim]}
    >
      {/* A screen reader would activate the backdrop by tapping its centre, which the sheet covers. */}
      <Pressable
        role="button"
        aria-label="Close"
        onPress={() => close()}
        onAccessibilityTap={() => close()}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

/**
 * A bottom sheet that opens when it mounts. `children` is a function of `closeSheet`; unmount the
 * sheet in `onClosed`, after it has animated out.
 */
export function Sheet({ onClosed, children, ...props }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const closeSheet = useCallback(() => sheetRef.current?.dismiss(EXIT_ANIMATION), []);

  useBackButton(closeSheet);
  useSheetPresence();
  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current.present();
  }, []);

  return (
    <BottomSheetModal
      ref={sheetRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      backdropComponent={Scrim}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      animationConfigs={ENTER_ANIMATION}
      topInset={insets.top}
      onDismiss={onClosed}
      {...props}
    >
      {children(closeSheet)}
    </BottomSheetModal>
  );
}

const createStyles = ({ colors, radii }) => ({
  scrim: { backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.sheetBackground,
    borderRadius: 0,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  handle: { ...HANDLE_SIZE, backgroundColor: colors.secondaryText },
});
