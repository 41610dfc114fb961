import { chordToArcKm, LANDMARK_RADIUS_KM, STATION_RADIUS_KM } from '../../domain/distance.js';
import { splitTerms, synonymsOf } from '../../domain/matching/lexicon.js';
import { decodeCursor, toPage } from '../db/paging.js';
import { ApiError } from '../http/errors.js';
import { requireCity } from '../places/cities.js';
import { createAdviser } from './keyCounts.js';
import { nearestFirst } from './nearestFirst.js';
import { newestFirst } from './newestFirst.js';
import { createRunner } from './statements.js';

/** A synonym that contains another (保安员 and 保安) can find nothing more. */
const shortestOnly = (words) =>
  words.filter((word) => !words.some((other) => other !== word && word.includes(other)));

function toCardJson({ card, station, applied, chord_km: chordKm }) {
  const distanceKm = chordKm === undefined ? null : chordToArcKm(chordKm);
  return `${card.slice(0, -1)},"station":${station},"distanceKm":${distanceKm},"applied":${applied}}`;
}

/** Gives `searchJobs(seekerId, query)`, whose answer is a page of cards as JSON text. */
export function createSearch(context, loadAdviser = createAdviser(context)) {
  const run = createRunner(context.prepare);

  async function loadPlace(table, columns, id) {
    const [place] = await run(
      (bind) => `select ${columns} from ${table} where id = ${bind(id, 'text')}`,
    );
    if (!place) throw new ApiError('place_not_found');
    return place;
  }

  async function locate({ lat, lng, radiusKm, stationId, landmarkId, lineId }) {
    const around = async (table, id) => loadPlace(table, 'lat, lng', id);
    if (radiusKm) return { origin: { lat, lng }, radiusKm };
    if (stationId) {
      return { origin: await around('stations', stationId), radiusKm: STATION_RADIUS_KM };
    }
    if (landmarkId) {
      return { origin: await around('landmarks', landmarkId), radiusKm: LANDMARK_RADIUS_KM };
    }
    return lineId && { lineId };
  }

  return async function searchJobs(seekerId, query) {
    const { q, city, category, tags, payMin, limit, cursor } = query;
    const place = await locate(query);
    const order = place ? nearestFirst : newestFirst;
    const search = {
      ...{ seekerId, category, tags, payMin },
      ...(place ?? (city && { city: (await requireCity(context.db, city)).name })),
      terms: splitTerms(q).map((term) => shortestOnly(synonymsOf(term))),
      count: limit + 1,
    };
    const after = cursor ? decodeCursor(cursor, order.position) : undefined;
    const rows = await order.find({ run, shouldWalk: await loadAdviser() }, search, after);
    // A line needs no coordinates, so it is only looked for to explain an empty answer.
    if (search.lineId && rows.length === 0) await loadPlace('lines', 'id', search.lineId);

    const { items, nextCursor } = toPage(rows, limit, order.positionOf);
    return `{"items":[${items.map(toCardJson)}],"nextCursor":${JSON.stringify(nextCursor)}}`;
  };
}
