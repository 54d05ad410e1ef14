import { setSessionCookie } from '../middleware/sessionCookie.js';
import { signIn } from '../services/login.js';

/** Signs `user` in, and responds with tokens or the cookie as `sessionOptions` asks. */
export async function sendNewSession({ db, settings }, response, user, sessionOptions) {
  const session = await signIn(db, user, sessionOptions);
  if (sessionOptions.sessionType === 'cookie') {
    setSessionCookie(response, settings, session.accessToken);
    response.json({ user: session.user });
  } else {
    response.json(session);
  }
}
