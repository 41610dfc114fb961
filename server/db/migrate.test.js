import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { sql } from 'kysely';
import { listTables } from '../operations/catalogue.js';
import { loadDatabase } from '../operations/load.js';
import { openEmptyDatabase } from '../testing/emptyDatabase.js';
import { getMigrations, migrate } from './migrate.js';

const FIXTURES = new URL('../testing/schemas/', import.meta.url);
const HINT =
  'A released migration must not change: add a new one. Before a release, run "npm run fixture".';

function readFixture(name) {
  const [header, ...lines] = readFileSync(new URL(name, FIXTURES), 'utf8').trimEnd().split('\n');
  const tables = [];
  for (const entry of lines.map((line) => JSON.parse(line))) {
    if (entry.table) tables.push({ ...entry, rows: [] });
    else if (Array.isArray(entry)) tables.at(-1).rows.push(entry);
  }
  return { header: JSON.parse(header), lines, tables };
}

async function valuesOf(db, { table, columns }) {
  const values = Object.keys(columns).map((column) => sql`${sql.id(column)}::text`);
  return db.transaction().execute(async (trx) => {
    await sql`set local timezone = utc`.execute(trx);
    const { rows } =
      await sql`select array[${sql.join(values)}] as row from ${sql.id(table)}`.execute(trx);
    return new Set(rows.map(({ row }) => JSON.stringify(row)));
  });
}

for (const name of readdirSync(FIXTURES)) {
  test(`a database at ${name} keeps every record through the migrations`, async (t) => {
    const fixture = readFixture(name);
    const { db } = await openEmptyDatabase(t);
    await assert.doesNotReject(loadDatabase(db, fixture), HINT);
    assert.equal((await listTables(db)).length, fixture.tables.length, HINT);
    await migrate(db);

    // A migration that reshapes a table on purpose adds its new form here.
    for (const table of fixture.tables) {
      assert.ok(table.rows.length > 0, `The fixture has no row of ${table.table}.`);
      const stored = await valuesOf(db, table);
      const lost = table.rows.filter((row) => !stored.has(JSON.stringify(row)));
      assert.deepEqual(lost, [], table.table);
    }
  });
}

test('the newest migration has a fixture', async () => {
  const newest = Object.keys(await getMigrations())
    .sort()
    .at(-1);
  assert.ok(readdirSync(FIXTURES).includes(`${newest}.jsonl`), 'Run "npm run fixture".');
});

test('a database from a newer release is refused', async (t) => {
  const { db } = await openEmptyDatabase(t);
  await migrate(db);
  await db.insertInto('kyselyMigration').values({ name: '99-future', timestamp: '2099' }).execute();
  await assert.rejects(migrate(db), /from a newer release/);
});
