import traditionalPairs from 'opencc-js/dict/TSCharacters';

const SIMPLIFIED = new Map(traditionalPairs.split('|').map((pair) => pair.split(' ')));
const TRADITIONAL = new RegExp(`[${[...SIMPLIFIED.keys()].join('')}]`, 'gu');
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

function simplify(character) {
  const simpler = SIMPLIFIED.get(character) ?? character;
  // A few characters simplify in two steps.
  return SIMPLIFIED.get(simpler) ?? simpler;
}

/** Text in the one form that is compared: half-width, lower-case, simplified, nothing invisible. */
export const foldText = (text) =>
  text.replace(INVISIBLE, '').normalize('NFKC').toLowerCase().replace(TRADITIONAL, simplify);

/** A place name as it is looked up: "Xi'an", "xī ān" and "ＸＩＡＮ" are all "xian". */
export const foldName = (name) =>
  foldText(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\s'’`.,·•・()\-–—]/g, '');
