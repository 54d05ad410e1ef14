import { browser } from '../../utils/browser.js';
import { sendMessage } from '../../utils/sendMessage.js';

export async function openTab(url) {
  await browser.tabs.create({ url });
  window.close();
}

/** A search result has a `goPath`, which may continue past its keyword. */
export async function openLink({ keyword, goPath = keyword }) {
  await openTab(await sendMessage('getTargetUrl', { goPath }));
}
