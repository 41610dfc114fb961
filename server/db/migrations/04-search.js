import { sql } from 'kysely';

export const up = (db) =>
  sql`
    create extension if not exists cube;
    create extension if not exists btree_gin;
    create extension if not exists btree_gist;

    create table listings (job_id text collate "C" primary key references jobs);

    create table saved_jobs (
      seeker_id text collate "C" not null references users,
      job_id text collate "C" not null references jobs,
      saved_at timestamptz not null,
      primary key (seeker_id, job_id)
    );
  `.execute(db);
