import escapeHtml from 'escape-html';
import express, { Router } from 'express';
import { errors } from 'oidc-provider';

function renderAccountButton({ sub, name, email, email_verified: isEmailVerified }) {
  const caption = isEmailVerified ? email : `${email} (address not verified)`;
  return `<button name="accountId" value="${escapeHtml(sub)}"><b>${escapeHtml(name)}</b><br>${escapeHtml(caption)}</button>`;
}

function renderLoginPage(accounts) {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<link rel="icon" href="data:,">
<title>Test identity provider</title>
<style>
  body { max-width: 360px; margin: 48px auto; padding: 0 24px; font: 15px/1.5 system-ui, sans-serif }
  button { width: 100%; margin-bottom: 8px; padding: 12px 16px; border: 1px solid GrayText;
    border-radius: 12px; background: none; font: inherit; text-align: left; cursor: pointer }
</style>
<h1>Test identity provider</h1>
<p>Choose who to sign in to Hopword as.</p>
<form method="post">
${accounts.map(renderAccountButton).join('\n')}
<button>Cancel</button>
</form>
</html>`;
}

async function createLoginResult(provider, { params }, accountId) {
  if (!accountId) return { error: 'access_denied' };
  const grant = new provider.Grant({ accountId, clientId: params.client_id });
  grant.addOIDCScope(params.scope);
  return { login: { accountId }, consent: { grantId: await grant.save() } };
}

/** The login page of the test identity provider. */
export function createLoginRouter(provider, accounts) {
  const router = Router();

  // Without its session cookie the provider asks at every sign-in, so that accounts can be switched.
  router.use((request, _response, next) => {
    request.headers.cookie &&= request.headers.cookie.replace(/(?:^|; )_session[^;]*/g, '');
    next();
  });

  router.get('/interaction/:uid', (_request, response) => {
    response.send(renderLoginPage(accounts));
  });

  router.post('/interaction/:uid', express.urlencoded(), async (request, response) => {
    try {
      const interaction = await provider.interactionDetails(request, response);
      const result = await createLoginResult(provider, interaction, request.body?.accountId);
      await provider.interactionFinished(request, response, result);
    } catch (error) {
      if (!(error instanceof errors.SessionNotFound)) throw error;
      response.status(400).type('text').send('This sign-in has expired. Start again in Hopword.');
    }
  });

  return router;
}
