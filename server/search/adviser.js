import { MINUTE } from '../clock.js';
import { allOf } from '../listings/keys.js';
import { estimateEntries, estimateShare, NO_SAMPLE, takeSample } from './keyCounts.js';

const SAMPLE_LIFE = 10 * MINUTE;

// Rough costs in microseconds. A step of a walk reads only the ordered index, or the text too.
const STEP_COST = { index: 0.4, text: 3 };
const ENTRY_COST = 0.01;
const MATCH_COST = 4;

function adviseFrom(sample) {
  const lookupCost = (keys) =>
    sample.total *
    (ENTRY_COST * estimateEntries(sample, keys) + MATCH_COST * estimateShare(sample, keys));

  /** Crossing a rare word with a large city costs more than reading its matches everywhere. */
  function chooseKeys(scope, wanted) {
    const both = allOf(scope, wanted);
    return wanted.all.length > 0 && lookupCost(wanted) < lookupCost(both) ? wanted : both;
  }

  function shouldWalk(scope, wanted, count, reads) {
    const inScope = sample.total * estimateShare(sample, scope);
    const steps = Math.min(inScope, count / estimateShare(sample, wanted));
    return steps * STEP_COST[reads] < lookupCost(chooseKeys(scope, wanted));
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
