import { sql } from 'kysely';
import { distanceKm, STATION_RADIUS_KM } from '../../domain/distance.js';
import { syncListingStations } from '../listings/syncListings.js';
import { groupBy } from './groupBy.js';

// More than the station radius, in latitude or longitude, anywhere in China.
const BOX_DEGREES = 0.025;
const JOBS_AT_A_TIME = 5000;

const selectStations = (db) => db.selectFrom('stations').select(['id', 'lat', 'lng']);

const idsWithinReach = (stations, point) =>
  stations
    .map((station) => ({ id: station.id, km: distanceKm(point, station) }))
    .filter(({ km }) => km <= STATION_RADIUS_KM)
    .sort((a, b) => a.km - b.km)
    .map(({ id }) => id);

/** The stations within walking distance of a point, nearest first. */
export async function findNearStationIds(db, point) {
  const stations = await selectStations(db)
    .where((eb) => eb.between('lat', point.lat - BOX_DEGREES, point.lat + BOX_DEGREES))
    .where((eb) => eb.between('lng', point.lng - BOX_DEGREES, point.lng + BOX_DEGREES))
    .execute();
  return idsWithinReach(stations, point);
}

/** The same answer for many points: the stations are read once and kept in a grid. */
export async function loadStationFinder(db) {
  const cellOf = ({ lat, lng }, north = 0, east = 0) =>
    `${Math.floor(lat / BOX_DEGREES) + north},${Math.floor(lng / BOX_DEGREES) + east}`;
  const grid = groupBy(await selectStations(db).execute(), (station) => cellOf(station));
  const steps = [-1, 0, 1];
  return (point) =>
    idsWithinReach(
      steps.flatMap((north) => steps.flatMap((east) => grid.get(cellOf(point, north, east)) ?? [])),
      point,
    );
}

/**
 * Brings every job's stations, and its listing, up to date. `alteredIds` are the stations that
 * kept their id but moved, were renamed or changed lines. Gives the number of jobs that changed.
 */
export async function refreshNearStations(trx, alteredIds) {
  const findNear = await loadStationFinder(trx);
  let changed = 0;
  for (let lastId = ''; ;) {
    // Seekers see these stations, so they follow the approved pin once there is one.
    const jobs = await trx
      .selectFrom('jobs')
      .select(['id', 'nearStationIds'])
      .select(sql`coalesce((approved ->> 'lat')::float8, lat)`.as('lat'))
      .select(sql`coalesce((approved ->> 'lng')::float8, lng)`.as('lng'))
      .where('id', '>', lastId)
      .orderBy('id')
      .limit(JOBS_AT_A_TIME)
      .execute();
    if (jobs.length === 0) return changed;
    lastId = jobs.at(-1).id;

    const updates = jobs.flatMap((job) => {
      const near = findNear(job);
      const isStale =
        near.join() !== job.nearStationIds.join() || near.some((id) => alteredIds.has(id));
      return isStale ? [{ id: job.id, near }] : [];
    });
    if (updates.length === 0) continue;
    await sql`
      update jobs set near_station_ids = fresh.near
      from json_to_recordset(${JSON.stringify(updates)}::text::json) as fresh (id text, near text[])
      where jobs.id = fresh.id`.execute(trx);
    await syncListingStations(trx, { jobIds: updates.map(({ id }) => id) });
    changed += updates.length;
  }
}
