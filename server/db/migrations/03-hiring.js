import { sql } from 'kysely';

export const up = (db) =>
  sql`
    create table licence_photos (
      id text collate "C" primary key,
      owner_user_id text collate "C" not null references users,
      jpeg bytea not null,
      created_at timestamptz not null
    );
    create index on licence_photos (owner_user_id);

    create table companies (
      id text collate "C" primary key,
      owner_user_id text collate "C" not null unique references users,
      name text not null,
      credit_code text not null,
      licence_image_url text not null,
      address text not null,
      contact_role text not null,
      lat double precision not null,
      lng double precision not null,
      status text not null check (status in ('pending', 'verified', 'rejected', 'suspended')),
      revision integer not null default 1,
      flags jsonb not null default '[]',
      -- The details that a reviewer last approved: all that seekers ever see.
      approved jsonb,
      verified_at timestamptz,
      reject_reason text,
      suspend_reason text,
      status_before_suspension text,
      credit_code_released boolean not null default false,
      reviewed_by text collate "C" references users,
      reviewed_at timestamptz,
      submitted_at timestamptz not null,
      created_at timestamptz not null,
      check (status <> 'verified' or approved is not null)
    );
    create index on companies (credit_code);
    create index on companies ((approved ->> 'creditCode'));
    create index on companies (created_at, id);
    create index companies_waiting on companies (submitted_at, id) where status = 'pending';

    create table jobs (
      id text collate "C" primary key,
      company_id text collate "C" not null references companies,
      title text not null,
      category text not null,
      pay_min double precision not null,
      pay_max double precision not null,
      pay_unit text not null,
      tags text[] not null,
      description text not null,
      requirements text not null,
      headcount integer not null,
      city text not null,
      district text not null,
      address text not null,
      lat double precision not null,
      lng double precision not null,
      near_station_ids text[] not null default '{}',
      status text not null check (
        status in ('draft', 'pending', 'live', 'paused', 'closed', 'rejected', 'removed')
      ),
      revision integer not null default 1,
      flags jsonb not null default '[]',
      -- The text that a reviewer last approved: all that seekers ever see.
      approved jsonb,
      approved_at timestamptz,
      published_at timestamptz,
      reject_reason text,
      submitted_at timestamptz,
      created_at timestamptz not null,
      updated_at timestamptz not null,
      check (status not in ('live', 'paused') or approved is not null)
    );
    create index on jobs (company_id, created_at, id);
    create index jobs_waiting on jobs (submitted_at, id) where status = 'pending';
    create index jobs_waiting_flagged on jobs (submitted_at, id)
      where status = 'pending' and flags <> '[]';

    create table reports (
      id text collate "C" primary key,
      job_id text collate "C" not null references jobs,
      reporter_id text collate "C" not null references users,
      reason text not null,
      note text not null,
      job_snapshot jsonb not null,
      status text not null check (status in ('open', 'actioned', 'dismissed')),
      created_at timestamptz not null
    );
    create unique index reports_one_open on reports (job_id, reporter_id) where status = 'open';
    create index reports_waiting on reports (created_at, id) where status = 'open';
    create index on reports (reporter_id);

    create table report_messages (
      report_id text collate "C" not null references reports,
      seq integer not null,
      sender_id text collate "C" not null references users,
      text text not null,
      sent_at timestamptz not null,
      primary key (report_id, seq)
    );
    create index on report_messages (sender_id);

    create table audit_log (
      id text collate "C" primary key,
      reviewer_id text collate "C" not null references users,
      action text not null,
      company_id text collate "C" not null references companies,
      job_id text collate "C" references jobs,
      report_id text collate "C" references reports,
      reason text,
      at timestamptz not null
    );
    create index on audit_log (company_id, at, id);
  `.execute(db);
