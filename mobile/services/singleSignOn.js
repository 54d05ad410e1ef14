import Constants from 'expo-constants';
import * as Crypto from 'expo-crypto';
import * as WebBrowser from 'expo-web-browser';

// Any app can claim app://, so sign-in returns through the reverse-domain scheme.
const getRedirectUri = () => `${Constants.expoConfig.extra.bundleId}://sso`;

export const singleSignOn = {
  getRedirectUri,

  async createPkcePair() {
    const codeVerifier = Crypto.randomUUID() + Crypto.randomUUID();
    const digest = await Crypto.digestStringAsync(
      Crypto.CryptoDigestAlgorithm.SHA256,
      codeVerifier,
      {
        encoding: Crypto.CryptoEncoding.BASE64,
      },
    );
    const codeChallenge = digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
    return { codeVerifier, codeChallenge };
  },

  /** Resolves to the URL that the browser returned with, or to null when the user closed it. */
  async openAuthSession(url) {
    const result = await WebBrowser.openAuthSessionAsync(url, getRedirectUri());
    return result.type === 'success' ? result.url : null;
  },
};
