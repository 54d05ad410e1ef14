// These pages load nothing else, so they work whether or not the dashboard is built.
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { getCssVariables, MAX_ALIAS_DEPTH, PRESSED_OPACITY } from '@hopword/core';
import escapeHtml from 'escape-html';

const LOGO_PATH = createRequire(import.meta.url).resolve('@hopword/core/logo.svg');
const LOGO_URL = `data:image/svg+xml;base64,${readFileSync(LOGO_PATH, 'base64')}`;

function renderVariables(colorScheme) {
  const declarations = Object.entries(getCssVariables(colorScheme)).map(
    ([name, value]) => `${name}: ${value};`,
  );
  return `:root { color-scheme: ${colorScheme}; ${declarations.join(' ')} }`;
}

const STYLESHEET = `
  ${renderVariables('light')}
  @media (prefers-color-scheme: dark) { ${renderVariables('dark')} }
  * { box-sizing: border-box; margin: 0; }
  body {
    display: grid; place-items: center; min-height: 100vh; padding: var(--spacing-lg);
    background: var(--screen-background); color: var(--primary-text);
    font: var(--font-size-body) / 1.5 Figtree, system-ui, sans-serif;
  }
  main {
    display: grid; gap: var(--spacing-md); max-width: 460px; padding: var(--spacing-xxl);
    border: 1px solid var(--card-border); border-radius: var(--radius-lg);
    background: var(--card-background); overflow-wrap: anywhere;
  }
  header { display: flex; align-items: center; gap: var(--spacing-sm); font-weight: 700; }
  h1 { font-size: var(--font-size-title); line-height: 1.2; }
  p { color: var(--secondary-text); }
  a {
    margin-top: var(--spacing-md); padding: var(--spacing-lg); border-radius: var(--radius-md);
    background: var(--button-background); color: var(--button-text);
    font-weight: 600; text-align: center; text-decoration: none;
  }
  a:active { opacity: ${PRESSED_OPACITY}; }
  a:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
`;
const STYLESHEET_HASH = createHash('sha256').update(STYLESHEET).digest('base64');

const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': `default-src 'none'; img-src data:; style-src 'sha256-${STYLESHEET_HASH}'; frame-ancestors 'none'`,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

function sendErrorPage(response, { status, title, message, actionLabel, actionUrl }) {
  const html = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)} · Hopword</title>
    <link rel="icon" href="${LOGO_URL}">
    <style>${STYLESHEET}</style>
  </head>
  <body>
    <main>
      <header><img src="${LOGO_URL}" alt="" width="28" height="28">Hopword</header>
      <h1>${escapeHtml(title)}</h1>
      <p>${escapeHtml(message)}</p>
      <a href="${escapeHtml(actionUrl)}">${escapeHtml(actionLabel)}</a>
    </main>
  </body>
</html>
`;
  response.status(status).set(PAGE_HEADERS).send(html);
}

/** The same page whether the workspace does not exist or the caller is not its member. */
export function sendWorkspaceNotFoundPage(response) {
  sendErrorPage(response, {
    status: 404,
    title: 'This link isn’t in your workspaces',
    message:
      'Ask the person who shared it to invite you, or check the address. If you were already invited, accept the invitation and open the link again.',
    actionLabel: 'See your workspaces',
    actionUrl: '/app/workspaces',
  });
}

export function sendUnknownPathPage(response, goUrl) {
  sendErrorPage(response, {
    status: 404,
    title: 'There’s no page here',
    message: 'The address of a go link starts with /go/.',
    actionLabel: 'Try it as a go link',
    actionUrl: goUrl,
  });
}

export function sendAliasLoopPage(response, { workspace, link }) {
  sendErrorPage(response, {
    status: 409,
    title: `go/${link.keyword} never reaches a page`,
    message: `It leads back to itself, or through more than ${MAX_ALIAS_DEPTH} other go links. Its creator or an admin can point it to a web address.`,
    actionLabel: 'Find it in the library',
    actionUrl: `/app/?${new URLSearchParams({ workspace: workspace.slug, q: link.keyword })}`,
  });
}
