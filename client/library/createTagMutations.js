import { rethrowUnexpectedError } from '../errors.js';
import { createOrUpdate } from '../utils/createOrUpdate.js';

/** Tag and classification writes. Each resolves once a pull has brought its result. */
export function createTagMutations({ api, workspaceId, puller }) {
  async function pullAfter(write) {
    await write;
    await puller.pull().catch(rethrowUnexpectedError);
  }

  function createInWorkspace(input, sendCreate, updateItem) {
    const createItem = (body) => sendCreate({ ...body, workspaceId });
    return pullAfter(createOrUpdate(input, { createItem, updateItem }));
  }

  return {
    createTag: (input) => createInWorkspace(input, api.createTag, api.updateTag),
    updateTag: (id, changes) => pullAfter(api.updateTag(id, changes)),
    deleteTag: (id) => pullAfter(api.deleteTag(id)),
    createClassification: (input) =>
      createInWorkspace(input, api.createClassification, api.updateClassification),
    updateClassification: (id, changes) => pullAfter(api.updateClassification(id, changes)),
    deleteClassification: (id) => pullAfter(api.deleteClassification(id)),
  };
}
