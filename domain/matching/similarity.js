import { foldText } from '../text/fold.js';
import { CATEGORY_NAMES } from '../vocabulary.js';
import { findOccupations } from './lexicon.js';

const LEXICON_SHARE = 0.7;
const HEADLINE_WEIGHT = 3;
const RELATED_WORD_WEIGHT = 0.5;
// Sharing a trade counts for more than sharing the exact job.
const JOB_WEIGHT = 0.5;
// These keep a stored job's features to a few hundred bytes.
const MAX_TOPICS = 8;
const MAX_BIGRAMS = 64;

function weighTopics(headline, body) {
  const counts = new Map();
  const add = (topic, amount) => counts.set(topic, (counts.get(topic) ?? 0) + amount);
  for (const [text, weight] of [
    [headline, HEADLINE_WEIGHT],
    [body, 1],
  ]) {
    for (const { trade, job } of findOccupations(text)) {
      add(trade, job ? weight : weight * RELATED_WORD_WEIGHT);
      if (job) add(job, weight * JOB_WEIGHT);
    }
  }
  const strongest = [...counts].sort((a, b) => b[1] - a[1]).slice(0, MAX_TOPICS);
  const length = Math.hypot(...strongest.map(([, count]) => count));
  return Object.fromEntries(
    strongest.map(([topic, count]) => [topic, Math.round((count / length) * 1000) / 1000]),
  );
}

/** The text's first distinct pairs of neighbouring letters, sorted and joined into one string. */
function listBigrams(text) {
  const bigrams = new Set();
  for (const [word] of text.matchAll(/[\u4e00-\u9fff]{2,}|[a-z]{2,}/g)) {
    for (let at = 0; at < word.length - 1 && bigrams.size < MAX_BIGRAMS; at += 1) {
      bigrams.add(word.slice(at, at + 2));
    }
    if (bigrams.size === MAX_BIGRAMS) break;
  }
  return [...bigrams].sort().join('');
}

function describeText(headline, body) {
  const folded = [foldText(headline), foldText(body)];
  return { topics: weighTopics(...folded), bigrams: listBigrams(folded.join('\n')) };
}

/** All that similarity needs of a job, as small JSON. Compute it once, when the job is listed. */
export const jobFeatures = ({ title = '', description = '' }) => describeText(title, description);

/** The same for a seeker, from the résumé and the chosen categories. */
export function seekerFeatures({ categories, experience, summary }) {
  const headline = [
    ...(categories ?? []).map((category) => CATEGORY_NAMES[category].zh),
    ...(experience ?? []).map(({ title }) => title),
  ];
  return describeText(headline.join('\n'), summary ?? '');
}

function topicCosine(a, b) {
  let sum = 0;
  for (const topic in a) sum += a[topic] * (b[topic] ?? 0);
  return Math.min(1, sum);
}

function bigramCosine(a, b) {
  if (!a || !b) return 0;
  let shared = 0;
  for (let inA = 0, inB = 0; inA < a.length && inB < b.length;) {
    const order =
      a.charCodeAt(inA) - b.charCodeAt(inB) || a.charCodeAt(inA + 1) - b.charCodeAt(inB + 1);
    if (order === 0) shared += 1;
    if (order <= 0) inA += 2;
    if (order >= 0) inB += 2;
  }
  return (2 * shared) / Math.sqrt(a.length * b.length);
}

/** How alike two sets of features are, from 0 to 1. */
export const similarity = (a, b) =>
  LEXICON_SHARE * topicCosine(a.topics, b.topics) +
  (1 - LEXICON_SHARE) * bigramCosine(a.bigrams, b.bigrams);
