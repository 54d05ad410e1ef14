import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles, useTheme } from '../context/ThemeContext';
import { MENU_ITEM_ROLE } from '../utils/accessibilityRoles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

const ROW_PADDING = { paddingHorizontal: 18, paddingVertical: 13 };

/** An action is `{ label, icon, onPress, isDestructive, requiresConnection }`. */
export function ActionSheet({ header, actions, onClosed }) {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Sheet onClosed={onClosed}>
      {(closeSheet) => (
        <BottomSheetScrollView
          contentContainerStyle={{ paddingBottom: insets.bottom + spacing.md }}
        >
          <View style={[styles.row, styles.header]}>{header}</View>
          {actions.map(({ label, icon, onPress, isDestructive, requiresConnection }, index) => {
            const color = isDestructive ? 'errorText' : 'primaryText';
            const handlePress = () => {
              closeSheet();
              onPress();
            };
            return (
              <Touchable
                key={index}
                testID="menu-item"
                role={MENU_ITEM_ROLE}
                aria-label={label}
                requiresConnection={requiresConnection}
                onAccessibilityEscape={closeSheet}
                onPress={handlePress}
                style={styles.row}
              >
                <Icon name={icon} color={color} />
                <AppText variant="strong" color={color} numberOfLines={1}>
                  {label}
                </AppText>
              </Touchable>
            );
          })}
        </BottomSheetScrollView>
      )}
    </Sheet>
  );
}

const createStyles = ({ spacing }) => ({
  row: { ...ROW_PADDING, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  header: { paddingTop: spacing.xs },
});
