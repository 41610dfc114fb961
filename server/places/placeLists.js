import { sql } from 'kysely';
import * as z from 'zod';
import { foldName } from '../../domain/text/fold.js';
import { decodeCursor, toPage } from '../db/paging.js';
import { notFound } from '../http/errors.js';

// These lists are short and change only on import, so a cursor is simply an offset.
const offsetCursor = z.tuple([z.int().min(0).max(1_000_000)]);

async function pageByOffset({ limit, cursor }, fetch) {
  const [offset] = cursor ? decodeCursor(cursor, offsetCursor) : [0];
  return toPage(await fetch(offset, limit + 1), limit, () => [offset + limit]);
}

const pageOf = (query, paging) =>
  pageByOffset(paging, (offset, count) => query.offset(offset).limit(count).execute());

const inCity = (query, city) => (city ? query.where('city', '=', city) : query);

/** A whole spelling ranks first, then the start of one, then any part. */
function matching(query, typed = '') {
  const key = foldName(typed);
  if (!key) return query;
  const lacks = (text) => sql`(strpos(search_text, ${text}) = 0)`;
  return query
    .where(sql`not ${lacks(key)}`)
    .orderBy(lacks(`|${key}|`))
    .orderBy(lacks(`|${key}`));
}

export async function listCities(db, cities, paging) {
  const page = await pageByOffset(paging, (offset, count) => cities.slice(offset, offset + count));
  // min() is one index probe, where EXISTS scans the whole table for a city that has no places.
  const has = (table) =>
    sql`(select min(pinyin) from ${sql.table(table)} where city = name_asked) is not null`;
  const { rows } = await sql`
    select ${has('stations')} as has_metro, ${has('landmarks')} as has_landmarks
    from unnest(${page.items.map(({ name }) => name)}::text[]) with ordinality as asked (name_asked, at)
    order by at`.execute(db);
  return { ...page, items: page.items.map((city, at) => ({ ...city, ...rows[at] })) };
}

export const listLines = (db, { city, ...paging }) =>
  pageOf(
    inCity(db.selectFrom('lines').selectAll(), city).orderBy('city').orderBy('position'),
    paging,
  );

const linesAtStation = sql`(
  select coalesce(json_agg(json_build_object('id', id, 'name', name) order by position), '[]')
  from lines where id in (select line_id from line_stops where station_id = stations.id))`;

export async function listStations(db, { city, lineId, q, ...paging }) {
  let query = inCity(
    db.selectFrom('stations').selectAll().select(linesAtStation.as('lines')),
    city,
  );
  if (lineId) {
    await db
      .selectFrom('lines')
      .select('id')
      .where('id', '=', lineId)
      .executeTakeFirstOrThrow(notFound);
    const stops = db.selectFrom('lineStops').where('lineId', '=', lineId);
    // A loop line may list its first station again at the end.
    const firstStop = stops
      .select(sql`min(position)`.as('first'))
      .where(sql`station_id = stations.id`);
    query = query.where('id', 'in', stops.select('stationId')).orderBy(firstStop);
  }
  return pageOf(matching(query, q).orderBy('pinyin').orderBy('id'), paging);
}

export function listLandmarks(db, { city, q, ...paging }) {
  const query = inCity(db.selectFrom('landmarks').selectAll(), city);
  return pageOf(matching(query, q).orderBy('pinyin').orderBy('id'), paging);
}
