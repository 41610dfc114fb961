import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { migrate } from '../db/migrate.js';
import { openEmptyDatabase } from '../testing/emptyDatabase.js';

test('only a search with a category can walk the distance index of categories', async (t) => {
  const { db } = await openEmptyDatabase(t);
  await migrate(db);
  await db.transaction().execute(async (trx) => {
    // With no other way to order the rows, the planner takes the index wherever it may.
    await sql`drop index listings_nearest; set local enable_sort = off`.execute(trx);
    const planFor = async (condition) => {
      const { rows } = await sql`explain select job_id from listings where ${condition}
        order by point <-> cube(array[0, 0, 0]) limit 20`.execute(trx);
      return JSON.stringify(rows);
    };

    assert.match(await planFor(sql`category = 1::smallint`), /listings_nearest_in_category/);
    assert.doesNotMatch(await planFor(sql`true`), /listings_nearest_in_category/);
  });
});
