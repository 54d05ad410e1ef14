import { randomUUID } from 'node:crypto';
import {
  AppError,
  assertNoAliasLoop,
  canApplyLinkChanges,
  canCreateLink,
  canDeleteLink,
  createDuplicateKeywordError,
  createLinkSchema,
  findByName,
  getLookupKey,
  parseInput,
  updateLinkSchema,
} from '@hopword/core';
import { assertPermitted, findById } from './createDatabase.js';
import { recordTagChange, listWorkspaceRows } from './tagRoutes.js';

export function getLinkAccess(database, { user, id }) {
  const link = findById(database.tables.links, id);
  return { link, ...database.getAccess(user, link.workspaceId) };
}

export function createLinkRoutes(context) {
  const { database, emitEvent } = context;
  const { tables, serializeLink } = database;
  const listLiveLinks = (workspaceId) =>
    listWorkspaceRows(database, 'links', workspaceId).filter((link) => !link.deletedAt);

  function getLiveLinkAccess(request) {
    const access = getLinkAccess(database, request);
    findById(listLiveLinks(access.workspace.id), request.id);
    return access;
  }

  async function assertSavable(link) {
    const liveLinks = listLiveLinks(link.workspaceId);
    const duplicate = liveLinks.find(
      ({ id, keyword }) => keyword === link.keyword && id !== link.id,
    );
    if (duplicate) throw createDuplicateKeywordError(duplicate);
    await assertNoAliasLoop(
      (keys) => liveLinks.filter(({ keyword }) => keys.includes(getLookupKey(keyword))),
      link,
    );
  }

  function findOrCreateTagId(workspaceId, name) {
    const tag = findByName(listWorkspaceRows(database, 'tags', workspaceId), name);
    if (tag) return tag.id;
    tables.tags.push({ id: randomUUID(), workspaceId, classificationId: null, name });
    recordTagChange(context, workspaceId);
    return tables.tags.at(-1).id;
  }

  function saveLink(link, { newTagNames = [], ...changes }) {
    const newTagIds = newTagNames.map((name) => findOrCreateTagId(link.workspaceId, name));
    Object.assign(link, changes);
    link.tagIds = [...new Set([...link.tagIds, ...newTagIds])];
    link.revision = database.advanceRevision(findById(tables.workspaces, link.workspaceId));
    emitEvent(link.workspaceId, {
      type: link.deletedAt ? 'link.deleted' : 'link.updated',
      link: serializeLink(link),
    });
    return serializeLink(link);
  }

  async function createLink({ user, body }) {
    const { newTagNames, ...input } = parseInput(createLinkSchema, body);
    assertPermitted(canCreateLink(database.getAccess(user, input.workspaceId)));
    const storedLink = tables.links.find(({ id }) => id === input.id);
    if (storedLink) return serializeLink(storedLink);

    const createdAt = new Date().toISOString();
    const defaults = {
      description: null,
      urlTemplate: null,
      tagIds: [],
      pinned: false,
      locked: false,
      useCount: 0,
      deletedAt: null,
    };
    const link = {
      id: randomUUID(),
      creatorId: user.id,
      createdAt,
      updatedAt: createdAt,
      ...defaults,
      ...input,
    };
    await assertSavable(link);
    tables.links.push(link);
    return saveLink(link, { newTagNames });
  }

  async function updateLink(request) {
    const access = getLiveLinkAccess(request);
    const changes = parseInput(updateLinkSchema, request.body);
    assertPermitted(canApplyLinkChanges({ ...access, changes }));

    const { link } = access;
    const { updatedAt = link.updatedAt, keepAlias, newTagNames = [], ...fields } = changes;
    const isUnchanged = JSON.stringify({ ...link, ...fields }) === JSON.stringify(link);
    if (isUnchanged && newTagNames.length === 0) return serializeLink(link);
    if (updatedAt !== link.updatedAt) throw new AppError('stale_update', 'updatedAt is stale');
    await assertSavable({ ...link, ...fields });

    const { workspaceId, keyword, title } = link;
    const nextUpdatedAt = new Date(
      Math.max(Date.now(), Date.parse(link.updatedAt) + 1),
    ).toISOString();
    const savedLink = saveLink(link, { ...fields, newTagNames, updatedAt: nextUpdatedAt });
    if (keepAlias && keyword !== link.keyword) {
      await createLink({
        user: request.user,
        body: { workspaceId, keyword, title, url: `http://go/${link.keyword}` },
      });
    }
    return savedLink;
  }

  return {
    'POST /links': createLink,
    'PATCH /links/:id': updateLink,
    'GET /links/:id': (request) => serializeLink(getLiveLinkAccess(request).link),

    'DELETE /links/:id': (request) => {
      const access = getLinkAccess(database, request);
      assertPermitted(canDeleteLink(access));
      saveLink(access.link, { deletedAt: new Date().toISOString() });
    },

    'POST /links/:id/restore': async (request) => {
      const access = getLinkAccess(database, request);
      assertPermitted(canDeleteLink(access));
      await assertSavable(access.link);
      return saveLink(access.link, { deletedAt: null });
    },
  };
}
