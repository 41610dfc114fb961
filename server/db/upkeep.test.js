import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { POSTGRES_URL } from '../testing/testDatabase.js';
import { openEmptyDatabase } from '../testing/emptyDatabase.js';
import { tidyUp, tidyUpEverything } from './upkeep.js';

const embeddedOnly = { skip: Boolean(POSTGRES_URL) && 'PostgreSQL does its own upkeep' };

test('under steady rewriting, a table and the log stop growing', embeddedOnly, async (t) => {
  const { db } = await openEmptyDatabase(t);
  const number = async (query) => Number(Object.values((await query.execute(db)).rows[0])[0]);
  await sql`create table notes as
    select repeat('x', 1000) as note from generate_series(1, 20000)`.execute(db);
  const firstSize = await number(sql`select pg_relation_size('notes')`);

  // Some 250 MB of log in all.
  for (let round = 0; round < 10; round++) {
    await sql`update notes set note = note; select pg_stat_force_next_flush()`.execute(db);
    await tidyUp(db);
  }
  assert.ok((await number(sql`select pg_relation_size('notes')`)) < 2.5 * firstSize);
  assert.ok((await number(sql`select sum(size) from pg_ls_waldir()`)) <= 160 * 2 ** 20);
  await tidyUpEverything(db);
});
