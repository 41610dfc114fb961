import { distanceKm, STATION_RADIUS_KM } from '../../domain/distance.js';

// More than the station radius, in latitude or longitude, anywhere in China.
const BOX_DEGREES = 0.025;

/** The stations within walking distance of a point, nearest first. */
export async function findNearStationIds(db, point) {
  const stations = await db
    .selectFrom('stations')
    .select(['id', 'lat', 'lng'])
    .where((eb) => eb.between('lat', point.lat - BOX_DEGREES, point.lat + BOX_DEGREES))
    .where((eb) => eb.between('lng', point.lng - BOX_DEGREES, point.lng + BOX_DEGREES))
    .execute();
  return stations
    .map((station) => ({ id: station.id, km: distanceKm(point, station) }))
    .filter(({ km }) => km <= STATION_RADIUS_KM)
    .sort((a, b) => a.km - b.km)
    .map(({ id }) => id);
}
