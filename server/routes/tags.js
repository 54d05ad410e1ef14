import {
  classificationSchema,
  createClassificationSchema,
  createTagSchema,
  parseInput,
  updateTagSchema,
} from '@hopword/core';
import { Router } from 'express';
import {
  createClassification,
  createTag,
  deleteClassification,
  deleteTag,
  listTags,
  updateClassification,
  updateTag,
} from '../services/tags.js';

export function createTagsRouter({ db, requireSession, requireSessionOrExtension }) {
  const router = Router();

  router.get(
    '/workspaces/:workspaceId/tags',
    requireSessionOrExtension,
    async (request, response) => {
      response.json(await listTags(db, request.caller, request.params.workspaceId));
    },
  );

  router.post('/tags', requireSession, async (request, response) => {
    const fields = parseInput(createTagSchema, request.body);
    response.status(201).json(await createTag(db, request.caller, fields));
  });

  router.patch('/tags/:tagId', requireSession, async (request, response) => {
    const changes = parseInput(updateTagSchema, request.body);
    response.json(await updateTag(db, request.caller, request.params.tagId, changes));
  });

  router.delete('/tags/:tagId', requireSession, async (request, response) => {
    await deleteTag(db, request.caller, request.params.tagId);
    response.status(204).end();
  });

  router.post('/classifications', requireSession, async (request, response) => {
    const fields = parseInput(createClassificationSchema, request.body);
    response.status(201).json(await createClassification(db, request.caller, fields));
  });

  router.patch('/classifications/:classificationId', requireSession, async (request, response) => {
    const changes = parseInput(classificationSchema, request.body);
    const { classificationId } = request.params;
    response.json(await updateClassification(db, request.caller, classificationId, changes));
  });

  router.delete('/classifications/:classificationId', requireSession, async (request, response) => {
    await deleteClassification(db, request.caller, request.params.classificationId);
    response.status(204).end();
  });

  return router;
}
