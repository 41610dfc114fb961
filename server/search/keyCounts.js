import { sql } from 'kysely';
import { MINUTE } from '../clock.js';

const SAMPLE_SIZE = 1000;
const SAMPLE_LIFE = 10 * MINUTE;
// Reading a listing through the inverted index and sorting it costs about this many steps of a walk.
const LOOKUP_COST = 3;

const withoutLast = (key) => [...key].slice(0, -1).join('');

/** Job ids are random, so the first ones are a fair sample. */
async function takeSample(db) {
  const { rows } = await sql`
    select array_to_string(tsvector_to_array(keys), ' ') as keys,
      (select count(*)::integer from listings) as total
    from listings order by job_id limit ${SAMPLE_SIZE}`.execute(db);
  const shares = new Map();
  for (const { keys } of rows) {
    for (const key of keys.split(' ')) shares.set(key, (shares.get(key) ?? 0) + 1 / rows.length);
  }
  const prefixShares = new Map();
  for (const [key, share] of shares) {
    const prefix = withoutLast(key);
    prefixShares.set(prefix, (prefixShares.get(prefix) ?? 0) + share);
  }
  return { total: rows[0]?.total ?? 0, shares, prefixShares };
}

function estimateShare(sample, { key, prefix, all, any, pairs }) {
  if (key) return sample.shares.get(key) ?? 0;
  if (prefix) return Math.min(1, sample.prefixShares.get(prefix) ?? 0);
  const shares = (all ?? any ?? pairs).map((part) => estimateShare(sample, part));
  if (pairs) return Math.min(...shares);
  if (all) return shares.reduce((product, share) => product * share, 1);
  return Math.min(
    1,
    shares.reduce((sum, share) => sum + share),
  );
}

/**
 * A page can be found in two ways with the same result: walk an ordered index until enough listings
 * match, or look every match up by its keys and sort them. `await loadAdviser()` gives
 * `shouldWalk(scope, wanted, count)`, which tells the cheaper way from how common the keys are.
 * It knows nothing of single jobs, so an old sample can cost time but never change an answer.
 */
export function createAdviser({ db, clock }) {
  let sample;
  let sampledAt = 0;
  return async function loadAdviser() {
    if (sampledAt < clock.ago(SAMPLE_LIFE)) {
      sampledAt = clock.now();
      sample = await takeSample(db);
    }
    return (scope, wanted, count) => {
      if (!sample) return false;
      const share = estimateShare(sample, wanted);
      const inScope = sample.total * estimateShare(sample, scope);
      return Math.min(inScope, count / share) < LOOKUP_COST * share * inScope;
    };
  };
}
