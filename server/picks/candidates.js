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
  'category = chosen',
  ...isOpenTo(bind, seeker),
  `~tags & ${bind(tagBits(seeker.needsHousing ? ['housing'] : []), 'integer')} = 0`,
];

const categoriesOf = (bind, { categories }) =>
  `unnest(${bind(categories.map(categoryCode), 'smallint[]')}) as chosen`;

/** The newest `limit` listings of each chosen category, from that category's own index range. */
const newestInEach = (bind, seeker, condition, limit) => `
  select category, job_id, published_ms from ${categoriesOf(bind, seeker)}, lateral (
    select category, job_id, published_ms from listings where ${every(condition)}
    order by ${NEWEST} limit ${limit}) newest`;

// Jobs that fit the pay come first. The others are only read if too few do.
const PAY_TIERS = { fitting: '>=', underpaid: '<' };

const isInTier = (bind, seeker, tier) =>
  every(
    isCandidate(bind, seeker),
    `monthly_max ${PAY_TIERS[tier]} ${bind(seeker.payMin ?? 0, 'float8')}`,
  );

const defineTier = (bind, seeker, tier) =>
  `${tier} as materialized (${newestInEach(bind, seeker, isInTier(bind, seeker, tier), HALF)})`;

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
      ${newestInEach(bind, seeker, isCandidate(bind, seeker), MOST_CANDIDATES + 1)}
      limit ${MOST_CANDIDATES + 1})
    ${withScoring(`
      select job_id from some_candidates where ${isFew}
      union all
      (select job_id from (${halves.join(' union ')} offset 0) halves where not ${isFew})`)}`;
};

export const selectNewestInCity = (seeker, limit) => (bind) => `
  select job_id from listings where ${every(isOpenTo(bind, seeker))}
  order by ${NEWEST} limit ${limit}`;
