import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_PART_COUNT = 4;

/** The client's IPv4 address or IPv6 /64 prefix. `request.ip` follows TRUST_PROXY. */
export function getClientNetwork(request) {
  if (!ipaddr.isValid(request.ip ?? '')) return 'unknown';
  const address = ipaddr.process(request.ip);
  if (address.kind() === 'ipv4') return address.toString();
  return address.parts.slice(0, IPV6_PREFIX_PART_COUNT).join(':');
}

export function createNetworkLimit({ rateLimiter }, limitName) {
  return async (request, _response, next) => {
    await rateLimiter.consumePoints(limitName, getClientNetwork(request));
    next();
  };
}
