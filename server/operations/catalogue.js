import { sql } from 'kysely';

/** Every table with its stored columns, as `{table, columns: {name: type}}`, in order of name. */
export async function listTables(db) {
  const { rows } = await sql`
    select relname as "table",
      json_object_agg(attname, format_type(atttypid, atttypmod) order by attname) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = current_schema()::regnamespace and relkind = 'r'
      and relname <> 'kysely_migration_lock'
      and attnum > 0 and not attisdropped and attgenerated = ''
    group by relname order by relname`.execute(db);
  return rows;
}

export async function listForeignKeys(db) {
  const { rows } = await sql`
    select relname as "table", conname as name, pg_get_constraintdef(pg_constraint.oid) as definition
    from pg_constraint join pg_class on pg_class.oid = conrelid
    where contype = 'f' and connamespace = current_schema()::regnamespace`.execute(db);
  return rows;
}

export async function listCounters(db) {
  const { rows } = await sql`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`.execute(db);
  return rows;
}
