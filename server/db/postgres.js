import pg from 'pg';

const RECONNECT_MS = 500;
const START_UP_LOCK = `hashtext('city_jobs_start_up')`;

const LOST_CODES = /^(08|57P|53300|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN)/;
// node-postgres gives these errors no code.
const LOST_MESSAGES =
  /^(Connection terminated|Client has encountered a conn|timeout exceeded when)/;

/** Whether the database was away, so that the same call may well succeed in a moment. */
export const isConnectionLoss = ({ code, message }) =>
  LOST_CODES.test(code) || LOST_MESSAGES.test(message);

async function checkServer(pool, connectionString) {
  const { host, pathname } = new URL(connectionString);
  const where = `The database at ${host}${pathname} (DATABASE_URL)`;
  const { rows } = await pool.query('show server_encoding').catch((cause) => {
    throw new Error(`${where} cannot be opened: ${cause.message || cause.code}`, { cause });
  });
  if (rows[0].server_encoding !== 'UTF8') throw new Error(`${where} must have the encoding UTF8.`);
}

/** A PostgreSQL server that several processes may share. */
export async function openPostgres(connectionString, log) {
  const config = {
    connectionString,
    // Finds out when the server vanished without closing the connection.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    connectionTimeoutMillis: 10_000,
  };
  const pool = new pg.Pool({
    ...config,
    max: 10,
    idleTimeoutMillis: 0,
    // On large tables PostgreSQL would compile a statement for far longer than it takes to run.
    onConnect: (client) => client.query('set jit = off'),
  });
  // Without these listeners a database restart would end the process.
  const noteLoss = (err) => log.warn({ err }, 'database connection lost');
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', noteLoss));
  await checkServer(pool, connectionString).catch(async (error) => {
    await pool.end();
    throw error;
  });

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
    /** Processes that start together take turns at `work`. */
    async exclusively(work) {
      const client = await pool.connect();
      try {
        await client.query(`select pg_advisory_lock(${START_UP_LOCK})`);
        return await work();
      } finally {
        // Ending the session is what frees its lock.
        client.release(true);
      }
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await Promise.all([listener?.end(), pool.end()]);
    },
  };
}
