import { sql } from 'kysely';

export const up = (db) =>
  sql`
    create table meta (key text primary key, value text not null);

    create table users (
      id text collate "C" primary key,
      phone text unique,
      role text check (role in ('seeker', 'employer', 'reviewer')),
      privacy_accepted_version text,
      push_token text,
      created_at timestamptz not null,
      deleted_at timestamptz,
      purged_at timestamptz
    );
    create index users_to_purge on users (deleted_at)
      where deleted_at is not null and purged_at is null;

    create table sessions (
      id text collate "C" primary key,
      user_id text collate "C" not null references users,
      refresh_hash text not null unique,
      previous_refresh_hash text unique,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table sign_in_codes (
      id text collate "C" primary key,
      phone_hash text collate "C" not null,
      address_hash text collate "C" not null,
      code_hash text,
      tries integer not null default 0,
      sent_at timestamptz not null
    );
    create index on sign_in_codes (phone_hash, sent_at);
    create index on sign_in_codes (address_hash, sent_at);
  `.execute(db);
