import { stripGoPrefix } from '@hopword/core';
import { getRedirectPageUrl } from '../utils/goRequests.js';
import { searchLinks } from './searchLinks.js';

const MAX_SUGGESTIONS = 6;
// As in "go to market". A space after a slash is part of a template's value.
const SPACE_IN_FIRST_SEGMENT = /^[^/]*\s/;

/** Suggests links after `go` and a space. `escapeDescription` makes text safe for a suggestion. */
export function listenToOmnibox({ browser, account, escapeDescription = (text) => text }) {
  async function listSuggestions(text) {
    const session = await account.getSession();
    if (!session) return [];
    const { links } = await searchLinks(session, text, MAX_SUGGESTIONS);
    // Browsers hide a suggestion whose content equals the typed text, hence the prefix.
    return links.map(({ goPath, title }) => ({
      content: `go/${goPath}`,
      description: escapeDescription(`go/${goPath} – ${title}`),
    }));
  }

  function openInput(text, disposition) {
    const goPath = stripGoPrefix(text);
    const isCurrentTab = disposition === 'currentTab';
    if (SPACE_IN_FIRST_SEGMENT.test(goPath)) {
      const searchDisposition = isCurrentTab ? 'CURRENT_TAB' : 'NEW_TAB';
      return browser.search.query({ text: `go ${text}`, disposition: searchDisposition });
    }
    const url = getRedirectPageUrl(browser, `http://go/${goPath}`);
    if (isCurrentTab) return browser.tabs.update({ url });
    return browser.tabs.create({ url, active: disposition === 'newForegroundTab' });
  }

  browser.omnibox.setDefaultSuggestion({ description: 'Open a go link' });
  browser.omnibox.onInputChanged.addListener((text, suggest) => {
    listSuggestions(text).then(suggest);
  });
  browser.omnibox.onInputEntered.addListener(openInput);
}
