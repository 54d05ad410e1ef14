import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';

const getItemId = (item) => item.id;
const KEEP_POSITION_DISABLED = { disabled: true };

const ItemCountContext = createContext(null);

/** FlashList throws on a layout event that arrives after the list has shrunk past `index`. */
function Cell({ index, onLayout, ...props }) {
  const itemCountRef = useContext(ItemCountContext);
  return <View {...props} onLayout={(event) => index < itemCountRef.current && onLayout(event)} />;
}

function Separator() {
  const { spacing } = useTheme();
  return <View style={{ height: spacing.sm }} />;
}

/** A FlashList of cards. `bottomInset` is the height that something else covers. */
export function CardList({ bottomInset, ...props }) {
  const { spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = (bottomInset ?? insets.bottom) + spacing.lg;
  const itemCountRef = useRef(0);
  itemCountRef.current = props.data.length;
  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList
        CellRendererComponent={Cell}
        keyExtractor={getItemId}
        ItemSeparatorComponent={Separator}
        maintainVisibleContentPosition={KEEP_POSITION_DISABLED}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        {...props}
      />
    </ItemCountContext>
  );
}
