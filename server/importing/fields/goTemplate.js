import { collapseWhitespace } from '@hopword/core';
import { RowError } from '../errors.js';
import { quoteValue } from '../formatValues.js';

const ACTION = /(\{\{[^{}]*\}\})/;
// `{{- ` and ` -}}` remove the whitespace beside the action.
const TRIM_MARKERS = /(?:(?<!\s)\s+)?(\{\{)-\s|\s-(\}\})\s*/g;
// Hopword escapes a placeholder's value by its position in the URL, so these add nothing.
const ESCAPE_FUNCTION = '(?:QueryEscape|PathEscape|urlquery)';
const ESCAPE_CALL = new RegExp(`^${ESCAPE_FUNCTION} | ?\\| ?${ESCAPE_FUNCTION}$`);
const BLOCK_START = /^(if|with) \.Path$/;

function createUnsupportedError(text) {
  const message = `Hopword has no equivalent of ${quoteValue(text)} in a URL`;
  return new RowError('unsupported_template', message);
}

function isPathValue(command, blocks) {
  const operand = command.replace(ESCAPE_CALL, '');
  const isDotPath = blocks.some(({ type, hasPath }) => type === 'with' && hasPath);
  return operand === '.Path' || operand === '$.Path' || (operand === '.' && isDotPath);
}

/**
 * Evaluates one of golink's Go templates twice: without a path for `url`, and with `{*}` as the
 * path for `urlTemplate`. `url` is null when the template has no condition on the path.
 */
export function convertGoTemplate(text) {
  const blocks = [];
  let hasCondition = false;
  let url = '';
  let urlTemplate = '';

  function appendOutput(textWithoutPath, textWithPath) {
    if (blocks.every(({ hasPath }) => !hasPath)) url += textWithoutPath;
    if (blocks.every(({ hasPath }) => hasPath)) urlTemplate += textWithPath;
  }

  function evaluateAction(action) {
    const command = collapseWhitespace(action.slice(2, -2));
    const blockType = BLOCK_START.exec(command)?.[1];
    hasCondition ||= Boolean(blockType);
    if (blockType) blocks.push({ type: blockType, hasPath: true });
    else if (command === 'else' && blocks.at(-1)?.hasPath) blocks.at(-1).hasPath = false;
    else if (command === 'end' && blocks.length > 0) blocks.pop();
    else if (isPathValue(command, blocks)) appendOutput('', '{*}');
    else throw createUnsupportedError(action);
  }

  for (const token of text.replace(TRIM_MARKERS, '$1$2').split(ACTION)) {
    if (ACTION.test(token)) evaluateAction(token);
    else if (token.includes('{{')) throw createUnsupportedError(token.slice(token.indexOf('{{')));
    else appendOutput(token, token);
  }
  if (blocks.length > 0 || !urlTemplate.includes('{*}')) {
    throw createUnsupportedError(text.slice(text.indexOf('{{')));
  }
  return { url: (hasCondition && url) || null, urlTemplate };
}
