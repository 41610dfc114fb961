import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { Migrator, NO_MIGRATIONS, sql } from 'kysely';

const folder = new URL('migrations/', import.meta.url);

export async function getMigrations() {
  const files = (await readdir(folder)).filter((file) => file.endsWith('.js'));
  const load = async (file) => [basename(file, '.js'), await import(new URL(file, folder))];
  return Object.fromEntries(await Promise.all(files.map(load)));
}

/** The names of the migrations that have run, in order. An empty database has none. */
export async function appliedMigrations(db) {
  const { rows } = await sql`select to_regclass('kysely_migration')::text as found`.execute(db);
  if (!rows[0].found) return [];
  const applied = await db.selectFrom('kyselyMigration').select('name').execute();
  return applied.map(({ name }) => name).sort();
}

export async function refuseNewer(applied, subject) {
  const known = await getMigrations();
  const unknown = applied.find((name) => !Object.hasOwn(known, name));
  if (!unknown) return;
  throw new Error(
    `${subject} is from a newer release (it has migration ${unknown}). Upgrade city-jobs to use it.`,
  );
}

async function runMigrator(db, run) {
  const { error } = await run(new Migrator({ db, provider: { getMigrations } }));
  if (error) throw error;
}

/** Kysely runs the missing migrations in one transaction, under a lock that all processes share. */
export async function migrate(db) {
  await refuseNewer(await appliedMigrations(db), 'This database');
  await runMigrator(db, (migrator) => migrator.migrateToLatest());
}

/** Makes the table in which migrations are recorded, and runs none. */
export const createMigrationRecord = (db) =>
  runMigrator(db, (migrator) => migrator.migrateTo(NO_MIGRATIONS));
