import { foldText } from '../text/fold.js';
import { DECOYS, TRADES, WORKING_TERMS } from './occupations.js';

const wordsOf = (list = '') =>
  list
    .split(',')
    .map((word) => word.trim())
    .filter(Boolean);

function readLine(line) {
  const [synonyms, queryOnly] = line.split('<').map(wordsOf);
  return { synonyms, words: [...synonyms, ...(queryOnly ?? [])] };
}

const SYNONYMS = new Map(
  [...Object.values(TRADES).flatMap(({ jobs }) => jobs), ...WORKING_TERMS]
    .map(readLine)
    .flatMap(({ synonyms, words }) => words.map((word) => [word, synonyms])),
);

const lookUp = (term) => SYNONYMS.get(term) ?? SYNONYMS.get(term.replace(/s$/, ''));

/** A folded term, then the folded words that mean the same. English ones may hold spaces. */
export const synonymsOf = (term) => [...new Set([term, ...(lookUp(term) ?? [])])];

const LONGEST_PHRASE = 3;

/** A query's folded terms. Spaces separate them, except inside a phrase like "security guard". */
export function splitTerms(query) {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  const terms = [];
  while (words.length > 0) {
    let length = Math.min(LONGEST_PHRASE, words.length);
    while (length > 1 && !lookUp(words.slice(0, length).join(' '))) length -= 1;
    terms.push(words.splice(0, length).join(' '));
  }
  return [...new Set(terms)];
}

const MEANINGS = new Map(
  Object.entries(TRADES).flatMap(([trade, { jobs, related }]) => [
    ...wordsOf(related).map((word) => [word, { trade }]),
    ...jobs
      .map(readLine)
      .flatMap(({ words }) => words.map((word) => [word, { trade, job: words[0] }])),
  ]),
);

const longestFirst = [...MEANINGS.keys(), ...DECOYS].sort((a, b) => b.length - a.length);
const isEnglish = (word) => /^[a-z]/.test(word);
const MENTION = new RegExp(
  `\\b(${longestFirst.filter(isEnglish).join('|')})s?\\b|` +
    longestFirst.filter((word) => !isEnglish(word)).join('|'),
  'g',
);

/** What folded text says about work: one `{trade, job?}` for each lexicon word in it. */
export const findOccupations = (folded) =>
  [...folded.matchAll(MENTION)]
    .map(([word, english]) => MEANINGS.get(english ?? word))
    .filter(Boolean);
