import { sql } from 'kysely';

export const up = (db) =>
  sql`
    create table conversations (
      id text collate "C" primary key,
      job_id text collate "C" not null references jobs,
      seeker_id text collate "C" not null references users,
      employer_user_id text collate "C" not null references users,
      last_seq integer not null default 0,
      -- The time it was opened, until the first message.
      last_message_at timestamptz not null,
      seeker_opened boolean not null default false,
      employer_opened boolean not null default false,
      seeker_wrote boolean not null default false,
      phone_shared boolean not null default false,
      seeker_blocked boolean not null default false,
      employer_blocked boolean not null default false,
      seeker_read_seq integer not null default 0,
      employer_read_seq integer not null default 0,
      seeker_unread integer not null default 0,
      employer_unread integer not null default 0,
      created_at timestamptz not null,
      unique (seeker_id, job_id)
    );
    create index on conversations (employer_user_id, last_message_at, id);
    create index on conversations (job_id);

    create table messages (
      id text collate "C" not null,
      conversation_id text collate "C" not null references conversations,
      seq integer not null,
      sender_id text collate "C" not null references users,
      client_id text collate "C",
      kind text not null default 'text' check (kind in ('text', 'phone')),
      text text not null,
      flags jsonb not null default '[]',
      sent_at timestamptz not null,
      primary key (conversation_id, seq),
      unique (sender_id, conversation_id, client_id)
    );
  `.execute(db);
