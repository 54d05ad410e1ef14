import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SheetPresenceContext = createContext(null);

/** Hides `children` from screen readers while a sheet is open. */
export function SheetPresenceProvider({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetPresenceContext value={setSheetCount}>
      <View collapsable={false} aria-hidden={sheetCount > 0} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </SheetPresenceContext>
  );
}

/** Counts the caller as an open sheet while it is mounted. */
export function useSheetPresence() {
  const setSheetCount = useContext(SheetPresenceContext);
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}
