import { Alert } from 'react-native';

export const dialogs = {
  /** Resolves to whether the user confirmed. */
  requestConfirmation: ({ title, message, confirmLabel, isDestructive = true }) =>
    new Promise((resolve) => {
      const style = isDestructive ? 'destructive' : 'default';
      const buttons = [
        { text: 'Cancel', style: 'cancel', onPress: () => resolve(false) },
        { text: confirmLabel, style, onPress: () => resolve(true) },
      ];
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
    }),
};
