import { isDeepStrictEqual } from 'node:util';
import { sql } from 'kysely';
import {
  appliedMigrations,
  createMigrationRecord,
  getMigrations,
  refuseNewer,
} from '../db/migrate.js';
import { listForeignKeys, listTables } from './catalogue.js';

const BATCH_CHARACTERS = 2_000_000;

/** Groups the lines of a dump into `{table, columns, rows}` batches, and ends with its end mark. */
async function* inBatches(lines) {
  let batch;
  for await (const line of lines) {
    if (line.startsWith('[')) {
      batch.rows.push(line);
      batch.size += line.length;
      if (batch.size < BATCH_CHARACTERS) continue;
      yield batch;
      batch = { ...batch, rows: [], size: 0 };
    } else {
      if (batch) yield batch;
      batch = { ...JSON.parse(line), rows: [], size: 0 };
    }
  }
  if (!batch?.end) throw new Error('The backup is incomplete.');
  yield batch;
}

function insertRows(trx, { table, columns }, rows) {
  const names = Object.keys(columns).map((name) => sql.id(name));
  const values = Object.values(columns).map((type, index) =>
    sql.raw(`(line ->> ${index})::${type}`),
  );
  return sql`insert into ${sql.id(table)} (${sql.join(names)}) overriding system value
    select ${sql.join(values)} from jsonb_array_elements(${`[${rows}]`}::jsonb) line`.execute(trx);
}

/** Tables arrive in order of name, so references are checked once all of them are in. */
async function withoutForeignKeys(trx, work) {
  const keys = await listForeignKeys(trx);
  for (const { table, name } of keys) {
    await sql`alter table ${sql.id(table)} drop constraint ${sql.id(name)}`.execute(trx);
  }
  await work();
  for (const { table, name, definition } of keys) {
    await sql`alter table ${sql.id(table)}
      add constraint ${sql.id(name)} ${sql.raw(definition)}`.execute(trx);
  }
}

async function fillTables(trx, lines) {
  const tables = await listTables(trx);
  // A migration may have put in rows of its own, which the backup holds too.
  await sql`truncate ${sql.join(tables.map(({ table }) => sql.id(table)))}`.execute(trx);

  for await (const { table, columns, rows, end, counters } of inBatches(lines)) {
    if (end) {
      for (const { name, value } of counters)
        await sql`select setval(${name}, ${value})`.execute(trx);
      continue;
    }
    // Only the database's own names and types reach the SQL, never the file's.
    const target = tables.find((known) => isDeepStrictEqual(known, { table, columns }));
    if (!target) throw new Error(`The backup's table ${table} is not as its migrations make it.`);
    await insertRows(trx, target, rows);
  }
}

/**
 * Fills an empty database from a dump, all or nothing. It gets the schema that the dump was made
 * with, and later migrations run when it is next opened.
 */
export async function loadDatabase(db, { header, lines }) {
  if ((await appliedMigrations(db)).length > 0) {
    throw new Error(
      'There is a database here already. Restore into a new DATA_DIR or an empty PostgreSQL database.',
    );
  }
  await refuseNewer(header.migrations, 'This backup');
  const migrations = await getMigrations();
  await createMigrationRecord(db);
  await db.transaction().execute(async (trx) => {
    for (const name of header.migrations) await migrations[name].up(trx);
    await withoutForeignKeys(trx, () => fillTables(trx, lines));
  });
  await sql`analyze`.execute(db);
}
