import { useEffect } from 'react';
import { useServices } from '../context/ServicesContext';

/** Replaces the action of Android's back button with `onPress` while the caller is mounted. */
export function useBackButton(onPress) {
  const { backButton } = useServices();
  useEffect(() => backButton.subscribe(onPress), [backButton, onPress]);
}
