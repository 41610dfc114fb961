import { sql } from 'kysely';
import { shanghaiDay } from '../../domain/shanghaiTime.js';
import { SHARED_RESUME_FIELDS } from '../../domain/resume.js';
import { assertNotSuspended, loadOwnCompany } from '../companies/companyStore.js';
import { pageByTime } from '../db/paging.js';
import { ApiError, notFound } from '../http/errors.js';
import { requireCity } from '../places/cities.js';
import { recordDisclosure } from '../privacy/disclosures.js';
import { lockSeeker } from '../profiles/profiles.js';

/** A résumé that was never refreshed counts as refreshed when it was made. */
const selectTalent = (db, fields) =>
  db
    .selectFrom('seekerProfiles')
    .innerJoin('users', 'users.id', 'seekerProfiles.userId')
    .select(['userId', ...fields])
    .select(sql`coalesce(refreshed_at, seeker_profiles.created_at)`.as('refreshedAt'))
    .where(sql`visible_to_employers`)
    .where('users.role', '=', 'seeker')
    .where('users.deletedAt', 'is', null);

async function loadVerifiedCompany(db, employerId) {
  const unverified = () => new ApiError('talent_needs_verification');
  const company = await loadOwnCompany(db, employerId, unverified);
  assertNotSuspended(company);
  if (company.status !== 'verified') throw unverified();
  return company;
}

export async function listTalent(db, employerId, { city, category, ...paging }) {
  await loadVerifiedCompany(db, employerId);
  let talent = selectTalent(db, ['city', 'categories', 'payMin']);
  if (city) talent = talent.where('city', '=', (await requireCity(db, city)).name);
  if (category) talent = talent.where(sql`categories @> array[${category}::text]`);
  const cards = db.selectFrom(talent.as('talent')).selectAll();
  return pageByTime(cards, { by: 'refreshedAt', tie: 'userId' }, paging);
}

/** One disclosure for each company and day, so that reopening does not flood the seeker's list. */
export async function openTalentProfile(trx, clock, employerId, seekerId) {
  const company = await loadVerifiedCompany(trx, employerId);
  await lockSeeker(trx, seekerId);
  const profile = await selectTalent(trx, SHARED_RESUME_FIELDS)
    .where('userId', '=', seekerId)
    .executeTakeFirstOrThrow(notFound);
  const disclosure = { seekerId, companyId: company.id, occasion: 'talent_profile' };
  const toldToday = await trx
    .selectFrom('disclosures')
    .select('id')
    .where((eb) => eb.and(disclosure))
    .where('at', '>=', shanghaiDay(clock.now()).start)
    .limit(1)
    .executeTakeFirst();
  if (!toldToday) await recordDisclosure(trx, clock, disclosure);
  return profile;
}
