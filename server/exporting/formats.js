import escapeHtml from 'escape-html';
import { hasTemplateSyntax, NO_TEMPLATE } from '../importing/fields/destination.js';
import { escapeKeyword } from '../importing/fields/keyword.js';
import { joinTagList } from '../importing/fields/tagList.js';
import { formatCsvHeader, formatCsvRows, LINK_COLUMNS } from './csvText.js';

/** Encodes a link for the formats shared with other tools, so that it imports back unchanged. */
function flattenLink(link) {
  return {
    ...link,
    keyword: escapeKeyword(link.keyword),
    urlTemplate: link.urlTemplate ?? (hasTemplateSyntax(link.url) ? NO_TEMPLATE : ''),
    tags: joinTagList(link.tags),
  };
}

const csvFormat = {
  formatHeader: () => formatCsvHeader(Object.values(LINK_COLUMNS)),
  formatLinks: (links) => formatCsvRows(links.map(flattenLink), Object.keys(LINK_COLUMNS)),
  separator: '',
  footer: '',
};

const jsonFormat = {
  formatHeader: ({ classifications, tags }) =>
    `{"classifications":${JSON.stringify(classifications)},\n"tags":${JSON.stringify(tags)},\n"links":[\n`,
  formatLinks: (links) => links.map((link) => JSON.stringify(link)).join(',\n'),
  separator: ',\n',
  footer: '\n]}\n',
};

// Browsers read a bookmarks file line by line, so a line break in a value is a character reference.
function escapeBookmarkText(text) {
  return escapeHtml(text).replace(/[\r\n]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatBookmark({ keyword, url, urlTemplate, title, description, tags, createdAt }) {
  const attributes = Object.entries({
    HREF: url,
    ADD_DATE: String(Math.floor(createdAt.getTime() / 1000)),
    SHORTCUTURL: keyword,
    TAGS: tags,
    URL_TEMPLATE: urlTemplate,
  })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}="${escapeBookmarkText(value)}"`);
  const anchorLine = `    <DT><A ${attributes.join(' ')}>${escapeBookmarkText(title)}</A>\n`;
  return description ? `${anchorLine}    <DD>${escapeBookmarkText(description)}\n` : anchorLine;
}

const htmlFormat = {
  formatHeader: ({ workspace }) =>
    [
      '<!DOCTYPE NETSCAPE-Bookmark-file-1>',
      '<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">',
      '<TITLE>Bookmarks</TITLE>',
      `<H1>${escapeBookmarkText(workspace.name)}</H1>`,
      '<DL><p>\n',
    ].join('\n'),
  formatLinks: (links) => links.map(flattenLink).map(formatBookmark).join(''),
  separator: '',
  footer: '</DL><p>\n',
};

/** A file is its header, then each page of links with `separator` between pages, then `footer`. */
export const EXPORT_FORMATS = { csv: csvFormat, json: jsonFormat, html: htmlFormat };
