import { createClock } from '../clock.js';
import { readSettings } from '../settings.js';
import { startServer } from '../start.js';
import { createFixtures } from './fixtures.js';
import { createPostgresDatabase, POSTGRES_URL } from './testDatabase.js';

const TEST_ENV = { PORT: 0, DEMO_JOBS: 0, RATE_LIMIT_PER_MINUTE: 1e6, LOG_LEVEL: 'error' };

/**
 * The real server on a free port, with its fixtures and a clock that tests can move. It gets a new
 * database unless `env` names one with DATA_DIR or DATABASE_URL.
 */
export async function createTestServer(env = {}, { mode = 'demo', clock = createClock() } = {}) {
  const named = env.DATA_DIR || env.DATABASE_URL;
  const postgres = !named && POSTGRES_URL ? await createPostgresDatabase() : undefined;
  const settings = readSettings(mode, { ...TEST_ENV, DATABASE_URL: postgres?.url, ...env });
  const server = await startServer(named ? settings : { ...settings, dataDir: null }, { clock });
  return {
    ...server,
    ...createFixtures(server.url),
    db: server.context.db,
    clock,
    async close() {
      await server.close();
      await postgres?.drop();
    },
  };
}
