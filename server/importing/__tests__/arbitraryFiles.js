import fc from 'fast-check';
import Papa from 'papaparse';
import { readImportFixture } from '../../../test/helpers/importing.js';

const FRAGMENTS = [
  ...'",;\t|\n\r\'=+-@<>&/.\\ {}[]\0\ufeff\u2028İ😀',
  ...['\ud800', '%s', '{*}', '{2}', '{{', '}}', '{{.Path}}', '{{if .Path}}', '{{else}}', '{{end}}'],
  ...['go/', 'a', 'b', '0', '1,000', '1e9', '01/02/2024', '__proto__', '&#0;', '<DT><A ', '<DD>'],
];
const VALID_VALUES = {
  keyword: ['a', 'b', 'a/b', 'a-b', 'A.b', 'a/%s'],
  url: ['docs.example.test/', 'docs.example.test/%s', 'go/a', 'go/b/', 'go/a/%s'],
  urlTemplate: ['', 'none', 'docs.example.test/{1}'],
  title: ['', 'Title'],
  description: ['', 'Text'],
  tags: ['', 'a,b'],
  owner: ['', 'kim@example.test'],
  createdAt: ['', '2024-03-25', '1970-01-01T00:00:00-01:00', '9998-12-31 23:59'],
  useCount: ['', '7', '1000000000000000'],
  pinned: ['', 'yes'],
};
const FIXTURE_FORMATS = {
  'spreadsheet.csv': 'csv',
  'shlink.csv': 'csv',
  'golink.jsonl': 'json',
  'trotto.json': 'json',
  'golinks-io.json': 'json',
  'slash.json': 'json',
  'bookmarks.html': 'html',
};
const JSON_FIELDS = [
  ...['Short', 'Long', 'shortpath', 'destination_url', 'namespace', 'name', 'link', 'user'],
  ...['keyword', 'url', 'tags', 'created_at', 'visibility', 'classification', 'toString'],
];

const fragments = fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 6 });

function createValueArbitrary(validValues) {
  const suffix = fc.oneof({ arbitrary: fc.constant(''), weight: 6 }, fragments);
  return fc.tuple(fc.constantFrom(...validValues), suffix).map((parts) => parts.join(''));
}

const valueArbitraries = Object.entries(VALID_VALUES).map(([field, values]) => [
  field,
  createValueArbitrary(values),
]);
const nearlyValidRecords = fc.array(fc.record(Object.fromEntries(valueArbitraries)), {
  minLength: 1,
});

/** Well-formed files of `rowCount` rows, whose values are valid or nearly so. */
export const nearlyValidFiles = fc
  .tuple(nearlyValidRecords, fc.constantFrom('csv', 'json'))
  .map(([records, format]) => ({
    format,
    rowCount: records.length,
    content: format === 'csv' ? Papa.unparse(records) : JSON.stringify(records),
  }));

const mutatedFixtures = fc
  .tuple(fc.constantFrom(...Object.keys(FIXTURE_FORMATS)), fc.nat(), fc.nat(20), fragments)
  .map(([fileName, offset, deletedLength, insertedText]) => {
    const text = readImportFixture(fileName).toString();
    const index = offset % text.length;
    const content = text.slice(0, index) + insertedText + text.slice(index + deletedLength);
    return { format: FIXTURE_FORMATS[fileName], content };
  });

const jsonValues = fc.oneof(fc.jsonValue(), fragments, fc.constant({ toString: 1, name: {} }));
const jsonRecords = fc.array(fc.dictionary(fc.constantFrom(...JSON_FIELDS), jsonValues));
const mistypedJsonFiles = fc
  .record(
    { links: jsonRecords, tags: jsonRecords, classifications: jsonValues },
    { requiredKeys: ['links'] },
  )
  .map((document) => ({ format: 'json', content: JSON.stringify(document) }));

const randomFiles = fc.record({
  format: fc.constantFrom('csv', 'json', 'html'),
  content: fc.oneof(fc.uint8Array(), fc.json(), fragments),
});

/** `{ format, content }` of any quality. */
export const arbitraryFiles = fc.oneof(
  nearlyValidFiles,
  mutatedFixtures,
  mistypedJsonFiles,
  randomFiles,
);
