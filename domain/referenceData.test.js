// Figures on real posts and codes. The data may not be shipped, so these skip where it is absent.
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { hasValidCheckDigit } from './creditCode.js';
import { flagJob } from './flags/index.js';
import { jobFeatures, similarity } from './matching/similarity.js';
import { foldText } from './text/fold.js';

const folder = process.env.REFERENCE_DATA ?? '../shared/data';
const options = { skip: !existsSync(folder) && 'no reference data; set REFERENCE_DATA' };
const readLines = (name) => readFileSync(join(folder, name), 'utf8').trim().split('\n');
const readRecords = (name) => readLines(name).map((line) => JSON.parse(line));

const mean = (values) => values.reduce((sum, value) => sum + Number(value), 0) / values.length;
const hasFee = (job) => flagJob(job).some(({ kind }) => kind === 'fee');

test('at least 95% of real charges are flagged, and at most 5% of denials', options, (t) => {
  const clauses = readRecords('fee-clauses.jsonl');
  const [charges, denials] = ['charges', 'says_no_fee'].map((wanted) =>
    mean(
      clauses
        .filter(({ label }) => label === wanted)
        .map(({ text }) => hasFee({ description: text })),
    ),
  );
  t.diagnostic(`charges ${charges.toFixed(3)}, denials ${denials.toFixed(3)}`);
  assert.ok(charges >= 0.95 && denials <= 0.05);
});

test('few whole posts are flagged for a fee', options, (t) => {
  const share = mean(readRecords('job-posts.jsonl').map(hasFee));
  t.diagnostic(`flagged ${share.toFixed(3)}`);
  assert.ok(share < 0.02);
});

test('no real credit code gets a warning', options, () => {
  assert.deepEqual(
    readLines('credit-codes.txt').filter((code) => !hasValidCheckDigit(code.trim())),
    [],
  );
});

/** The share of a title's ten nearest other descriptions in its category, mean over categories. */
function precisionAtTen(posts, scoresFor) {
  const shares = posts.map((post, own) => {
    const scores = scoresFor(post.title);
    const nearest = [...posts.keys()]
      .filter((at) => at !== own)
      .sort((a, b) => scores[b] - scores[a]);
    return mean(nearest.slice(0, 10).map((at) => posts[at].category === post.category));
  });
  const categories = [...new Set(posts.map(({ category }) => category))];
  return mean(
    categories.map((category) => mean(shares.filter((_, at) => posts[at].category === category))),
  );
}

/** The baseline: the cosine of character-bigram TF-IDF vectors. */
function bigramScorer(documents) {
  const countBigrams = (text) => {
    const counts = new Map();
    for (const [, bigram] of foldText(text).matchAll(/(?=(\p{L}{2}))/gu)) {
      counts.set(bigram, (counts.get(bigram) ?? 0) + 1);
    }
    return [...counts];
  };
  const counted = documents.map(countBigrams);
  const postings = new Map(counted.flat().map(([bigram]) => [bigram, []]));
  counted.forEach((counts, at) =>
    counts.forEach(([bigram, count]) => postings.get(bigram).push([at, count])),
  );
  const weigh = (bigram, count) =>
    (1 + Math.log(count)) * Math.log(documents.length / postings.get(bigram).length);
  const lengths = counted.map((counts) => Math.hypot(...counts.map((entry) => weigh(...entry))));
  return (query) => {
    const scores = documents.map(() => 0);
    for (const [bigram, asked] of countBigrams(query)) {
      for (const [at, count] of postings.get(bigram) ?? []) {
        scores[at] += (weigh(bigram, asked) * weigh(bigram, count)) / lengths[at];
      }
    }
    return scores;
  };
}

test('similarity beats bigrams alone by at least 0.08', options, (t) => {
  const posts = readRecords('job-posts.jsonl');
  const stored = posts.map(({ description }) => jobFeatures({ description }));
  const ours = precisionAtTen(posts, (title) => {
    const asked = jobFeatures({ title });
    return stored.map((features) => similarity(asked, features));
  });
  const baseline = precisionAtTen(posts, bigramScorer(posts.map(({ description }) => description)));
  t.diagnostic(`similarity ${ours.toFixed(3)}, bigrams alone ${baseline.toFixed(3)}`);
  assert.ok(ours >= baseline + 0.08);
});
