import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createTestTeam, insertTestLinks, startTestServer } from '../../test/helpers/index.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('errors', () => {
  it('answers an unknown route with not_found', async () => {
    const { status, body } = await server.request('GET', '/unknown');

    expect(status).toBe(404);
    expect(body).toEqual({
      error: { code: 'not_found', message: expect.any(String), details: {} },
    });
  });

  it('offers a browser the go link for an unknown path', async () => {
    const { status, body } = await server.request('GET', '/wiki/Setup?a=1&b', {
      headers: { Accept: 'text/html,*/*;q=0.8' },
    });

    expect(status).toBe(404);
    expect(body).toContain('href="/go/wiki/Setup?a=1&amp;b"');
  });

  it('answers malformed JSON with validation_failed', async () => {
    const { status, body } = await server.request('POST', '/auth/login', {
      body: Buffer.from('{"email":'),
      headers: { 'Content-Type': 'application/json' },
    });

    expect([status, body.error.code]).toEqual([400, 'validation_failed']);
  });

  it('answers a body over 100 kB with payload_too_large', async () => {
    const { status, body } = await server.request('POST', '/auth/login', {
      body: { email: 'a'.repeat(102_400) },
    });

    expect([status, body.error.details]).toEqual([413, { maxBytes: 102_400 }]);
  });
});

describe('headers', () => {
  it('forbids caching an API response', async () => {
    const { headers } = await server.request('GET', '/auth/options');

    expect(headers.get('Cache-Control')).toBe('no-store');
  });

  it('allows the dashboard only its own scripts and styles', async () => {
    const { headers } = await server.request('GET', '/app/');

    const policy = headers.get('Content-Security-Policy');
    expect(policy).toContain("default-src 'self';");
    expect(policy).not.toMatch(/unsafe|script-src|style-src/);
  });

  it('allows the dashboard images from any origin', async () => {
    const { headers } = await server.request('GET', '/app/');

    expect(headers.get('Content-Security-Policy')).toContain("img-src 'self' data: http: https:;");
  });

  it('does not force HTTPS on a plain-http PUBLIC_URL', async () => {
    const { headers } = await server.request('GET', '/app/');

    expect(headers.has('Strict-Transport-Security')).toBe(false);
    expect(headers.get('Content-Security-Policy')).not.toContain('upgrade-insecure-requests');
  });

  it('sends HSTS, for this host only, on an https PUBLIC_URL', async () => {
    const httpsServer = await startTestServer({ env: { PUBLIC_URL: 'https://go.example.test' } });
    onTestFinished(httpsServer.close);

    const { headers } = await httpsServer.request('GET', '/app/');

    expect(headers.get('Strict-Transport-Security')).toBe('max-age=31536000');
  });

  it('compresses a large response', async () => {
    const { admin, workspace } = await createTestTeam(server);
    await insertTestLinks(server, workspace, { linkCount: 20 });

    const { headers, body } = await server.request('GET', `/workspaces/${workspace.id}/links`, {
      as: admin,
      headers: { 'Accept-Encoding': 'gzip' },
    });

    expect(headers.get('Content-Encoding')).toBe('gzip');
    expect(body.links).toHaveLength(20);
  });
});
