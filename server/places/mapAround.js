import { sql } from 'kysely';
import { distanceKm } from '../../domain/distance.js';
import { groupBy } from './groupBy.js';
import townTable from './townTable.js';

// About 45 km each way, which holds the largest metro network from its centre.
const REACH_DEGREES = 0.45;
const MOST = { stations: 600, landmarks: 150, towns: 60 };

const TOWNS = townTable.split('\n').map((row) => {
  const [name, nameEn, lat, lng] = row.split('|');
  return { name, nameEn, lat: Number(lat), lng: Number(lng) };
});

const nearest = (db, table, { lat, lng }) =>
  db
    .selectFrom(table)
    .selectAll()
    .where((where) => where.between('lat', lat - REACH_DEGREES, lat + REACH_DEGREES))
    .where((where) => where.between('lng', lng - REACH_DEGREES, lng + REACH_DEGREES))
    .orderBy(sql`(lat - ${lat}) ^ 2 + ((lng - ${lng}) * cosd(${lat})) ^ 2`)
    .limit(MOST[table])
    .execute();

/** Stops are joined in order, except where the branch changes. */
function toPaths(stops) {
  const paths = [];
  stops.forEach(({ branch, lat, lng }, at) => {
    if (branch !== stops[at - 1]?.branch) paths.push([]);
    paths.at(-1).push([lat, lng]);
  });
  return paths;
}

async function linesThrough(db, stations) {
  const stops = await db
    .selectFrom('lineStops')
    .innerJoin('lines', 'lines.id', 'lineId')
    .innerJoin('stations', 'stations.id', 'stationId')
    .select(['lineId', 'lines.name', 'branch', 'lat', 'lng'])
    .where(
      'lineId',
      'in',
      sql`(select line_id from line_stops where station_id = any(${stations.map(({ id }) => id)}))`,
    )
    .orderBy('lines.position')
    .orderBy('lineStops.position')
    .execute();
  return [...groupBy(stops, ({ lineId }) => lineId)].map(([id, own]) => ({
    id,
    name: own[0].name,
    paths: toPaths(own),
  }));
}

/** What the app draws where it has no map provider: our own places around a point, nearest first. */
export async function mapAround(db, point) {
  const stations = await nearest(db, 'stations', point);
  return {
    stations,
    lines: await linesThrough(db, stations),
    landmarks: await nearest(db, 'landmarks', point),
    towns: TOWNS.map((town) => ({ ...town, km: distanceKm(point, town) }))
      .sort((a, b) => a.km - b.km)
      .slice(0, MOST.towns),
  };
}
