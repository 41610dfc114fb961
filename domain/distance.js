export const EARTH_RADIUS_KM = 6371.0088;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Great-circle distance between two WGS-84 points. Haversine stays exact for tiny distances. */
export function distanceKm(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The places, each with its `distanceKm` from `origin`, nearest first. */
export const byDistanceFrom = (origin, places) =>
  places
    .map((place) => ({ ...place, distanceKm: distanceKm(origin, place) }))
    .sort((a, b) => a.distanceKm - b.distanceKm);

/** A point as kilometres from the Earth's centre: straight-line order equals great-circle order. */
export function toCartesian({ lat, lng }) {
  const ring = EARTH_RADIUS_KM * Math.cos(toRadians(lat));
  return [
    ring * Math.cos(toRadians(lng)),
    ring * Math.sin(toRadians(lng)),
    EARTH_RADIUS_KM * Math.sin(toRadians(lat)),
  ];
}

export const arcToChordKm = (arcKm) =>
  2 * EARTH_RADIUS_KM * Math.sin(arcKm / (2 * EARTH_RADIUS_KM));

export const chordToArcKm = (chordKm) =>
  2 * EARTH_RADIUS_KM * Math.asin(chordKm / (2 * EARTH_RADIUS_KM));

export const NEARBY_RADII_KM = [1, 3, 5, 10];
export const STATION_RADIUS_KM = 1.5;
export const LANDMARK_RADIUS_KM = 3;
