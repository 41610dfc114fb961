import { MINUTE } from '../clock.js';
import { allOf } from '../listings/keys.js';
import { estimateEntries, estimateShare, NO_SAMPLE, takeSample } from './keyCounts.js';

const SAMPLE_LIFE = 10 * MINUTE;

// Rough costs in microseconds: to step through an ordered index, to read an entry of the inverted
// index, to fetch a listing, and to search a byte of its text.
const STEP_COST = 0.4;
const ENTRY_COST = 0.01;
const ROW_COST = 3;
const BYTE_COST = 0.004;

function adviseFrom(sample) {
  const stepCosts = { index: STEP_COST, text: STEP_COST + ROW_COST + BYTE_COST * sample.textBytes };
  const lookupCost = (keys) =>
    sample.total *
    (ENTRY_COST * estimateEntries(sample, keys) + ROW_COST * estimateShare(sample, keys));

  /** Crossing a rare word with a large city costs more than reading its matches everywhere. */
  function chooseKeys(scope, wanted) {
    const both = allOf(scope, wanted);
    return wanted.all.length > 0 && lookupCost(wanted) < lookupCost(both) ? wanted : both;
  }

  function shouldWalk(scope, wanted, count, reads) {
    const inScope = sample.total * estimateShare(sample, scope);
    const steps = Math.min(inScope, count / estimateShare(sample, wanted));
    return steps * stepCosts[reads] < lookupCost(chooseKeys(scope, wanted));
  }

  return { chooseKeys, shouldWalk };
}

/**
 * A page can be found in two ways with the same result: walk an ordered index until enough listings
 * match, or look every match up by its keys and sort them. `currentAdviser()` gives what tells
 * the cheaper way from how common the keys are. It knows nothing of single jobs, so an old sample
 * can cost time but never change an answer.
 */
export function createAdviser({ db, clock, log }) {
  let adviser = adviseFrom(NO_SAMPLE);
  let sampledAt = 0;
  async function resample() {
    sampledAt = clock.now();
    adviser = adviseFrom(await takeSample(db));
  }
  return function currentAdviser() {
    // No search waits for a sample.
    if (sampledAt < clock.ago(SAMPLE_LIFE)) {
      resample().catch((err) => log.warn({ err }, 'the listings could not be sampled'));
    }
    return adviser;
  };
}
