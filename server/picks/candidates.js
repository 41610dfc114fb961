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

// Jobs that fit the pay come first. The others are only read if too few do.
const PAY_TIERS = { fitting: '>=', underpaid: '<' };

const isInTier = (bind, seeker, tier) =>
  every(
    'category = chosen',
    isCandidate(bind, seeker),
    `monthly_max ${PAY_TIERS[tier]} ${bind(seeker.payMin ?? 0, 'float8')}`,
  );

/** Defines `tier` as its newest jobs in each category, from that category's own index range. */
const defineTier = (bind, seeker, tier) => `
  ${tier} as materialized (
    select category, job_id, published_ms from ${categoriesOf(bind, seeker)}, lateral (
      select category, job_id, published_ms from listings where ${isInTier(bind, seeker, tier)}
      order by ${NEWEST} limit ${HALF}) newest)`;

const newestOf = (tier) => `select job_id from ${tier} order by ${NEWEST} limit ${HALF}`;

/** A walk by distance that cannot fill its limit would go on through the whole country. */
function nearestOf(bind, seeker, tier) {
  const chord = `point <-> ${bind(toCube(seeker.origin), 'cube')}`;
  return `
    select job_id from ${categoriesOf(bind, seeker)},
      lateral (select count(*) < ${HALF} as is_whole from ${tier} where category = chosen) size,
      lateral (
        select job_id, (select ${chord} from listings where job_id = ${tier}.job_id) as chord_km
        from ${tier} where is_whole and category = chosen
        union all
        (select job_id, ${chord} as chord_km from listings
         where not is_whole and ${isInTier(bind, seeker, tier)}
         order by chord_km limit ${HALF})) nearest
    order by chord_km limit ${HALF}`;
}

const eachTier = (write) => Object.keys(PAY_TIERS).map(write);

const bestHalf = (selectFrom) =>
  `(${eachTier((tier) => `(${selectFrom(tier)})`).join(' union all ')} limit ${HALF})`;

const withScoring = (ids) => `
  select job_id, (select scoring from listings where job_id = candidate.job_id)
  from (${ids}) candidate`;

/** Every candidate while there are at most 1,000; else the 500 newest and the 500 nearest. */
export const selectCandidates = (seeker) => (bind) => {
  const halves = [bestHalf(newestOf)];
  if (seeker.origin) halves.push(bestHalf((tier) => nearestOf(bind, seeker, tier)));
  const isFew = `(select count(*) <= ${MOST_CANDIDATES} from some_candidates)`;
  return `
    with ${eachTier((tier) => defineTier(bind, seeker, tier))},
    some_candidates as (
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
