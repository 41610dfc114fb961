// The keys of the inverted index. A listing has a key for each pair of neighbouring characters in
// its text and for each value that it can be filtered by. Folded text has no capitals, so capitals
// can mark the kinds of key. Keys only narrow a search down; the text itself has the last word.

const IN_TITLE = 'T';
const END_OF_WORD = 'E';
const PAY_STEPS = [5, 6, 7, 8, 10, 12, 15, 20, 30, 50, 100].map((thousands) => thousands * 1000);
const CELLS_PER_DEGREE = 20;
// A little under the true figure, so that a box errs on the large side.
const KM_PER_DEGREE = 110;

const cityKey = (city) => `C${city.replaceAll(' ', '')}`;
const categoryKey = (category) => `K${category}`;
const tagKey = (tag) => `B${tag}`;
const payKeys = (monthly) => PAY_STEPS.filter((step) => step <= monthly).map((step) => `P${step}`);
const toCell = (degrees) => Math.floor(degrees * CELLS_PER_DEGREE);
const cellKey = (row, column) => `G${row}/${column}`;

/** Every character starts a pair, so that one character can be looked up as a prefix. */
function pairsOf(word, mark = '') {
  const characters = [...word];
  return characters.map((first, at) => mark + first + (characters[at + 1] ?? END_OF_WORD));
}

/** `title` and `words` are folded. */
export function listingKeys({ title, words, city, category, tags, monthlyMax, lat, lng }) {
  const keys = new Set([
    cityKey(city),
    categoryKey(category),
    cellKey(toCell(lat), toCell(lng)),
    ...tags.map(tagKey),
    ...payKeys(monthlyMax),
  ]);
  for (const word of words.split(/\s/)) for (const pair of pairsOf(word)) keys.add(pair);
  for (const word of title.split(/\s/)) for (const pair of pairsOf(word, IN_TITLE)) keys.add(pair);
  return [...keys];
}

// A condition on keys is a tree of `{key}`, `{prefix}`, `{all}`, `{any}` and `{pairs}`. The last
// is `all` for the pairs of one word, which occur together and not independently.

export const allOf = (...parts) => ({
  all: parts.filter((part) => part && part.all?.length !== 0),
});
export const anyOf = (...parts) => ({ any: parts });

function wordCondition(word, mark) {
  const pairs = pairsOf(word, mark).slice(0, -1);
  return pairs.length > 0 ? { pairs: pairs.map((key) => ({ key })) } : { prefix: mark + word };
}

/** A term is a list of synonyms, any of which may be a phrase. */
const termCondition = (synonyms, mark) =>
  anyOf(
    ...synonyms.map((phrase) => ({
      pairs: phrase.split(' ').map((word) => wordCondition(word, mark)),
    })),
  );

export const termInText = (synonyms) => termCondition(synonyms, '');
export const termInTitle = (synonyms) => termCondition(synonyms, IN_TITLE);
export const inCity = (city) => city && { key: cityKey(city) };

export function passingFilters({ category, tags, payMin }) {
  const keys = [category && categoryKey(category), ...tags.map(tagKey), payKeys(payMin).at(-1)];
  return allOf(...keys.filter(Boolean).map((key) => ({ key })));
}

export function nearPoint({ lat, lng }, radiusKm) {
  const north = radiusKm / KM_PER_DEGREE;
  const east = north / Math.cos((lat * Math.PI) / 180);
  const cells = [];
  for (let row = toCell(lat - north); row <= toCell(lat + north); row += 1) {
    for (let column = toCell(lng - east); column <= toCell(lng + east); column += 1) {
      cells.push({ key: cellKey(row, column) });
    }
  }
  return anyOf(...cells);
}

const quote = (key) => `'${key.replace(/['\\]/g, '$&$&')}'`;

export function toTsquery({ key, prefix, all, any, pairs }) {
  if (key) return quote(key);
  if (prefix) return `${quote(prefix)}:*`;
  return `(${(all ?? any ?? pairs).map(toTsquery).join(any ? '|' : '&')})`;
}
