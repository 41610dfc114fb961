import { sql } from 'kysely';
import { findOrCreateUser, hasSeekerRecords, ownsCompany } from './users.js';

/** `phone` is normalised already. Gives false if the number was a reviewer before. */
export async function addReviewer(trx, clock, phone) {
  const { id, role, deletedAt } = await findOrCreateUser(trx, clock, phone);
  if (deletedAt) throw new Error(`The account of ${phone} is deleted.`);
  await trx
    .updateTable('users')
    .set({ role: 'reviewer' })
    .where('id', '=', id)
    .where(sql`not ${ownsCompany}`)
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`${phone} owns a company, so cannot be a reviewer.`));
  // A reviewer has no screen on which to hide an old résumé from employers.
  await trx
    .updateTable('seekerProfiles')
    .set({ visibleToEmployers: false })
    .where('userId', '=', id)
    .execute();
  return role !== 'reviewer';
}

/** Someone who was a seeker is one again; anyone else chooses a role at the next use. */
export const removeReviewer = (trx, _clock, phone) =>
  trx
    .updateTable('users')
    .set({ role: sql`case when ${hasSeekerRecords} then 'seeker' end` })
    .where('phone', '=', phone)
    .where('role', '=', 'reviewer')
    .returning('id')
    .executeTakeFirstOrThrow(() => new Error(`${phone} is not a reviewer.`));
