import { rethrowUnexpectedError } from '../errors.js';

/** Tag and classification writes. Each resolves once a pull has brought its result. */
export function createTagMutations({ api, workspaceId, puller }) {
  async function pullAfter(write) {
    await write;
    await puller.pull().catch(rethrowUnexpectedError);
  }

  return {
    createTag: (input) => pullAfter(api.createTag({ ...input, workspaceId })),
    updateTag: (id, changes) => pullAfter(api.updateTag(id, changes)),
    deleteTag: (id) => pullAfter(api.deleteTag(id)),
    createClassification: (input) => pullAfter(api.createClassification({ ...input, workspaceId })),
    updateClassification: (id, changes) => pullAfter(api.updateClassification(id, changes)),
    deleteClassification: (id) => pullAfter(api.deleteClassification(id)),
  };
}
