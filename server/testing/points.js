import { EARTH_RADIUS_KM } from '../../domain/distance.js';

const RADIANS = Math.PI / 180;

/** The point `km` along a great circle from `from`; north unless a bearing in degrees is given. */
export function pointAt(from, km, bearing = 0) {
  const { sin, cos, asin, atan2 } = Math;
  const [start, arc, turn] = [from.lat * RADIANS, km / EARTH_RADIUS_KM, bearing * RADIANS];
  const end = asin(sin(start) * cos(arc) + cos(start) * sin(arc) * cos(turn));
  const east = atan2(sin(turn) * sin(arc) * cos(start), cos(arc) - sin(start) * sin(end));
  return { lat: end / RADIANS, lng: from.lng + east / RADIANS };
}
