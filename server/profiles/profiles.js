import { sql } from 'kysely';
import { secondsUntilRefresh } from '../../domain/resume.js';
import { lockUser } from '../accounts/users.js';
import { ApiError, invalidField } from '../http/errors.js';
import { requireCity } from '../places/cities.js';

// The résumé and the subscription are two views of one row of seeker_profiles.

const EMPTY_PROFILE = {
  name: null,
  gender: null,
  birthYear: null,
  city: null,
  homeLat: null,
  homeLng: null,
  stationId: null,
  station: null,
  categories: [],
  payMin: null,
  needsHousing: false,
  tags: [],
  visibleToEmployers: false,
  personalisedPicks: true,
  experience: [],
  summary: '',
  refreshedAt: null,
};

const homeStation = sql`(
  select json_build_object('id', id, 'name', name, 'nameEn', name_en, 'lat', lat, 'lng', lng)
  from stations where id = seeker_profiles.station_id)`;

/** An empty one for a seeker who has saved nothing yet. */
export async function loadProfile(db, userId) {
  const profile = await db
    .selectFrom('seekerProfiles')
    .selectAll()
    .select(homeStation.as('station'))
    .where('userId', '=', userId)
    .executeTakeFirst();
  return profile ?? { ...EMPTY_PROFILE, userId };
}

export const lockSeeker = (trx, userId) => lockUser(trx, userId, 'seeker');

const unknownStation = () =>
  invalidField('stationId', {
    zh: '没有找到这个车站。',
    en: 'This is not a station that we know.',
  });

export async function saveProfile(trx, clock, userId, changes) {
  await lockSeeker(trx, userId);
  const columns = { ...changes, userId };
  if (changes.city) columns.city = (await requireCity(trx, changes.city)).name;
  if (changes.experience) columns.experience = JSON.stringify(changes.experience);
  if (changes.stationId) {
    const station = trx.selectFrom('stations').select('id').where('id', '=', changes.stationId);
    await station.executeTakeFirstOrThrow(unknownStation);
  }
  await trx
    .insertInto('seekerProfiles')
    .values({ ...columns, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(columns))
    .execute();
  return loadProfile(trx, userId);
}

export async function refreshProfile(trx, clock, userId) {
  await lockSeeker(trx, userId);
  const { refreshedAt } = await loadProfile(trx, userId);
  const retryAfterSeconds = secondsUntilRefresh(refreshedAt, clock.now());
  if (retryAfterSeconds > 0) throw new ApiError('refresh_too_soon', { retryAfterSeconds });
  return saveProfile(trx, clock, userId, { refreshedAt: clock.now() });
}
