import fc from 'fast-check';

const BOUNDARY_STRINGS = [
  '',
  ' ',
  '\0',
  '\ud800',
  'a\r\nb',
  "'; --",
  '%',
  '\\',
  '__proto__',
  'İ'.repeat(40),
  '🐇'.repeat(60),
  'a'.repeat(3_000),
  '-1',
  '1e309',
  '9'.repeat(20),
  '0000-01-01T00:00:00Z',
  '1970-01-01T00:00:00+23:59',
  '9998-12-31T23:59:59.999999-23:59',
  '00000000-0000-0000-0000-000000000000',
  'http://go/wiki',
  'https://{*}',
];

const PATH_SEGMENTS = ['%', '%00', '%E0%A4', '%ED%A0%80', '%2F', 'null', '1', 'a'.repeat(3_000)];

const HEADER_VALUES = {
  'Content-Type': [
    'application/json',
    'application/json; charset=utf-7',
    'application/json; charset=x',
    'text/plain',
    ';',
  ],
  'Content-Encoding': ['gzip', 'br', 'unknown'],
  'Accept-Encoding': ['*;q=0', ';;'],
  'X-Forwarded-For': ['', 'unknown', '::ffff:192.0.2.1', '192.0.2.1:443', 'fe80::1%eth0'],
  Cookie: ['hopword_session=%', '=;;'],
  Range: ['bytes=999999999-'],
};

const stringArbitrary = fc.oneof(
  fc.constantFrom(...BOUNDARY_STRINGS),
  fc.string({ unit: 'binary' }),
);

const headersArbitrary = fc.record(
  Object.fromEntries(
    Object.entries(HEADER_VALUES).map(([name, values]) => [name, fc.constantFrom(...values)]),
  ),
  { requiredKeys: [] },
);

/** `fields` with one of them replaced, so that the input passes the checks of all the others. */
function replaceOneField(fields, valueArbitrary) {
  const nameArbitrary = fc.constantFrom(...Object.keys(fields), 'unknownField');
  return fc.oneof(
    fc.tuple(nameArbitrary, valueArbitrary).map(([name, value]) => ({ ...fields, [name]: value })),
    fc
      .tuple(nameArbitrary, stringArbitrary)
      .map(([name, suffix]) => ({ ...fields, [name]: `${fields[name] ?? ''}${suffix}` })),
  );
}

function replaceOneSegment(path, idArbitrary) {
  const segments = path.split('/');
  const segmentArbitrary = fc.oneof(fc.constantFrom(...PATH_SEGMENTS), idArbitrary);
  return fc
    .tuple(fc.integer({ min: 1, max: segments.length - 1 }), segmentArbitrary)
    .map(([index, segment]) => segments.with(index, segment).join('/'));
}

/** Variations of a valid `request`. `knownIds` exist, but mostly as another type of resource. */
export function createRequestArbitrary(request, knownIds) {
  const idArbitrary = fc.oneof(fc.uuid(), fc.mixedCase(fc.constantFrom(...knownIds)));
  const textArbitrary = fc.oneof(
    stringArbitrary,
    idArbitrary,
    fc.array(fc.oneof(stringArbitrary, idArbitrary), { maxLength: 3 }),
  );
  const variations = [
    { weight: 1, arbitrary: fc.record({ path: replaceOneSegment(request.path, idArbitrary) }) },
    { weight: 1, arbitrary: fc.record({ query: replaceOneField(request.query, textArbitrary) }) },
    { weight: 1, arbitrary: fc.record({ headers: headersArbitrary }) },
  ];
  if (request.method !== 'GET') {
    const body = fc.oneof(fc.constant(undefined), fc.jsonValue(), fc.uint8Array());
    variations.push({
      weight: 1,
      arbitrary: fc.record({ body, headers: headersArbitrary }, { requiredKeys: ['body'] }),
    });
  }
  if (request.body && !Buffer.isBuffer(request.body)) {
    const body = replaceOneField(
      request.body,
      fc.oneof(textArbitrary, fc.jsonValue(), fc.constantFrom(null, undefined)),
    );
    variations.push({ weight: 6, arbitrary: fc.record({ body }) });
  }
  return fc.oneof(...variations).map((variation) => ({ ...request, ...variation }));
}
