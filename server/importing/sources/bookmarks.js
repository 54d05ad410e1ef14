import { suggestKeyword } from '@hopword/core';
import { Parser } from 'htmlparser2';
import { assertWithinLinkLimit } from '../../services/linkLimit.js';
import { createParseError } from '../errors.js';
import { convertUnixTime } from '../fields/dates.js';
import { escapeKeyword } from '../fields/keyword.js';
import { splitTagList } from '../fields/tagList.js';
import { createMalformedRow, createSourceRow } from './sourceRow.js';

const BOOKMARKS_DOCTYPE = /<!DOCTYPE NETSCAPE-Bookmark-file/i;
const STRUCTURAL_TAGS = ['dl', 'dt', 'h3', 'hr'];
// The parser's work for each tag grows with the number of open elements.
const MAX_NESTING_DEPTH = 500;

/** Returns `{ attributes, title, description }` for each `<A>` of a definition list. */
function parseBookmarks(text) {
  const bookmarks = [];
  let bookmark = null;
  let textField = null;
  let hasListStarted = false;
  let depth = 0;

  function appendText(content) {
    if (bookmark && textField) bookmark[textField] += content;
  }

  function handleOpenTag(name, attributes) {
    depth += 1;
    if (depth > MAX_NESTING_DEPTH) {
      throw createParseError('The file has too many unclosed HTML tags. Export it again.');
    }
    if (STRUCTURAL_TAGS.includes(name)) {
      hasListStarted ||= name === 'dl' || name === 'dt';
      bookmark = null;
    } else if (name === 'dd') {
      textField = 'description';
    } else if (name === 'br') {
      appendText('\n');
    } else if (name === 'a' && hasListStarted && !(bookmark && textField === 'description')) {
      bookmark = { attributes, title: '', description: '' };
      textField = 'title';
      bookmarks.push(bookmark);
      assertWithinLinkLimit(bookmarks.length);
    }
  }

  function handleCloseTag(name) {
    depth -= 1;
    if (name === 'dd' || (name === 'a' && textField === 'title')) textField = null;
    if (name === 'dl') bookmark = null;
  }

  new Parser({ onopentag: handleOpenTag, onclosetag: handleCloseTag, ontext: appendText }).end(
    text,
  );
  return bookmarks;
}

function mapBookmark({ attributes, title, description }, index) {
  const shortcut = attributes.shortcuturl?.trim();
  if (attributes.post_data) {
    return createMalformedRow(index + 1, {
      keyword: shortcut,
      originalText: attributes.href?.trim(),
      syntaxError: 'This bookmark submits a form, which a go link cannot do',
    });
  }
  const row = createSourceRow(index + 1, {
    keyword: shortcut || escapeKeyword(suggestKeyword(title)),
    url: attributes.href,
    urlTemplate: attributes.url_template,
    title,
    description,
    tags: splitTagList(attributes.tags ?? '', ','),
    createdAt: convertUnixTime(attributes.add_date),
    private: attributes.private,
  });
  return { ...row, isKeywordDerived: !shortcut };
}

/** Reads the Netscape bookmarks format that browsers export. */
export function readBookmarks(text) {
  const bookmarks = parseBookmarks(text);
  if (bookmarks.length === 0 && !BOOKMARKS_DOCTYPE.test(text)) {
    throw createParseError(
      'The file has no bookmarks. In your browser’s bookmark manager, export them as HTML.',
    );
  }
  return { rows: bookmarks.map(mapBookmark) };
}
