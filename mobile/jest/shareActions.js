import { randomUUID } from 'node:crypto';
import { runExternally } from './interactions';

export const SHARED_URL = 'https://docs.example.test/p';

/** Simulates another Android app that shares text to this one. */
export function shareText(services, text, title) {
  return runExternally(() => services.shareInbox.receiveShare({ text, title }));
}

/** Simulates the iOS share extension when it keeps a draft. Signed out, it writes no `userId`. */
export async function writeDraft(services, fields) {
  const draft = {
    id: randomUUID(),
    createdAt: '2027-01-01T00:00:00Z',
    url: SHARED_URL,
    title: 'Q3 plan',
    keyword: 'plan',
    tagNames: [],
    ...fields,
  };
  await services.sharedContainer.writeFile(`drafts/${draft.id}.json`, JSON.stringify(draft));
}
