import { useClient, useLibrary, useWorkspace } from '@hopword/client/react';
import { getShareUrl } from '@hopword/core';
import { useMemo } from 'react';
import { copyText } from '../services/clipboard.js';

function isPlainClick({ ctrlKey, metaKey, shiftKey, altKey }) {
  return !(ctrlKey || metaKey || shiftKey || altKey);
}

function createLinkOpener({ library, toasts, slug }) {
  function getAddress(goPath) {
    return getShareUrl({ serverUrl: window.location.origin, workspaceSlug: slug, goPath });
  }

  /** Resolves locally, so that it works offline. The server explains a path that does not resolve. */
  function openGoPath(goPath) {
    const { status, link, destination } = library.resolveKeyword(goPath);
    if (status === 'found') library.recordVisit(link.id, 'browser');
    window.open(destination ?? getAddress(goPath), '_blank', 'noreferrer');
  }

  /** Any gesture but a plain click follows `href`, and the server then records the visit. */
  function getAnchorProps(goPath) {
    function onClick(event) {
      if (!isPlainClick(event)) return;
      event.preventDefault();
      openGoPath(goPath);
    }
    return { href: getAddress(goPath), target: '_blank', rel: 'noreferrer', onClick };
  }

  return {
    getAddress,
    openGoPath,
    getAnchorProps,
    copyKeyword: ({ keyword }) => copyText(toasts, `go/${keyword}`, `Copied go/${keyword}`),
    copyAddress: ({ keyword }) =>
      copyText(toasts, getAddress(keyword), `Copied the address of go/${keyword}`),
  };
}

/** Opens and copies go links. A `goPath` is what follows `go/`, such as `jira/OPS-12`. */
export function useLinkOpener() {
  const library = useLibrary();
  const { toasts } = useClient();
  const { slug } = useWorkspace();
  return useMemo(() => createLinkOpener({ library, toasts, slug }), [library, toasts, slug]);
}
