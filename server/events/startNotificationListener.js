import pg from 'pg';

const RECONNECT_DELAY_MS = 500;

/**
 * Keeps one connection listening on each channel that `handlers` maps to a function of the payload.
 * Notifications are lost while it is disconnected, so `onConnect` must read the missed changes.
 * Returns a function that stops it.
 */
export function startNotificationListener({ db, logger, handlers, onConnect, probeIntervalMs }) {
  const { connectionString, connectionTimeoutMillis } = db.$client.options;
  let client = null;
  let timer;

  function closeConnection() {
    clearTimeout(timer);
    // Not awaited: an unresponsive peer never acknowledges it.
    client?.end();
    client = null;
  }

  function openConnection() {
    const connection = new pg.Client({
      connectionString,
      connectionTimeoutMillis,
      query_timeout: probeIntervalMs,
      fallback_application_name: 'hopword_listener',
    });
    client = connection;

    function handleFailure(error) {
      if (client !== connection) return;
      logger.warn({ error }, 'The notification listener disconnected');
      closeConnection();
      timer = setTimeout(openConnection, RECONNECT_DELAY_MS);
    }

    // A connection that only listens sends nothing, so it would not notice a dropped network path.
    function scheduleProbe() {
      if (client !== connection) return;
      timer = setTimeout(
        () => connection.query('select 1').then(scheduleProbe, handleFailure),
        probeIntervalMs,
      );
    }

    async function subscribeToChannels() {
      await connection.connect();
      for (const channel of Object.keys(handlers)) await connection.query(`listen ${channel}`);
      scheduleProbe();
      onConnect();
    }

    connection.on('error', handleFailure);
    connection.on('notification', ({ channel, payload }) => handlers[channel](payload));
    subscribeToChannels().catch(handleFailure);
  }

  openConnection();
  return closeConnection;
}
