import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';

// ExtensionCredentials.swift finds the item by this key and service.
const CREDENTIALS_KEY = 'credentials';
const getOptions = () => ({
  keychainService: 'extensions',
  accessGroup: Constants.expoConfig.extra.keychainGroup,
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
});

export const extensionKeychain = {
  async loadCredentials() {
    return JSON.parse(await SecureStore.getItemAsync(CREDENTIALS_KEY, getOptions()));
  },
  saveCredentials: (credentials) =>
    SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), getOptions()),
  clearCredentials: () => SecureStore.deleteItemAsync(CREDENTIALS_KEY, getOptions()),
};
