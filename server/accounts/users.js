import { sql } from 'kysely';
import { newId } from '../db/ids.js';
import { ApiError, notFound } from '../http/errors.js';

export const ownsCompany = sql`exists (select from companies where owner_user_id = users.id)`;

const hasSubscription = sql`exists (
  select from seeker_profiles
  where user_id = users.id and city is not null and categories <> '{}')`;

export const hasSeekerRecords = sql`(
  exists (select from seeker_profiles where user_id = users.id)
  or exists (select from conversations where seeker_id = users.id))`;

export const describeUser = (db, userId) =>
  db
    .selectFrom('users')
    .selectAll()
    .select([
      sql`deleted_at is not null`.as('deleted'),
      sql`role is not distinct from 'reviewer' or ${ownsCompany} or ${hasSubscription}`.as(
        'onboarded',
      ),
    ])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();

/** `phone` is normalised already. */
export const findOrCreateUser = (db, clock, phone) =>
  db
    .insertInto('users')
    .values({ id: newId(), phone, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
    .returningAll()
    .executeTakeFirstOrThrow();

/**
 * Puts one person's writes in one order, also against a change of role and the deletion of the
 * account, so that limits hold under parallel requests.
 */
export const lockUser = (trx, userId, role) =>
  trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .where('role', '=', role)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);

export async function chooseRole(trx, _clock, userId, role) {
  // Waits for a first résumé, conversation or company that is being stored at this moment.
  const user = await trx
    .selectFrom('users')
    .select('role')
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  if (user.role === role) return;
  if (user.role === 'reviewer') throw new ApiError('wrong_role');
  await trx
    .updateTable('users')
    .set({ role })
    .where('id', '=', userId)
    .where(sql`(role is null or not (${ownsCompany} or ${hasSeekerRecords}))`)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('role_locked'));
}
