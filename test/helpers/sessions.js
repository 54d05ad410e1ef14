import { eq } from 'drizzle-orm';
import { sessions } from '../../server/db/schema/index.js';

export async function isSignedIn(server, session) {
  return (await server.request('GET', '/me', { as: session })).status === 200;
}

export function updateTestSession({ db }, { sessionId }, columns) {
  return db.update(sessions).set(columns).where(eq(sessions.id, sessionId));
}
