import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { Migrator } from 'kysely';

const folder = new URL('migrations/', import.meta.url);

async function getMigrations() {
  const files = await readdir(folder);
  const load = async (file) => [basename(file, '.js'), await import(new URL(file, folder))];
  return Object.fromEntries(await Promise.all(files.map(load)));
}

/** Kysely runs the missing migrations in one transaction, under a lock that all processes share. */
export async function migrate(db) {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
}
