import { toCube } from '../db/cube.js';
import { categoryCode, tagBits } from '../listings/codes.js';
import { every } from '../search/statements.js';

const MOST_CANDIDATES = 1000;
const HALF = MOST_CANDIDATES / 2;
const NEWEST = 'published_ms desc, job_id desc';

const isOpenTo = (bind, { userId, city }) => [
  `city = ${bind(city, 'text')}`,
  `job_id not in (select job_id from applications where seeker_id = ${bind(userId, 'text')})`,
];

const isCandidate = (bind, seeker) => [
  ...isOpenTo(bind, seeker),
  `~tags & ${bind(tagBits(seeker.needsHousing ? ['housing'] : []), 'integer')} = 0`,
];

const categoriesOf = (bind, { categories }) =>
  `unnest(${bind(categories.map(categoryCode), 'smallint[]')}) as chosen`;

/** The first `limit` by `order`, from the first `limit` of each category's own index range. */
const firstOfCategories = (bind, seeker, { condition, key, order, limit }) => `
  select job_id from ${categoriesOf(bind, seeker)}, lateral (
    select job_id, ${key} from listings
    where ${every('category = chosen', isCandidate(bind, seeker), condition)}
    order by ${order} limit ${limit}) best
  order by ${order} limit ${limit}`;

/** Those that fit the pay first; the others are only read if too few do. */
function bestHalf(bind, seeker, ordering) {
  const pay = bind(seeker.payMin ?? 0, 'float8');
  const paying = (comparison) =>
    firstOfCategories(bind, seeker, {
      ...ordering,
      condition: `monthly_max ${comparison} ${pay}`,
      limit: HALF,
    });
  return `((${paying('>=')}) union all (${paying('<')}) limit ${HALF})`;
}

const withScoring = (ids) => `
  select job_id, (select scoring from listings where job_id = candidate.job_id)
  from (${ids}) candidate`;

/** Every candidate while there are at most 1,000; else the 500 newest and the 500 nearest. */
export const selectCandidates = (seeker) => (bind) => {
  const halves = [bestHalf(bind, seeker, { key: 'published_ms', order: NEWEST })];
  if (seeker.origin) {
    const key = `point <-> ${bind(toCube(seeker.origin), 'cube')} as chord_km`;
    halves.push(bestHalf(bind, seeker, { key, order: 'chord_km' }));
  }
  const isFew = `(select count(*) <= ${MOST_CANDIDATES} from some_candidates)`;
  return `
    with some_candidates as (
      select job_id from ${categoriesOf(bind, seeker)}, lateral (
        select job_id from listings where ${every('category = chosen', isCandidate(bind, seeker))}
        order by ${NEWEST} limit ${MOST_CANDIDATES + 1}) newest
      limit ${MOST_CANDIDATES + 1})
    ${withScoring(`
      select job_id from some_candidates where ${isFew}
      union all
      (select job_id from (${halves.join(' union ')} offset 0) halves where not ${isFew})`)}`;
};

export const selectNewestInCity = (seeker, limit) => (bind) => `
  select job_id from listings where ${every(isOpenTo(bind, seeker))}
  order by ${NEWEST} limit ${limit}`;
