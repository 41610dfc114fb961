import { findCity } from '../../domain/cities/index.js';
import { invalidField } from '../http/errors.js';

/** The city, built in or added by an import, that `typed` names; else a 400 on `city`. */
export async function requireCity(db, typed) {
  const city =
    findCity(typed) ??
    (await db.selectFrom('addedCities').selectAll().where('name', '=', typed).executeTakeFirst());
  if (city) return city;
  throw invalidField('city', { zh: '没有找到这个城市。', en: 'This is not a city that we know.' });
}
