import pg from 'pg';
import { newId } from '../db/ids.js';

/** Tests run on this PostgreSQL server where it is set, and on the embedded database otherwise. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export const onPostgresOnly = { skip: !POSTGRES_URL && 'needs TEST_DATABASE_URL' };

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `city_jobs_test_${newId()}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
