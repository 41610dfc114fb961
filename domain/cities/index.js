import { foldName } from '../text/fold.js';
import table from './table.js';

// Listed first, and preferred where two cities sound alike (苏州 and 宿州, 福州 and 抚州).
const LARGEST = `上海 北京 深圳 广州 成都 重庆 杭州 武汉 苏州 西安 南京 天津 郑州 长沙 东莞 佛山
  宁波 青岛 合肥 沈阳 济南 昆明 福州 无锡 厦门 哈尔滨 长春 大连 台州 玉林 宜春`.split(/\s+/);

function readCity(row) {
  const [name, fullName, nameEn, spaced, lat, lng, districts] = row.split('|');
  const syllables = spaced.split(' ').map(foldName);
  return {
    name,
    fullName,
    nameEn,
    pinyin: syllables.join(''),
    initials: syllables.map((syllable) => syllable[0]).join(''),
    lat: Number(lat),
    lng: Number(lng),
    districts: districts.split(' ').filter(Boolean),
  };
}

const rank = ({ name }) => (LARGEST.includes(name) ? LARGEST.indexOf(name) : LARGEST.length);

/** Every mainland city of prefecture rank or above: the largest first, then by pinyin. */
export const CITIES = table
  .split('\n')
  .map(readCity)
  .sort((a, b) => rank(a) - rank(b) || (a.pinyin < b.pinyin ? -1 : 1));

// Keyboards type ü as v.
const toKey = (input) => foldName(input).replace(/([ln])v/g, '$1u');

/** Lookups over any list of cities, so that the server can add the ones it has imported. */
export function indexCities(cities) {
  const entries = cities.map((city) => ({
    city,
    spellings: [city.name, city.fullName ?? city.name, city.nameEn, city.pinyin].map(toKey),
  }));
  const bySpelling = new Map();
  for (const { city, spellings } of entries) {
    for (const spelling of spellings) if (!bySpelling.has(spelling)) bySpelling.set(spelling, city);
  }

  function find(input) {
    const key = toKey(input ?? '');
    return bySpelling.get(key) ?? bySpelling.get(key.replace(/(市|州|city|shi)$/, ''));
  }

  function search(query) {
    const key = toKey(query ?? '');
    if (!key) return cities;
    const having = (test) => entries.filter(test).map(({ city }) => city);
    const bestFirst = [
      find(key),
      ...having(({ city }) => city.initials === key),
      ...having(({ spellings }) => spellings.some((spelling) => spelling.startsWith(key))),
      ...having(({ city }) => city.initials.startsWith(key) || city.name.includes(key)),
    ];
    return [...new Set(bestFirst.filter(Boolean))];
  }

  return { find, search };
}

const builtIn = indexCities(CITIES);

/** The city that 上海, 上海市 or "Shanghai" names, or undefined. */
export const findCity = builtIn.find;

/** Cities by Chinese, English, pinyin or initials, best match first. A blank query gives all. */
export const searchCities = builtIn.search;
