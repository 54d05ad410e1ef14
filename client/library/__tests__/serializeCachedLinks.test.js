import { describe, expect, it } from 'vitest';
import { serializeCachedLinks } from '../serializeCachedLinks.js';

function buildState(linkCount) {
  const links = Array.from({ length: linkCount }, (_value, index) => ({
    id: `id-${index}`,
    keyword: `link-${index}`,
    url: 'https://docs.example.test',
    urlTemplate: null,
    title: 'A "quoted" title]}',
    description: 'Not for the extensions',
  }));
  return { links, favoriteIds: new Set(), recentVisits: [] };
}

describe('serializeCachedLinks', () => {
  it("writes the header and each link's CachedLink fields", async () => {
    const lastVisitedAt = '2027-01-01T00:00:00.000Z';
    const state = {
      ...buildState(1),
      favoriteIds: new Set(['id-0']),
      recentVisits: [{ linkId: 'id-0', lastVisitedAt }],
    };

    const text = await serializeCachedLinks({ header: { cursor: 'c1' }, state });

    const { description, ...link } = state.links[0];
    const expectedLink = { ...link, favorite: true, lastVisitedAt };
    expect(JSON.parse(text)).toEqual({ cursor: 'c1', links: [expectedLink] });
  });

  it.each([0, 500, 501, 1_234])('keeps all of %i links, in order', async (linkCount) => {
    const state = buildState(linkCount);

    const { links } = JSON.parse(await serializeCachedLinks({ header: {}, state }));

    expect(links.map(({ id }) => id)).toEqual(state.links.map(({ id }) => id));
  });

  it('lets a timer run, and stops when that timer cancels it', async () => {
    let isCancelled = false;
    setTimeout(() => (isCancelled = true), 0);
    const options = { header: {}, state: buildState(2_000), isCancelled: () => isCancelled };

    expect(await serializeCachedLinks(options)).toBeNull();
  });
});
