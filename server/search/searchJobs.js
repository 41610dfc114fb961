import { chordToArcKm, LANDMARK_RADIUS_KM, STATION_RADIUS_KM } from '../../domain/distance.js';
import { splitTerms, synonymsOf } from '../../domain/matching/lexicon.js';
import { decodeCursor, toPage } from '../db/paging.js';
import { ApiError } from '../http/errors.js';
import { requireCity } from '../places/cities.js';
import { createAdviser } from './adviser.js';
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

/** The station, landmark or line that a query names, and how far it reaches. */
function placeIn({ stationId, landmarkId, lineId, radiusKm }) {
  if (stationId)
    return { place: { table: 'stations', id: stationId }, radiusKm: STATION_RADIUS_KM };
  if (landmarkId) {
    return { place: { table: 'landmarks', id: landmarkId }, radiusKm: LANDMARK_RADIUS_KM };
  }
  return { place: lineId && { table: 'lines', id: lineId }, radiusKm };
}

/**
 * Gives `searchJobs(user, query, recheckSession)`, whose answer is a page of cards as JSON text.
 * The session and the place are read with the page, and only an empty one needs them explained.
 */
export function createSearch(context, currentAdviser = createAdviser(context)) {
  const run = createRunner(context.prepare);

  async function loadPlace({ table, id }, columns) {
    const [place] = await run(
      (bind) => `select ${columns} from ${table} where id = ${bind(id, 'text')}`,
    );
    if (!place) throw new ApiError('place_not_found');
    return place;
  }

  async function describeSearch(user, query) {
    const { q, city, lat, lng, lineId, category, tags, payMin, limit } = query;
    const { place, radiusKm } = placeIn(query);
    const terms = splitTerms(q).map((term) => shortestOnly(synonymsOf(term)));
    const search = {
      user,
      place,
      radiusKm,
      lineId,
      terms,
      category,
      tags,
      payMin,
      count: limit + 1,
    };
    if (lat !== undefined) search.origin = { lat, lng };
    // Words are looked up by the map cells around the place.
    else if (radiusKm && terms.length > 0) search.origin = await loadPlace(place, 'lat, lng');
    else if (city && !place) search.city = (await requireCity(context.db, city)).name;
    return search;
  }

  return async function searchJobs(user, query, recheckSession) {
    const search = await describeSearch(user, query);
    const order = search.radiusKm || search.lineId ? nearestFirst : newestFirst;
    const after = query.cursor ? decodeCursor(query.cursor, order.position) : undefined;
    const rows = await order.find({ run, adviser: currentAdviser() }, search, after);
    if (rows.length === 0) {
      await recheckSession();
      if (search.place) await loadPlace(search.place, 'id');
    }
    const { items, nextCursor } = toPage(rows, query.limit, order.positionOf);
    return `{"items":[${items.map(toCardJson)}],"nextCursor":${JSON.stringify(nextCursor)}}`;
  };
}
