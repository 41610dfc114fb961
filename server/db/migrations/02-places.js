import { sql } from 'kysely';

export const up = (db) =>
  sql`
    create extension if not exists cube;

    create table added_cities (
      name text primary key,
      name_en text not null,
      pinyin text collate "C" not null,
      initials text not null,
      lat double precision not null,
      lng double precision not null
    );

    create table lines (
      id text collate "C" primary key,
      city text not null,
      name text not null,
      position integer not null,
      unique (city, name)
    );

    create table stations (
      id text collate "C" primary key,
      city text not null,
      name text not null,
      name_en text,
      pinyin text collate "C" not null default '',
      search_text text not null default '',
      lat double precision not null,
      lng double precision not null,
      point cube not null
    );
    create index on stations (city, pinyin, id);
    create index on stations (lat, lng);

    create table line_stops (
      line_id text collate "C" not null references lines on delete cascade,
      position integer not null,
      branch text not null default '',
      station_id text collate "C" not null references stations on delete cascade,
      primary key (line_id, position)
    );
    create index on line_stops (station_id);

    create table landmarks (
      id text collate "C" primary key,
      city text not null,
      name text not null,
      name_en text,
      kind text not null default '',
      pinyin text collate "C" not null default '',
      search_text text not null default '',
      lat double precision not null,
      lng double precision not null,
      point cube not null
    );
    create index on landmarks (city, pinyin, id);
    create index on landmarks (lat, lng);
  `.execute(db);
