import * as SecureStore from 'expo-secure-store';

const TOKENS_KEY = 'sessionTokens';
// A refresh can finish after the user has locked the phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStorage = {
  async loadTokens() {
    try {
      return JSON.parse(await SecureStore.getItemAsync(TOKENS_KEY, OPTIONS));
    } catch (error) {
      // Android can lose the key that decrypts the value. Signing in again replaces it.
      console.warn('The stored session tokens could not be read', error);
      return null;
    }
  },
  saveTokens: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), OPTIONS),
  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, OPTIONS),
};
