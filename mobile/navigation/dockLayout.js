import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const DOCK_HEIGHT = 69;
const DOCK_BOTTOM_GAP = 8;

/** The distance from the bottom of the screen to the top of the dock. */
export function useDockInset() {
  return useSafeAreaInsets().bottom + DOCK_BOTTOM_GAP + DOCK_HEIGHT;
}
