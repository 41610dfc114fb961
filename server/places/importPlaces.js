import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { findCity } from '../../domain/cities/index.js';
import { changedFields } from '../../domain/records.js';
import { publish } from '../db/events.js';
import { newId } from '../db/ids.js';
import { insertMany } from '../db/insertMany.js';
import { groupBy } from './groupBy.js';
import { centreOf, mergeRows, orderStops } from './mergeRows.js';
import { refreshNearStations } from './nearStations.js';
import { readPlaceFile } from './readPlaceFile.js';
import { romanise } from './spelling.js';

const storedIn = (trx, table, cities) =>
  trx
    .selectFrom(table)
    .selectAll()
    .where('city', '=', sql`any(${cities})`)
    .execute();

async function addUnknownCities(trx, rowsByCity) {
  const added = [];
  for (const [name, rows] of rowsByCity) {
    if (findCity(name)) continue;
    const spelling = romanise(name);
    const nameEn = spelling.pinyin.replace(/^./, (first) => first.toUpperCase());
    const isNew = await trx
      .insertInto('addedCities')
      .values({ name, nameEn, ...spelling, ...centreOf(rows) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('name')
      .executeTakeFirst();
    if (isNew) added.push(name);
  }
  return added;
}

/** Makes `records` all that is left of `stored`. A seeker's home station that goes is cleared. */
async function replace(trx, table, stored, records) {
  const kept = new Set(records.map(({ id }) => id));
  const gone = stored.map(({ id }) => id).filter((id) => !kept.has(id));
  await trx
    .deleteFrom(table)
    .where('id', '=', sql`any(${gone})`)
    .execute();
  await insertMany(trx, table, records, { upsert: true });
  return {
    count: records.length,
    added: records.length + gone.length - stored.length,
    removed: gone.length,
  };
}

async function storeLandmarks(trx, rows, cities) {
  const stored = await storedIn(trx, 'landmarks', cities);
  const landmarks = mergeRows(rows, stored).map(({ rows: [{ kind }], ...place }) => ({
    ...place,
    kind,
  }));
  return replace(trx, 'landmarks', stored, landmarks);
}

async function storeLines(trx, rows, cities, stationIdOf) {
  const keyOf = (city, name) => `${city}/${name}`;
  const stored = await storedIn(trx, 'lines', cities);
  const storedIds = new Map(stored.map(({ id, city, name }) => [keyOf(city, name), id]));
  const lines = [];
  const stops = [];
  for (const [key, own] of groupBy(rows, ({ city, line }) => keyOf(city, line))) {
    const lineId = storedIds.get(key) ?? newId();
    lines.push({ id: lineId, city: own[0].city, name: own[0].line, position: lines.length });
    orderStops(own).forEach((row, position) => {
      stops.push({ lineId, position, branch: row.branch, stationId: stationIdOf.get(row) });
    });
  }
  await trx
    .deleteFrom('lineStops')
    .where('lineId', '=', sql`any(${[...storedIds.values()]})`)
    .execute();
  await replace(trx, 'lines', stored, lines);
  await insertMany(trx, 'lineStops', stops);
  return lines.length;
}

/** Each station's lines, in a form that compares with `===`. */
async function loadLinesByStation(trx) {
  const { rows } = await sql`
    select station_id, string_agg(distinct line_id, ',' order by line_id) as lines
    from line_stops group by station_id`.execute(trx);
  return new Map(rows.map(({ stationId, lines }) => [stationId, lines]));
}

async function storeStations(trx, rows, cities) {
  const stored = await storedIn(trx, 'stations', cities);
  const linesBefore = await loadLinesByStation(trx);
  const merged = mergeRows(rows, stored);
  const stationIdOf = new Map(merged.flatMap(({ id, rows: own }) => own.map((row) => [row, id])));
  const stations = merged.map(({ rows: _rows, ...station }) => station);
  const counts = await replace(trx, 'stations', stored, stations);
  const lines = await storeLines(trx, rows, cities, stationIdOf);

  const before = new Map(stored.map((station) => [station.id, station]));
  const linesNow = await loadLinesByStation(trx);
  const altered = stations.filter(
    (station) =>
      linesBefore.get(station.id) !== linesNow.get(station.id) ||
      changedFields(before.get(station.id) ?? station, station, ['name', 'nameEn', 'lat', 'lng'])
        .length > 0,
  );
  const jobsUpdated = await refreshNearStations(trx, new Set(altered.map(({ id }) => id)));
  return { ...counts, lines, jobsUpdated };
}

/** Replaces the stations or the landmarks of every city that `rows` name. */
export async function storePlaces(trx, { kind, rows }) {
  // Every write to a job locks its company first, so this waits for those and for other imports.
  await sql`lock table companies in exclusive mode`.execute(trx);
  const rowsByCity = groupBy(rows, ({ city }) => city);
  const cities = [...rowsByCity.keys()];
  const addedCities = await addUnknownCities(trx, rowsByCity);
  const counts = await (kind === 'stations' ? storeStations : storeLandmarks)(trx, rows, cities);
  await publish(trx, 'places.changed');
  return { kind, cities, addedCities, ...counts };
}

function describeImport({ kind, count, lines, cities, added, removed, jobsUpdated, addedCities }) {
  const counted = (number, one, many = `${one}s`) => `${number} ${number === 1 ? one : many}`;
  const onLines = lines ? ` on ${counted(lines, 'line')}` : '';
  return [
    `Imported ${counted(count, kind.slice(0, -1))}${onLines} in ${counted(cities.length, 'city', 'cities')}: ${added} new, ${removed} removed.`,
    jobsUpdated > 0 && `Updated the nearest stations of ${counted(jobsUpdated, 'job')}.`,
    addedCities.length > 0 && `Added cities that were not known: ${addedCities.join(', ')}.`,
  ]
    .filter(Boolean)
    .join('\n');
}

/**
 * Imports a CSV or Overpass file, all or nothing. Gives the counts, and a `message` to print. A
 * fault in the file is an Error whose one-line message names the row.
 */
export async function importPlaces({ db }, file, { datum } = {}) {
  const places = readPlaceFile(await readFile(file), datum);
  const summary = await db.transaction().execute((trx) => storePlaces(trx, places));
  await sql`analyze stations, lines, line_stops, landmarks`.execute(db);
  return { ...summary, message: describeImport(summary) };
}
