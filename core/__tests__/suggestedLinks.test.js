import { describe, expect, it } from 'vitest';
import { listSuggestedLinks } from '../suggestedLinks.js';

const DAY_MS = 24 * 60 * 60 * 1000;

function buildVisit(linkId, { visitCount = 1, daysAgo = 0 } = {}) {
  const lastVisitedAt = new Date(Date.UTC(2027, 0, 1) - daysAgo * DAY_MS).toISOString();
  return { linkId, visitCount, lastVisitedAt };
}

function listSuggestedIds(recentVisits, linkIds = recentVisits.map((visit) => visit.linkId)) {
  const linksById = new Map(linkIds.map((id) => [id, { id }]));
  return listSuggestedLinks({ recentVisits, linksById }).map((link) => link.id);
}

describe('listSuggestedLinks', () => {
  it('returns the three most recent of equally frequent links', () => {
    const visits = ['a', 'b', 'c', 'd'].map((id, daysAgo) => buildVisit(id, { daysAgo }));

    expect(listSuggestedIds(visits)).toEqual(['a', 'b', 'c']);
  });

  it('ranks a frequent link above a newer single visit', () => {
    const visits = [buildVisit('once'), buildVisit('daily', { visitCount: 20, daysAgo: 1 })];

    expect(listSuggestedIds(visits)).toEqual(['daily', 'once']);
  });

  it('ranks a frequent link that was abandoned below a new one', () => {
    const visits = [buildVisit('new'), buildVisit('old', { visitCount: 200, daysAgo: 40 })];

    expect(listSuggestedIds(visits)).toEqual(['new', 'old']);
  });

  it('skips a deleted link', () => {
    expect(listSuggestedIds([buildVisit('deleted'), buildVisit('a')], ['a'])).toEqual(['a']);
  });
});
