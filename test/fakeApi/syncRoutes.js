import { listWorkspaceRows } from './tagRoutes.js';

// `revision` is the workspace's at the last read; `linkKey` is the position among the links.
const START_POSITION = { revision: -1, linkKey: '' };

const getLinkKey = ({ revision, id }) => `${String(revision).padStart(9, '0')}/${id}`;

export function createSyncRoutes({ database, settings }) {
  function pullChanges({ user, id, query }) {
    const access = database.getAccess(user, id);
    const { revisionTokens, tagRevision } = access.workspace;
    const requested = query.since && JSON.parse(query.since);
    const isReset = Boolean(requested) && revisionTokens[requested.revision] !== requested.token;
    const position = requested && !isReset ? requested : START_POSITION;
    const listRows = (tableName) => listWorkspaceRows(database, tableName, id);

    const changedLinks = listRows('links')
      .filter((link) => getLinkKey(link) > position.linkKey)
      .sort((first, second) => (getLinkKey(first) < getLinkKey(second) ? -1 : 1));
    const links = changedLinks.slice(0, settings.pageSize);
    const hasMore = links.length < changedLinks.length;
    const revision = revisionTokens.length - 1;
    const linkKey = getLinkKey(hasMore ? links.at(-1) : { revision: revision + 1, id: '' });

    return {
      links: links.map(database.serializeLink),
      cursor: JSON.stringify({ revision, token: revisionTokens[revision], linkKey }),
      hasMore,
      revision,
      workspace: database.serializeWorkspace(access),
      ...(isReset && { reset: true }),
      ...(tagRevision > position.revision && {
        tags: listRows('tags'),
        classifications: listRows('classifications'),
      }),
      ...(access.membership.favoriteRevision > position.revision && {
        favoriteLinkIds: listRows('favorites')
          .filter((row) => row.userId === user.id)
          .map((row) => row.linkId),
      }),
    };
  }

  return { 'GET /workspaces/:id/links': pullChanges };
}
