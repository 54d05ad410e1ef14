import { eq } from 'drizzle-orm';
import { linkVisits } from '../../../server/db/schema/index.js';
import {
  GO_SEARCH_URLS,
  OTHER_SEARCH_URLS,
} from '../../../extension/utils/__tests__/searchUrls.js';
import { enterUrl, expect, test } from './fixtures.js';

const WIKI_URL = 'https://docs.example.test/wiki';

test('acceptance check 9: go/wiki lands on its URL, and go/nope opens Create', async ({
  page,
  connect,
  createLink,
}) => {
  await createLink({ keyword: 'wiki' });
  await connect();

  await enterUrl(page, 'http://go/wiki');
  await expect(page).toHaveURL(WIKI_URL);

  await enterUrl(page, 'http://go/nope');
  await expect(page.getByLabel('Keyword')).toHaveValue('nope');
});

test('passes on the path, query and fragment unchanged', async ({ page, connect, createLink }) => {
  await createLink({ keyword: 'wiki' });
  await connect();

  await enterUrl(page, "https://go/WIKI/Ada's%2Fpage?Page%20Size=1&a=b+c#top");

  await expect(page).toHaveURL(`${WIKI_URL}/Ada's%2Fpage?Page%20Size=1&a=b+c#top`);
});

test('records one visit, with source browser', async ({ page, server, connect, createLink }) => {
  const link = await createLink({ keyword: 'wiki' });
  await connect();

  await enterUrl(page, 'http://go/wiki');

  const listVisits = () =>
    server.db.select().from(linkVisits).where(eq(linkVisits.linkId, link.id));
  await expect.poll(listVisits).toMatchObject([{ source: 'browser' }]);
});

test('opens the link when the browser searches for go/wiki', async ({
  page,
  connect,
  createLink,
}) => {
  await createLink({ keyword: 'wiki' });
  await connect();

  for (const searchUrl of GO_SEARCH_URLS) {
    await page.goto('about:blank');
    await enterUrl(page, searchUrl);
    await expect(page, searchUrl).toHaveURL(WIKI_URL);
  }
});

test('does not redirect any other search', async ({ page, connect }) => {
  await connect();
  await page.route(/^https:/, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<title>Results</title>' }),
  );

  for (const searchUrl of OTHER_SEARCH_URLS) {
    await page.goto(searchUrl);
    expect(page.url()).toBe(searchUrl);
  }
});

for (const url of ['http://go/wiki', 'https://www.google.com/search?q=go%2Fwiki']) {
  test(`returns to the previous page on Back from a click on ${url}`, async ({
    page,
    connect,
    createLink,
  }) => {
    await createLink({ keyword: 'wiki' });
    await connect();
    await page.goto('https://chat.example.test/');
    await page.setContent(`<a href="${url}">go/wiki</a>`);
    await page.getByRole('link').click();
    await expect(page).toHaveURL(WIKI_URL);

    await page.goBack();

    expect(page.url()).toBe('https://chat.example.test/');
  });
}

test('explains a link that leads to a search for itself', async ({ page, connect, createLink }) => {
  await createLink({ keyword: 'wiki', url: GO_SEARCH_URLS[0] });
  await connect();

  await enterUrl(page, 'http://go/wiki');

  await expect(page.getByRole('heading')).toHaveText('go/wiki leads nowhere');
});

test('refuses the redirect page inside a frame', async ({
  page,
  extension,
  connect,
  createLink,
}) => {
  await createLink({ keyword: 'wiki' });
  await connect();
  await page.goto('https://chat.example.test/');

  await page.setContent(
    `<iframe src="${extension.getUrl('redirect.html')}#http://go/wiki"></iframe>`,
  );

  await expect(page.frameLocator('iframe').getByText("You don't have permission")).toBeVisible();
});

test('does not redirect an intercepted URL inside a frame', async ({
  page,
  extension,
  connect,
  createLink,
}) => {
  await createLink({ keyword: 'wiki' });
  await connect();
  await page.goto('https://chat.example.test/');
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  const frameUrl = extension.getUrl('intercept/http://go/wiki');

  await page.setContent(`<iframe src="${frameUrl}"></iframe>`);

  expect(requestedUrls).toEqual([frameUrl]);
});
