import { FONT_SIZES, getThemeColors, RADII, SPACING } from '@hopword/core';
import escapeHtml from 'escape-html';

const LIGHT = getThemeColors('light');
const DARK = getThemeColors('dark');
// Opaque equivalents of `secondaryText`, since several mail clients drop a colour with opacity.
const LIGHT_SECONDARY_TEXT = '#616161';
const DARK_SECONDARY_TEXT = '#999999';
const FONT_FAMILY = "Figtree, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

// Mail clients reliably apply only inline styles, so the style element holds just the dark scheme.
const STYLES = {
  page: `margin:0;background:${LIGHT.screenBackground};color:${LIGHT.primaryText};font-family:${FONT_FAMILY}`,
  column: `max-width:480px;margin:0 auto;padding:${SPACING.xxl}px ${SPACING.xl}px;overflow-wrap:anywhere`,
  brand: `margin:0 0 ${SPACING.xxl}px;font-size:${FONT_SIZES.heading}px;font-weight:700`,
  logo: `padding:6px 8px;margin-right:6px;border-radius:${RADII.sm}px;background:${LIGHT.accent};color:${LIGHT.onAccentText}`,
  heading: `margin:0 0 ${SPACING.lg}px;font-size:${FONT_SIZES.title}px;line-height:1.2`,
  paragraph: `margin:0 0 ${SPACING.lg}px;font-size:${FONT_SIZES.body}px;line-height:1.5`,
  card: `margin:${SPACING.lg}px 0;padding:${SPACING.lg}px;border-radius:${RADII.md}px;background:${LIGHT.cardBackground};text-align:center;font-weight:700`,
  code: `font-size:${FONT_SIZES.brand}px;letter-spacing:4px`,
  buttonRow: `margin:${SPACING.xl}px 0`,
  button: `display:inline-block;padding:${SPACING.lg}px ${SPACING.xl}px;border-radius:${RADII.md}px;background:${LIGHT.buttonBackground};color:${LIGHT.buttonText};font-size:${FONT_SIZES.body}px;font-weight:600;text-decoration:none`,
  link: `color:${LIGHT.accentText};font-weight:600`,
  footer: `margin:${SPACING.xxl}px 0 0;color:${LIGHT_SECONDARY_TEXT};font-size:${FONT_SIZES.caption}px;line-height:1.5`,
};

const DARK_SCHEME_CSS = `@media (prefers-color-scheme: dark) {
  .page { background: ${DARK.screenBackground} !important; color: ${DARK.primaryText} !important }
  .card { background: ${DARK.controlBackground} !important }
  .button { background: ${DARK.buttonBackground} !important; color: ${DARK.buttonText} !important }
  .link { color: ${DARK.accentText} !important }
  .footer { color: ${DARK_SECONDARY_TEXT} !important }
}`;

function renderAnchor(className, { text, url }) {
  return `<a class="${className}" style="${STYLES[className]}" href="${escapeHtml(url)}">${escapeHtml(text)}</a>`;
}

const BLOCK_RENDERERS = {
  paragraph: ({ text }) => `<p style="${STYLES.paragraph}">${escapeHtml(text)}</p>`,
  card: ({ text }) => `<p class="card" style="${STYLES.card}">${escapeHtml(text)}</p>`,
  code: ({ text }) =>
    `<p class="card" style="${STYLES.card};${STYLES.code}">${escapeHtml(text)}</p>`,
  button: (block) => `<p style="${STYLES.buttonRow}">${renderAnchor('button', block)}</p>`,
  link: (block) => `<p style="${STYLES.paragraph}">${renderAnchor('link', block)}</p>`,
};

function renderHtml({ subject, heading, blocks, footer }) {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no">
<title>${escapeHtml(subject)}</title>
<style>${DARK_SCHEME_CSS}</style>
</head>
<body class="page" style="${STYLES.page}">
<div style="${STYLES.column}">
<p style="${STYLES.brand}"><span style="${STYLES.logo}" aria-hidden="true">h.</span> Hopword</p>
<h1 style="${STYLES.heading}">${escapeHtml(heading)}</h1>
${blocks.map((block) => BLOCK_RENDERERS[block.type](block)).join('\n')}
<p class="footer" style="${STYLES.footer}">${escapeHtml(footer)}</p>
</div>
</body>
</html>`;
}

function renderText({ heading, blocks, footer }) {
  const paragraphs = blocks.map(({ text, url }) => (url ? `${text}:\n${url}` : text));
  return [heading, ...paragraphs, footer].join('\n\n');
}

/** Returns `{ subject, html, text }`. All input is plain text; a block is `{ type, text, url }`. */
export function renderEmail(content) {
  return { subject: content.subject, html: renderHtml(content), text: renderText(content) };
}
