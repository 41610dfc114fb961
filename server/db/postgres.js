import pg from 'pg';

const RECONNECT_MS = 500;

/** A PostgreSQL server that several processes may share. */
export function openPostgres(connectionString, log) {
  const config = { connectionString, keepAlive: true, connectionTimeoutMillis: 10_000 };
  const pool = new pg.Pool({ ...config, max: 10, idleTimeoutMillis: 0 });
  // Without these listeners a database restart would end the process.
  const noteLoss = (err) => log.warn({ err }, 'database connection lost');
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', noteLoss));

  let listener;
  let retry;
  let closed = false;

  async function listen(channel, handlers) {
    const client = new pg.Client(config);
    listener = client;
    client.on('error', noteLoss);
    client.on('notification', ({ payload }) => handlers.onPayload(payload));
    client.once('end', () => {
      if (closed) return;
      const reconnect = () => listen(channel, handlers).then(handlers.onResumed, () => {});
      retry = setTimeout(reconnect, RECONNECT_MS);
    });
    try {
      await client.connect();
      await client.query(`listen ${channel}`);
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  return {
    pool,
    listen,
    async close() {
      closed = true;
      clearTimeout(retry);
      await listener?.end();
    },
  };
}
