import { sql } from 'kysely';

export const up = (db) =>
  sql`
    create extension if not exists btree_gist;

    -- One row for each findable job, derived from its approved text by syncListings.
    create table listings (
      job_id text collate "C" primary key,
      published_ms double precision not null,
      monthly_max double precision not null,
      -- Declared NOT NULL, newer planners would drop the condition of listings_nearest_in_category.
      category smallint check (category is not null),
      tags integer not null,
      city text collate "C" not null,
      point cube not null,
      title text collate "C" not null,
      words text collate "C" not null,
      card text not null,
      station text not null,
      scoring text not null,
      keys tsvector not null
    ) with (toast_tuple_target = 4080);
    -- The planner is never asked to estimate these, and analysing them is slow.
    alter table listings alter keys set statistics 0, alter words set statistics 0,
      alter card set statistics 0, alter scoring set statistics 0;
    create index listings_newest on listings (published_ms, job_id)
      include (category, tags, monthly_max, title);
    create index listings_newest_in_city on listings (city, published_ms, job_id)
      include (category, tags, monthly_max, title);
    create index listings_newest_in_category on listings (city, category, published_ms, job_id)
      include (tags, monthly_max);
    create index listings_nearest on listings using gist (point)
      include (job_id, tags, monthly_max);
    -- The condition is always true. It keeps the planner from taking this index for a search
    -- without a category, which it would answer eight times more slowly than the one above.
    -- As a key, the city lets a walk that starts far away skip other cities' jobs.
    create index listings_nearest_in_category on listings using gist (category, point, city)
      include (job_id, tags, monthly_max) where category is not null;
    create index listings_keys on listings using gin (keys);

    -- Each listing's distance to the nearest station of every line that it is near.
    create table line_listings (
      chord_km double precision not null,
      monthly_max double precision not null,
      tags integer not null,
      category smallint not null,
      job_id text collate "C" not null,
      line_id text collate "C" not null,
      primary key (job_id, line_id)
    );
    create index line_listings_nearest on line_listings (line_id, chord_km, job_id)
      include (category, tags, monthly_max);

    create table saved_jobs (
      seeker_id text collate "C" not null references users,
      job_id text collate "C" not null references jobs,
      saved_at timestamptz not null,
      primary key (seeker_id, job_id)
    );
    create index on saved_jobs (seeker_id, saved_at, job_id);
  `.execute(db);
