import { singleSignOn as phoneSingleSignOn } from '../../mobile/services/singleSignOn';

const POLL_INTERVAL_MS = 200;

function readReturnUrl(popup) {
  try {
    return popup.location.pathname === '/sso-return' ? popup.location.href : null;
  } catch (error) {
    // The popup is still on the provider's origin.
    if (error.name === 'SecurityError') return null;
    throw error;
  }
}

/** A browser cannot receive the app's scheme, so the dev gateway sends the popup back here. */
export const singleSignOn = {
  getRedirectUri: () => 'com.hopword.app://sso',
  createPkcePair: phoneSingleSignOn.createPkcePair,
  openAuthSession(url) {
    document.cookie = `previewPort=${location.port}; max-age=600`;
    const popup = window.open(url, 'sso', 'popup,width=420,height=640');
    return new Promise((resolve) => {
      const timer = setInterval(() => {
        const returnUrl = readReturnUrl(popup);
        if (!returnUrl && !popup.closed) return;
        clearInterval(timer);
        popup.close();
        resolve(returnUrl);
      }, POLL_INTERVAL_MS);
    });
  },
};
