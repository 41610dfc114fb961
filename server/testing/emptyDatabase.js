import { connect } from '../db/database.js';
import { createLog } from '../log.js';
import { createPostgresDatabase, POSTGRES_URL } from './testDatabase.js';

/** A database on which no migration has run, for the length of the test `t`. */
export async function openEmptyDatabase(t) {
  const postgres = POSTGRES_URL ? await createPostgresDatabase() : undefined;
  const database = await connect({ databaseUrl: postgres?.url, dataDir: null }, createLog('error'));
  t.after(() => database.close().finally(postgres?.drop));
  return database;
}
