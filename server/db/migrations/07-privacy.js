import { sql } from 'kysely';

export const up = (db) =>
  sql`
    create table privacy_versions (
      version text primary key,
      position integer not null unique,
      lists jsonb not null,
      built_in boolean not null default false,
      published_at timestamptz not null
    );

    create table privacy_acceptances (
      user_id text collate "C" not null references users,
      version text not null references privacy_versions,
      accepted_at timestamptz not null,
      primary key (user_id, version)
    );

    create table disclosures (
      id text collate "C" primary key,
      seeker_id text collate "C" not null references users,
      company_id text collate "C" not null references companies,
      data text not null,
      occasion text not null,
      at timestamptz not null
    );
    create index on disclosures (seeker_id, at, id);

    -- The export and the purge find a person's rows through these.
    create index on reports (job_id);
    create index on audit_log (reviewer_id, at, id);
    create index on audit_log (report_id) where report_id is not null;
  `.execute(db);
