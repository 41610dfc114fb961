import * as z from 'zod';
import { id } from '../../domain/schemas/fields.js';
import { allOf, anyOf, inCity, passingFilters, termInText, termInTitle } from '../listings/keys.js';
import {
  every,
  first,
  hasKeys,
  holdsTerms,
  passesFilters,
  withCards,
  withWords,
} from './statements.js';

// A listing's rank says how many of the terms are in its title.
const [NONE, SOME, ALL] = [0, 1, 2];
const ORDER = 'rank desc, published_ms desc, job_id desc';
const START = [ALL, Number.MAX_SAFE_INTEGER, ''];
// A walk gives up after this many listings for each one wanted.
const STEPS_PER_RESULT = 200;

function rankOf(bind, terms) {
  if (terms.length === 0) return ALL;
  const hits = holdsTerms(bind, 'title', terms);
  return `case when ${every(hits)} then ${ALL}
    ${terms.length > 1 ? `when ${hits.join(' or ')} then ${SOME}` : ''} else ${NONE} end`;
}

/** Each rank that a search can have, best first, with the keys that its listings must hold. */
function listRanks(terms) {
  const inTitle = terms.map(termInTitle);
  const inText = terms.map(termInText);
  return [
    { rank: ALL, keys: inTitle },
    terms.length > 1 && { rank: SOME, keys: [...inText, anyOf(...inTitle)] },
    terms.length > 0 && { rank: NONE, keys: inText },
  ].filter(Boolean);
}

const isOlder = (bind, [, publishedMs, jobId]) =>
  `(published_ms, job_id) < (${bind(publishedMs, 'float8')}, ${bind(jobId, 'text')})`;

const isInCity = (bind, city) => city && `city = ${bind(city, 'text')}`;

/** The first listings of the rank at `after`, among the next newest. Titles alone need no row. */
const walk = (search, after) => (bind) => {
  const { terms, city, count } = search;
  const [rank] = after;
  const matches =
    rank === ALL
      ? holdsTerms(bind, 'title', terms)
      : [...holdsTerms(bind, 'words', terms), `${rankOf(bind, terms)} = ${rank}`];
  const found = `
    select job_id, published_ms, ${rank} as rank
    from (select * from listings where ${every(isInCity(bind, city), isOlder(bind, after))}
          order by published_ms desc, job_id desc ${first(bind, count * STEPS_PER_RESULT)}) newest
    where ${every(passesFilters(bind, search), matches)}
    order by published_ms desc, job_id desc ${first(bind, count)}`;
  return withCards(bind, search, found, ORDER);
};

/** The first listings that have `keys`, from `after` down to `lowestRank`. */
const lookUp = (search, keys, after, lowestRank) => (bind) => {
  const { terms, city, count } = search;
  const rank = bind(after[0], 'integer');
  const ranked = `
    select * from (
      select job_id, published_ms, ${rankOf(bind, terms)} as rank
      from (select * from listings where ${hasKeys(bind, keys)} offset 0) candidates
      where ${every(isInCity(bind, city), passesFilters(bind, search))} offset 0) scoped
    where rank >= ${bind(lowestRank, 'integer')}
      and (rank < ${rank} or rank = ${rank} and ${isOlder(bind, after)})`;
  const found = `
    select job_id, published_ms, rank from (${withWords(ranked, ORDER)}) matches
    where ${every(holdsTerms(bind, 'words', terms))} order by ${ORDER} ${first(bind, count)}`;
  return withCards(bind, search, found, ORDER);
};

/** With no key to look up by, only the pay can turn listings away, and few. */
const walkAll = (search, after) => (bind) => {
  const found = `
    select job_id, published_ms, ${ALL} as rank from listings
    where ${every(isOlder(bind, after), passesFilters(bind, search))}
    order by published_ms desc, job_id desc ${first(bind, search.count)}`;
  return withCards(bind, search, found, ORDER);
};

async function find({ run, adviser }, search, after = START) {
  const { terms, count } = search;
  const scope = allOf(inCity(search.city));
  const filters = passingFilters(search);
  const anywhere = allOf(filters, ...terms.map(termInText));
  if (allOf(scope, anywhere).all.length === 0) return run(walkAll(search, after));

  const lookUpBy = (wanted, from, lowestRank) =>
    run(lookUp(search, adviser.chooseKeys(scope, wanted), from, lowestRank));
  const shouldWalk = (wanted, reads) => adviser.shouldWalk(scope, wanted, count, reads);
  const ranks = listRanks(terms)
    .filter(({ rank }) => rank <= after[0])
    .map(({ rank, keys }) => {
      const wanted = allOf(filters, ...keys);
      return { rank, wanted, walks: shouldWalk(wanted, rank === ALL ? 'index' : 'text') };
    });
  if (!ranks.some(({ walks }) => walks)) return lookUpBy(anywhere, after, NONE);

  const rows = [];
  for (const { rank, wanted, walks } of ranks) {
    const from = rank === after[0] ? after : START.with(0, rank);
    const fillsPage = (more) => rows.length + more.length >= count;
    const walked = walks ? await run(walk(search, from)) : [];
    if (fillsPage(walked)) return [...rows, ...walked];
    rows.push(...(await lookUpBy(wanted, from, rank)));
    if (fillsPage([])) break;
  }
  // A job that was edited between two of the statements could be under two ranks.
  return rows.filter((row, at) => rows.findIndex((other) => other.job_id === row.job_id) === at);
}

/** Searches with no location: title hits first, then the newest. */
export const newestFirst = {
  find,
  position: z.tuple([z.literal([NONE, SOME, ALL]), z.int(), id]),
  positionOf: (row) => [row.rank, row.published_ms, row.job_id],
};
