import { randomUUID } from 'node:crypto';
import {
  classificationSchema,
  createClassificationSchema,
  createTagSchema,
  createValidationError,
  findByName,
  parseInput,
  updateTagSchema,
} from '@hopword/core';
import { findById } from './createDatabase.js';

export function listWorkspaceRows({ tables }, tableName, workspaceId) {
  return tables[tableName].filter((row) => row.workspaceId === workspaceId);
}

export function recordTagChange({ database, emitEvent }, workspaceId) {
  const workspace = findById(database.tables.workspaces, workspaceId);
  workspace.tagRevision = database.advanceRevision(workspace);
  emitEvent(workspaceId, { type: 'tag.changed' });
  return workspace.tagRevision;
}

function createNamedRowRoutes(
  context,
  { tableName, defaults, createSchema, updateSchema, onDeleted },
) {
  const { database } = context;

  function assertUniqueName({ id, workspaceId, name }) {
    const otherRows = listWorkspaceRows(database, tableName, workspaceId).filter(
      (row) => row.id !== id,
    );
    if (findByName(otherRows, name)) {
      throw createValidationError({ name: 'This name is already in use' });
    }
  }

  function getManagedRow({ user, id }) {
    const row = findById(database.tables[tableName], id);
    database.getAdminAccess(user, row.workspaceId);
    return row;
  }

  return {
    [`POST /${tableName}`]: ({ user, body }) => {
      const row = { id: randomUUID(), ...defaults, ...parseInput(createSchema, body) };
      database.getAdminAccess(user, row.workspaceId);
      const storedRow = database.tables[tableName].find(({ id }) => id === row.id);
      if (storedRow) return storedRow;
      assertUniqueName(row);
      database.tables[tableName].push(row);
      recordTagChange(context, row.workspaceId);
      return row;
    },

    [`PATCH /${tableName}/:id`]: (request) => {
      const row = getManagedRow(request);
      const changes = parseInput(updateSchema, request.body);
      assertUniqueName({ ...row, ...changes });
      recordTagChange(context, row.workspaceId);
      return Object.assign(row, changes);
    },

    [`DELETE /${tableName}/:id`]: (request) => {
      const { id, workspaceId } = getManagedRow(request);
      database.deleteRows(tableName, (row) => row.id === id);
      onDeleted(id, recordTagChange(context, workspaceId));
    },
  };
}

export function createTagRoutes(context) {
  const { tables } = context.database;
  return {
    ...createNamedRowRoutes(context, {
      tableName: 'tags',
      defaults: { classificationId: null },
      createSchema: createTagSchema,
      updateSchema: updateTagSchema,
      onDeleted(tagId, revision) {
        for (const link of tables.links.filter(({ tagIds }) => tagIds.includes(tagId))) {
          Object.assign(link, { revision, tagIds: link.tagIds.filter((id) => id !== tagId) });
        }
      },
    }),
    ...createNamedRowRoutes(context, {
      tableName: 'classifications',
      createSchema: createClassificationSchema,
      updateSchema: classificationSchema,
      onDeleted(classificationId) {
        for (const tag of tables.tags) {
          if (tag.classificationId === classificationId) tag.classificationId = null;
        }
      },
    }),
  };
}
