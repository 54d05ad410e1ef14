import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../context/ThemeContext';
import { useBackButton } from '../hooks/useBackButton';

const ENTER_ANIMATION = { duration: 240, easing: Easing.out(Easing.cubic) };
const EXIT_ANIMATION = { duration: 200, easing: Easing.in(Easing.quad) };
const HANDLE_SIZE = { width: 38, height: 4 };

function Scrim({ style, ...props }) {
  const styles = useStyles(createStyles);
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel="Close"
      accessibilityHint="Closes this sheet"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.scrim]}
    />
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
