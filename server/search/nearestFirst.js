import * as z from 'zod';
import { arcToChordKm } from '../../domain/distance.js';
import { id } from '../../domain/schemas/fields.js';
import { toCube } from '../db/cube.js';
import { allOf, nearPoint, passingFilters, termInText } from '../listings/keys.js';
import {
  every,
  first,
  hasKeys,
  holdsTerms,
  inIndexOrder,
  isInCategory,
  passesFilters,
  withCards,
  withWords,
} from './statements.js';

// Distances here are straight lines through the Earth, which sort as great circles do.
const ORDER = 'chord_km, job_id';
const START = [-1, ''];
// A micrometre: rounding must not push out a job that lies exactly on the radius.
const ROUNDING_KM = 1e-9;

const isPast = (bind, [chordKm, jobId]) =>
  `(chord_km, job_id) > (${bind(chordKm, 'float8')}, ${bind(jobId, 'text')})`;

const matches = (bind, search) => [
  ...passesFilters(bind, search),
  ...holdsTerms(bind, 'words', search.terms),
];

const withKeys = (bind, keys) =>
  `(select * from listings where ${hasKeys(bind, keys)} offset 0) candidates`;

/** With `keys`, the listings are looked up and sorted; without, the index yields them in order. */
const aroundPoint = (search, after, keys) => (bind) => {
  const { origin, place, radiusKm, category, count } = search;
  const centre = origin
    ? bind(toCube(origin), 'cube')
    : `(select point from ${place.table} where id = ${bind(place.id, 'text')})`;
  const reach = bind(arcToChordKm(radiusKm) + ROUNDING_KM, 'float8');
  const chord = `point <-> ${centre} as chord_km`;
  const inBox = `point <@ cube_enlarge(${centre}, ${reach}, 3)`;
  const source = keys
    ? withWords(
        `select job_id, category, tags, monthly_max, ${chord} from ${withKeys(bind, keys)}
         where ${inBox}`,
        'chord_km',
      )
    : inIndexOrder(
        bind,
        `select *, ${chord} from listings where ${every(inBox, isInCategory(bind, category))}
         order by chord_km`,
      );
  // The index knows nothing of ids, so everything as near as the last row is fetched, then sorted.
  const found = `
    select * from (
      select job_id, chord_km from (${source}) measured
      where ${every(matches(bind, search), isPast(bind, after))}
      order by chord_km fetch first ${bind(count, 'bigint')} rows with ties) nearest
    where chord_km <= ${reach} order by ${ORDER} ${first(bind, count)}`;
  return withCards(bind, search, found, ORDER);
};

const alongLine = (search, after, keys) => (bind) => {
  const { lineId, count } = search;
  const onLine = `line_id = ${bind(lineId, 'text')}`;
  const inOrder = () =>
    inIndexOrder(
      bind,
      `select *, (select words from listings where job_id = near.job_id) from line_listings near
       where ${onLine} and ${isPast(bind, after)} order by ${ORDER}`,
    );
  const lookedUp = () => `
    select * from ${withKeys(bind, keys)}, lateral (
      select chord_km from line_listings
      where job_id = candidates.job_id and ${onLine} and ${isPast(bind, after)} offset 0) near`;
  const found = `
    select job_id, chord_km from (${keys ? lookedUp() : inOrder()}) measured
    where ${every(matches(bind, search))} order by ${ORDER} ${first(bind, count)}`;
  return withCards(bind, search, found, ORDER);
};

function find({ run, adviser }, search, after = START) {
  const { lineId, origin, radiusKm, terms, count } = search;
  const select = lineId ? alongLine : aroundPoint;
  // The ordered indexes hold every filter, and the radius bounds a walk through them.
  if (terms.length === 0) return run(select(search, after));
  const scope = allOf(origin && nearPoint(origin, radiusKm));
  const wanted = allOf(passingFilters(search), ...terms.map(termInText));
  if (adviser.shouldWalk(scope, wanted, count, 'text')) return run(select(search, after));
  return run(select(search, after, adviser.chooseKeys(scope, wanted)));
}

/** Searches around a point or along a line: by distance, then id. */
export const nearestFirst = {
  find,
  position: z.tuple([z.number().min(0).max(100), id]),
  positionOf: (row) => [row.chord_km, row.job_id],
};
