import { RowError } from '../errors.js';
import { quoteValue } from '../formatValues.js';

const TRUE_TEXT = /^(?:true|yes|y|x|1)$/i;
const FALSE_TEXT = /^(?:false|no|n|0)$/i;

export function parseFlag(text, field) {
  if (TRUE_TEXT.test(text)) return true;
  if (FALSE_TEXT.test(text)) return false;
  throw new RowError('invalid_flag', `Write yes or no for ${field}, not ${quoteValue(text)}`);
}
