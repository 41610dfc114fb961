import { sql } from 'kysely';

const CHECKPOINT_AFTER_BYTES = 32 * 1024 * 1024;

/** The tables that PostgreSQL's autovacuum would pick, by much the same measure. */
const WORN_TABLES = sql`
  select relname as name from pg_stat_user_tables join (select oid, reltuples from pg_class) sizes
    on sizes.oid = relid
  where greatest(n_dead_tup, n_mod_since_analyze) > 50 + 0.1 * reltuples`;

const LOG_SINCE_CHECKPOINT = sql`
  select (pg_current_wal_lsn() - redo_lsn)::float8 as bytes from pg_control_checkpoint()`;

/**
 * The embedded database has no background processes. Without this it would keep dead rows and stale
 * statistics, and its log would grow, and with it the time to recover from a crash, without end.
 */
export async function tidyUp(db) {
  for (const { name } of (await WORN_TABLES.execute(db)).rows) {
    await sql`vacuum analyze ${sql.id(name)}`.execute(db);
  }
  const [{ bytes }] = (await LOG_SINCE_CHECKPOINT.execute(db)).rows;
  if (bytes > CHECKPOINT_AFTER_BYTES) await sql`checkpoint`.execute(db);
}

/** Also reaches the catalogue and quiet tables, whose old rows must be frozen in time. */
export async function tidyUpEverything(db) {
  await sql`vacuum analyze`.execute(db);
  await sql`checkpoint`.execute(db);
}
