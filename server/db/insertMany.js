import { sql } from 'kysely';

const BATCH = 2000;

const toColumn = (field) => field.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

/**
 * Inserts many rows of one shape, far faster than one parameter a value would. With `upsert`, a
 * row whose id is stored replaces it.
 */
export async function insertMany(trx, table, rows, { upsert = false } = {}) {
  if (rows.length === 0) return;
  const fields = Object.keys(rows[0]);
  const names = fields.map(toColumn);
  const columns = sql.join(names.map((name) => sql.id(name)));
  const replacements = sql.join(names.map((name) => sql.id('excluded', name)));
  const onConflict = upsert
    ? sql`on conflict (id) do update set (${columns}) = row(${replacements})`
    : sql``;

  for (let from = 0; from < rows.length; from += BATCH) {
    const records = rows
      .slice(from, from + BATCH)
      .map((row) => Object.fromEntries(fields.map((field, at) => [names[at], row[field]])));
    await sql`
      insert into ${sql.table(table)} (${columns})
      select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(records)}::text::json)
      ${onConflict}`.execute(trx);
  }
}
