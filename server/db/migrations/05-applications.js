import { sql } from 'kysely';

export const up = (db) =>
  sql`
    create table seeker_profiles (
      user_id text collate "C" primary key references users,
      name text,
      gender text,
      birth_year integer,
      city text,
      home_lat double precision,
      home_lng double precision,
      station_id text collate "C" references stations on delete set null,
      categories text[] not null default '{}',
      pay_min integer,
      needs_housing boolean not null default false,
      tags text[] not null default '{}',
      visible_to_employers boolean not null default false,
      personalised_picks boolean not null default true,
      experience jsonb not null default '[]',
      summary text not null default '',
      refreshed_at timestamptz,
      last_digest_at timestamptz,
      created_at timestamptz not null
    );
    create index talent_by_refresh on seeker_profiles (coalesce(refreshed_at, created_at), user_id)
      where visible_to_employers;
    create index talent_by_city
      on seeker_profiles (city, coalesce(refreshed_at, created_at), user_id)
      where visible_to_employers;
    create index talent_by_category on seeker_profiles using gin (categories)
      where visible_to_employers;
    create index on seeker_profiles (station_id) where station_id is not null;

    create table applications (
      id text collate "C" primary key,
      job_id text collate "C" not null references jobs,
      seeker_id text collate "C" not null references users,
      company_id text collate "C" not null references companies,
      status text not null,
      resume_snapshot jsonb,
      job_snapshot jsonb not null,
      timeline jsonb not null default '[]',
      sent_at timestamptz not null,
      updated_at timestamptz not null,
      unique (seeker_id, job_id)
    );
    create index on applications (seeker_id, sent_at, id);
    create index on applications (job_id, sent_at, id);
    create index on applications (company_id, sent_at, id);
    create index on applications (company_id, status, sent_at, id);
    -- Without it the planner expects few applicants for a job and its company, and reads them all.
    create statistics applications_of_job (mcv) on job_id, company_id from applications;
  `.execute(db);
