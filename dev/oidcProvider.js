import { generateKeyPairSync, randomUUID } from 'node:crypto';
import http from 'node:http';
import express from 'express';
import Provider from 'oidc-provider';
import { allowInsecureRequests } from 'openid-client';
import { getCallbackUrl } from '../server/sso/authorization.js';
import { createOidcClient } from '../server/sso/createOidcClient.js';
import { startListening } from './httpServer.js';
import { createLoginRouter } from './oidcLogin.js';

const ARTIFACT_LIFETIME_SECONDS = 600;

/** The claims of each test login. The second one's address is unverified. */
const OIDC_TEST_ACCOUNTS = [
  { sub: 'noor', name: 'Noor Haddad', email: 'noor@example.test', email_verified: true },
  { sub: 'felix', name: 'Felix Brandt', email: 'felix@example.test', email_verified: false },
];

// oidc-provider's own in-memory adapter prints a warning, and is shared by all its instances.
function createMemoryAdapter() {
  const payloads = new Map();
  return {
    find: async (id) => payloads.get(id),
    findByUid: async (uid) => [...payloads.values()].find((payload) => payload.uid === uid),
    upsert: async (id, payload) => payloads.set(id, payload),
    consume: async (id) => Object.assign(payloads.get(id), { consumed: true }),
    destroy: async (id) => payloads.delete(id),
    async revokeByGrantId(grantId) {
      for (const [id, payload] of payloads) if (payload.grantId === grantId) payloads.delete(id);
    },
  };
}

function createProvider({ issuer, clientId, clientSecret, publicUrl, accounts }) {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const artifactNames = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'];
  return new Provider(issuer, {
    adapter: () => createMemoryAdapter(),
    clients: [
      {
        client_id: clientId,
        client_secret: clientSecret,
        redirect_uris: [getCallbackUrl({ publicUrl })],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    clientBasedCORS: () => false,
    cookies: { keys: [randomUUID()], long: { sameSite: 'lax' } },
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    ttl: Object.fromEntries(artifactNames.map((name) => [name, ARTIFACT_LIFETIME_SECONDS])),
    findAccount(_context, accountId) {
      const claims = accounts.find(({ sub }) => sub === accountId);
      return claims && { accountId, claims: () => claims };
    },
    renderError(context, errorFields) {
      context.type = 'json';
      context.body = errorFields;
    },
  });
}

/**
 * Starts an OpenID Connect provider for the Hopword server at `publicUrl`. Pass the returned
 * `oidcClient` to `createServer`. Its login page lists `accounts`, and asks for no password.
 */
export async function startOidcProvider({ publicUrl, accounts = OIDC_TEST_ACCOUNTS, ...address }) {
  const app = express();
  const { url: issuer, close } = await startListening(http.createServer(app), address);
  const clientSettings = { issuer, clientId: 'hopword', clientSecret: randomUUID() };
  const provider = createProvider({ ...clientSettings, publicUrl, accounts });
  app.use(createLoginRouter(provider, accounts));
  app.use(provider.callback());

  return {
    issuer,
    accounts,
    oidcClient: createOidcClient(clientSettings, { execute: [allowInsecureRequests] }),
    close,
  };
}
