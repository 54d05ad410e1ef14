import fs from 'node:fs';
import path from 'node:path';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { createLinkSchema, getThemeColors } from '@hopword/core';
import { describe, expect, it } from 'vitest';
import { buildShareContent } from '../../mobile/sharedContainer/buildShareContent.js';
import { buildWidgetContent } from '../../mobile/sharedContainer/buildWidgetContent.js';
import { MOBILE_DIRECTORY } from './expoCli.js';

registerDynamicLanguage({ swift });

const TARGETS_DIRECTORY = path.join(MOBILE_DIRECTORY, 'targets');
const swiftPaths = fs
  .readdirSync(TARGETS_DIRECTORY, { recursive: true })
  .filter((filePath) => filePath.endsWith('.swift'));
const readSource = (filePath) => fs.readFileSync(path.join(TARGETS_DIRECTORY, filePath), 'utf8');

/** The parser recovers with an ERROR node, or with an empty leaf in place of a missing token. */
function listSyntaxErrors(node) {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  if (isError) return [`line ${node.range().start.line + 1}: ${node.text() || node.kind()}`];
  return node.children().flatMap(listSyntaxErrors);
}

function listFieldNames(structName) {
  const pattern = new RegExp(`^struct ${structName}\\b.*\\{([^}]*)\\}`, 'm');
  const [, body] = pattern.exec(swiftPaths.map(readSource).join('\n'));
  return Array.from(body.matchAll(/^ {2}let (\w+):/gm), ([, name]) => name).sort();
}

describe('Swift syntax', () => {
  it.each(swiftPaths)('%s parses', (filePath) => {
    expect(listSyntaxErrors(parse('swift', readSource(filePath)).root())).toEqual([]);
  });

  it.each(['struct Page { let url: String', 'let page = load(from: items', 'let = 1'])(
    'reports an error in %j',
    (source) => {
      expect(listSyntaxErrors(parse('swift', source).root())).not.toEqual([]);
    },
  );
});

describe('what Swift and JavaScript exchange', () => {
  const libraryState = {
    tags: [],
    linksById: new Map([['id', { id: 'id', keyword: 'wiki', title: 'Wiki' }]]),
    recentVisits: [{ linkId: 'id', visitCount: 1, lastVisitedAt: '2027-01-01T00:00:00Z' }],
  };
  const state = { libraryState, workspace: {}, settings: { widgetSuggestions: true } };
  const widgetContent = buildWidgetContent(state);

  it.each([
    ['WidgetContent', widgetContent],
    ['WidgetAction', widgetContent.search],
    ['WidgetSuggestion', widgetContent.suggestions[0]],
    ['ExtensionTheme', widgetContent.theme],
    ['ShareContent', buildShareContent(state)],
  ])('%s has the fields that the app writes', (structName, value) => {
    expect(listFieldNames(structName)).toEqual(Object.keys(value).sort());
  });

  it('CreateLinkRequest has only fields that the API takes', () => {
    const apiFields = Object.keys(createLinkSchema.in.shape);

    expect(apiFields).toEqual(expect.arrayContaining(listFieldNames('CreateLinkRequest')));
  });

  it('Palette reads only tokens that the theme has', () => {
    const tokens = readSource('_shared/Palette.swift').match(/(?<=getColor\(")\w+/g);

    expect(Object.keys(getThemeColors('light'))).toEqual(expect.arrayContaining(tokens));
  });
});
