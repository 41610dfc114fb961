import { sql } from 'kysely';
import { appliedMigrations } from '../db/migrate.js';
import { listCounters, listTables } from './catalogue.js';

export const DUMP_FORMAT = 'city-jobs-backup-1';

async function* rowsOf(trx, { table, columns }) {
  const values = Object.keys(columns).map((column) => sql`${sql.id(column)}::text`);
  await sql`declare dumped no scroll cursor for
    select to_json(array[${sql.join(values)}])::text as line from ${sql.id(table)}`.execute(trx);
  const batch = Object.values(columns).includes('bytea') ? 10 : 1000;
  for (;;) {
    const { rows } = await sql`fetch ${sql.lit(batch)} from dumped`.execute(trx);
    if (rows.length === 0) break;
    yield rows.map(({ line }) => `${line}\n`).join('');
  }
  await sql`close dumped`.execute(trx);
}

/**
 * The whole database at one instant, as lines of JSON: a header, then each table's columns followed
 * by its rows as arrays of text, then an end mark. Either engine can load it, whatever its version.
 */
export async function* dumpDatabase(db) {
  const trx = await db.startTransaction().setIsolationLevel('repeatable read').execute();
  const line = (entry) => `${JSON.stringify(entry)}\n`;
  try {
    await sql`set local datestyle = iso; set local timezone = utc`.execute(trx);
    yield line({ format: DUMP_FORMAT, migrations: await appliedMigrations(trx) });
    for (const table of await listTables(trx)) {
      yield line(table);
      yield* rowsOf(trx, table);
    }
    yield line({ end: true, counters: await listCounters(trx) });
  } finally {
    await trx.rollback().execute();
  }
}
