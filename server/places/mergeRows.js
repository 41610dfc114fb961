import { distanceKm } from '../../domain/distance.js';
import { foldText } from '../../domain/text/fold.js';
import { toCube } from '../db/cube.js';
import { newId } from '../db/ids.js';
import { groupBy } from './groupBy.js';
import { spellingsOf } from './spelling.js';

const SAME_PLACE_KM = 1;

export function centreOf(points) {
  const mean = (axis) => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { lat: Number(mean('lat').toFixed(7)), lng: Number(mean('lng').toFixed(7)) };
}

const nameKey = ({ city, name }) => `${city}/${foldText(name)}`;
const isSamePlace = (a, b) => distanceKm(a, b) <= SAME_PLACE_KM;

function cluster(namesakes) {
  let clusters = [];
  for (const row of namesakes) {
    const touching = clusters.filter((rows) => rows.some((other) => isSamePlace(row, other)));
    clusters = [...clusters.filter((rows) => !touching.includes(rows)), [...touching.flat(), row]];
  }
  return clusters;
}

/**
 * Makes one place of the rows that share a city and a name and lie within 1 km. A place keeps the
 * id of the stored one that it stands for. Each comes with the `rows` that it was made of.
 */
export function mergeRows(rows, stored) {
  const storedByName = groupBy(stored, nameKey);
  return [...groupBy(rows, nameKey)].flatMap(([key, namesakes]) => {
    const clusters = cluster(namesakes);
    const unclaimed = storedByName.get(key) ?? [];
    // With no namesake to be mistaken for, a place keeps its id however far it was corrected.
    const isOnlyOne = clusters.length === 1 && unclaimed.length === 1;
    return clusters.map((members) => {
      const centre = centreOf(members);
      unclaimed.sort((a, b) => distanceKm(a, centre) - distanceKm(b, centre));
      const isStored = isOnlyOne || (unclaimed.length > 0 && isSamePlace(unclaimed[0], centre));
      const { city, name } = members[0];
      const nameEn = members.find((member) => member.nameEn)?.nameEn ?? null;
      const id = isStored ? unclaimed.shift().id : newId();
      return {
        id,
        city,
        name,
        nameEn,
        ...spellingsOf(name, nameEn),
        ...centre,
        point: toCube(centre),
        rows: members,
      };
    });
  });
}

/** A line's rows in travel order. Branches may share one numbering or each have their own. */
export function orderStops(rows) {
  const seen = new Map();
  for (const row of rows) {
    const key = `${row.branch}/${row.seq}`;
    const other = seen.get(key);
    if (other && other.name !== row.name) {
      throw new Error(
        `${row.where}: seq ${row.seq} of ${row.line} is already used by ${other.name}.`,
      );
    }
    seen.set(key, other ?? row);
  }
  const stops = [...seen.values()].sort((a, b) => a.seq - b.seq);
  const sharesNumbering = new Set(stops.map(({ seq }) => seq)).size === stops.length;
  return sharesNumbering ? stops : [...groupBy(stops, ({ branch }) => branch).values()].flat();
}
