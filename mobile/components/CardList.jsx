import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';

const getItemId = (item) => item.id;
const KEEP_POSITION_DISABLED = { disabled: true };

function Separator() {
  const { spacing } = useTheme();
  return <View style={{ height: spacing.sm }} />;
}

/** A FlashList of cards. `bottomInset` is the height that something else covers. */
export function CardList({ bottomInset, ...props }) {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = (bottomInset ?? insets.bottom) + spacing.lg;
  return (
    <FlashList
      keyExtractor={getItemId}
      ItemSeparatorComponent={Separator}
      maintainVisibleContentPosition={KEEP_POSITION_DISABLED}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      {...props}
    />
  );
}
