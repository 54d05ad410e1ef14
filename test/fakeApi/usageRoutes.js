import { MAX_RECENT_VISITS, parseInput, visitSchema } from '@hopword/core';
import { getLinkAccess } from './linkRoutes.js';
import { listWorkspaceRows } from './tagRoutes.js';

export function createUsageRoutes({ database, emitEvent }) {
  const { tables } = database;

  function setFavorite(request, isFavorite) {
    const { link, workspace, membership } = getLinkAccess(database, request);
    const favorite = { userId: request.user.id, linkId: link.id, workspaceId: workspace.id };
    database.deleteRows(
      'favorites',
      (row) => row.userId === favorite.userId && row.linkId === link.id,
    );
    if (isFavorite) tables.favorites.push(favorite);
    membership.favoriteRevision = database.advanceRevision(workspace);
    emitEvent(workspace.id, { type: 'favorite.changed' }, favorite.userId);
  }

  function listLiveLinks({ user, id }) {
    database.getAccess(user, id);
    return listWorkspaceRows(database, 'links', id).filter((link) => !link.deletedAt);
  }

  function summarizeVisits(user, link) {
    const visits = tables.visits.filter(
      (visit) => visit.userId === user.id && visit.linkId === link.id,
    );
    const times = visits.map((visit) => visit.visitedAt).sort();
    return { linkId: link.id, lastVisitedAt: times.at(-1), visitCount: visits.length };
  }

  return {
    'PUT /links/:id/favorite': (request) => setFavorite(request, true),
    'DELETE /links/:id/favorite': (request) => setFavorite(request, false),

    'POST /links/:id/visits': (request) => {
      const visit = parseInput(visitSchema, request.body);
      const { link } = getLinkAccess(database, request);
      if (tables.visits.some(({ id }) => id === visit.id)) return;
      tables.visits.push({ ...visit, linkId: link.id, userId: request.user.id });
      link.useCount += 1;
    },

    'GET /workspaces/:id/recent-visits': (request) => ({
      recentVisits: listLiveLinks(request)
        .map((link) => summarizeVisits(request.user, link))
        .filter(({ visitCount }) => visitCount > 0)
        .sort((first, second) => second.lastVisitedAt.localeCompare(first.lastVisitedAt))
        .slice(0, MAX_RECENT_VISITS),
    }),

    'GET /workspaces/:id/use-counts': (request) => {
      const usedLinks = listLiveLinks(request).filter((link) => link.useCount > 0);
      return {
        useCounts: Object.fromEntries(usedLinks.map((link) => [link.id, link.useCount])),
        cursor: 'all',
      };
    },
  };
}
