import { sql } from 'kysely';

export const up = (db) =>
  sql`
    create table conversations (
      id text collate "C" primary key,
      job_id text collate "C" not null references jobs,
      seeker_id text collate "C" not null references users,
      employer_user_id text collate "C" not null references users,
      last_seq integer not null default 0,
      last_message_at timestamptz,
      created_at timestamptz not null,
      unique (seeker_id, job_id)
    );
    create index on conversations (employer_user_id);

    create table messages (
      id text collate "C" not null,
      conversation_id text collate "C" not null references conversations,
      seq integer not null,
      sender_id text collate "C" not null references users,
      client_id text,
      text text not null,
      flags jsonb not null default '[]',
      sent_at timestamptz not null,
      primary key (conversation_id, seq)
    );
  `.execute(db);
