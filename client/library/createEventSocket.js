const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const ACCESS_CLOSE_CODES = [4401, 4404];

function getReconnectDelayMs(failureCount) {
  const limitMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount);
  // The jitter spreads out the clients of a restarted server.
  return limitMs * (0.5 + Math.random() / 2);
}

/** A workspace's event socket, which reconnects until `disconnect()`. */
export function createEventSocket({ api, workspaceId, createSocket, onEvent, onAccessLost }) {
  let socket = null;
  let isReady = false;
  let failureCount = 0;
  let timer;

  function schedule(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect() {
    clearTimeout(timer);
    isReady = false;
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  function scheduleReconnect() {
    disconnect();
    schedule(connect, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  // React Native's WebSocket hides protocol pings, so a dead connection is found with a JSON one.
  function sendPing() {
    socket.send(JSON.stringify({ type: 'ping' }));
    schedule(scheduleReconnect, RESPONSE_TIMEOUT_MS);
  }

  function handleMessage({ data }) {
    const event = JSON.parse(data);
    schedule(sendPing, HEARTBEAT_INTERVAL_MS);
    if (event.type === 'ready') {
      isReady = true;
      failureCount = 0;
    }
    if (event.type !== 'pong') onEvent(event);
  }

  function handleClose({ code }) {
    scheduleReconnect();
    if (ACCESS_CLOSE_CODES.includes(code)) onAccessLost();
  }

  function connect() {
    disconnect();
    socket = createSocket(api.getEventsUrl(workspaceId));
    socket.onopen = () =>
      socket.send(JSON.stringify({ type: 'auth', accessToken: api.getAccessToken() }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    schedule(scheduleReconnect, RESPONSE_TIMEOUT_MS);
  }

  return { connect, disconnect, isReady: () => isReady };
}
