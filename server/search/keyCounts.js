import { sql } from 'kysely';

const SAMPLE_SIZE = 3000;
// A key that the sample lacks is still somewhere.
const LEAST_SHARE = 0.5 / SAMPLE_SIZE;

export const NO_SAMPLE = { total: 0, textBytes: 0, shares: new Map(), prefixShares: new Map() };

const withoutLast = (key) => [...key].slice(0, -1).join('');

/** How common each key is, and how long a text. Job ids are random, so the first ones are a fair sample. */
export async function takeSample(db) {
  const sampled = (column) => `select ${column} from listings order by job_id limit ${SAMPLE_SIZE}`;
  const { rows } = await sql`
    select (select count(*)::integer from listings) as total,
      (select coalesce(avg(octet_length(words)), 0)::integer
       from (${sql.raw(sampled('words'))}) sample) as text_bytes,
      (select json_agg(json_build_array(word, ndoc)) from ts_stat(${sampled('keys')}) where ndoc > 1) as counts
  `.execute(db);
  const [{ total, textBytes, counts }] = rows;
  const size = Math.min(total, SAMPLE_SIZE);
  const shares = new Map(counts?.map(([key, count]) => [key, count / size]));
  const prefixShares = new Map();
  for (const [key, share] of shares) {
    const prefix = withoutLast(key);
    prefixShares.set(prefix, (prefixShares.get(prefix) ?? 0) + share);
  }
  return { total, textBytes, shares, prefixShares };
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

const shareOf = (sample, { key, prefix }) =>
  (key ? sample.shares.get(key) : sample.prefixShares.get(prefix)) ?? LEAST_SHARE;

/** The share of listings that meet a condition on keys. */
export function estimateShare(sample, condition) {
  const { all, any, pairs } = condition;
  const shares = (all ?? any ?? pairs)?.map((part) => estimateShare(sample, part));
  if (pairs) return Math.min(...shares);
  if (all) return shares.reduce((product, share) => product * share, 1);
  return Math.min(1, any ? sum(shares) : shareOf(sample, condition));
}

/** The index entries that a lookup reads, for each listing that there is. */
export function estimateEntries(sample, condition) {
  const parts = condition.all ?? condition.any ?? condition.pairs;
  return parts
    ? sum(parts.map((part) => estimateEntries(sample, part)))
    : shareOf(sample, condition);
}
