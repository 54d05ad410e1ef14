import helmet from 'helmet';

export function createSecurityHeaders({ settings }) {
  const isHttps = settings.publicUrl.startsWith('https:');
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        // Before version 15.4, Safari does not match a WebSocket against 'self'.
        connectSrc: ["'self'", settings.publicUrl.replace(/^http/, 'ws')],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        // A favicon comes from its link's own origin.
        imgSrc: ["'self'", 'data:', 'http:', 'https:'],
        objectSrc: ["'none'"],
      },
    },
    // Browsers ignore these three over plain HTTP, and warn about two of them.
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
}

export function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}
