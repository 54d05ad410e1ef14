import { AppState } from 'react-native';

export const lifecycle = {
  subscribe({ onForeground, onBackground }) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground?.();
      if (state === 'background') onBackground?.();
    });
    return () => subscription.remove();
  },
};
