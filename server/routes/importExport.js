import { Readable } from 'node:stream';
import { MAX_IMPORT_BYTES, parseInput } from '@hopword/core';
import express, { Router } from 'express';
import * as z from 'zod';
import { exportLinks } from '../exporting/exportLinks.js';
import { createPlanner } from '../importing/createPlanner.js';
import { importLinks } from '../importing/importLinks.js';
import { requireAdmin } from '../services/access.js';

const exportQuerySchema = z.object({
  format: z.enum(['csv', 'json', 'html'], 'Must be csv, json or html'),
});

const convertEmptyToUndefined = (value) => value || undefined;

const importQuerySchema = exportQuerySchema.extend({
  dryRun: z.preprocess(convertEmptyToUndefined, z.stringbool('Must be true or false').optional()),
  dateOrder: z.preprocess(
    convertEmptyToUndefined,
    z.enum(['dmy', 'mdy'], 'Must be dmy or mdy').optional(),
  ),
});

export function createImportExportRouter({ db, logger, requireSession }) {
  const router = Router();
  const planner = createPlanner({ logger });

  // Runs before the body parser, so that only an admin's upload is held in memory.
  async function authorizeUpload(request, _response, next) {
    await requireAdmin(db, request.caller, request.params.workspaceId);
    next();
  }

  router.post(
    '/workspaces/:workspaceId/import',
    requireSession,
    authorizeUpload,
    express.raw({ type: () => true, limit: MAX_IMPORT_BYTES }),
    async (request, response) => {
      const { caller, params, query, body: bytes = Buffer.alloc(0) } = request;
      const input = { ...parseInput(importQuerySchema, query), bytes };
      const reportJson = await importLinks({ db, planner }, caller, params.workspaceId, input);
      response.type('json').send(reportJson);
    },
  );

  router.get('/workspaces/:workspaceId/export', requireSession, async (request, response) => {
    const { format } = parseInput(exportQuerySchema, request.query);
    const file = await exportLinks(db, request.caller, request.params.workspaceId, format);
    Readable.from(file.chunks).pipe(response.attachment(file.fileName));
  });

  return router;
}
