import { CITIES, findCity, indexCities } from '../../domain/cities/index.js';
import { invalidField } from '../http/errors.js';

const builtIn = indexCities(CITIES);

/** `find` and `search` over the built-in cities and those that an import added. */
export async function loadCityIndex(db) {
  const added = await db.selectFrom('addedCities').selectAll().orderBy('pinyin').execute();
  if (added.length === 0) return builtIn;
  return indexCities([...CITIES, ...added.map((city) => ({ ...city, districts: [] }))]);
}

/** The city, built in or added by an import, that `typed` names; else a 400 on `city`. */
export async function requireCity(db, typed) {
  const city = findCity(typed) ?? (await loadCityIndex(db)).find(typed);
  if (city) return city;
  throw invalidField('city', { zh: '没有找到这个城市。', en: 'This is not a city that we know.' });
}
