import { expect, it } from 'vitest';
import { getServerOriginPattern, hasHostAccess } from '../hostAccess.js';

const GO = '*://go/*';
const SERVER = 'https://go.example.test/*';
const ENGINE = 'https://duckduckgo.com/*';

it("leaves the port out of a server's pattern", () => {
  expect(getServerOriginPattern('https://go.example.test:8443')).toBe(SERVER);
});

it.each([
  [[GO, SERVER, ENGINE], true],
  [[GO, SERVER], false],
  [[GO, ENGINE], false],
  [[SERVER, ENGINE], false],
])('with %j granted, hasHostAccess is %s', async (grantedOrigins, expected) => {
  const contains = async ({ origins }) =>
    origins.every((origin) => grantedOrigins.includes(origin));

  expect(await hasHostAccess({ permissions: { contains } }, [SERVER])).toBe(expected);
});
