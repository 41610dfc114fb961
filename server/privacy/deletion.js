import { endSessions } from '../accounts/sessions.js';
import { withdrawOpenApplications } from '../applications/withdrawal.js';
import { lockCompany, saveCompany } from '../companies/companyStore.js';
import { publish } from '../db/events.js';
import { ApiError } from '../http/errors.js';
import { moveCompanyJobs } from '../jobs/jobStore.js';
import { restoreCutOff } from './purge.js';

async function closeJobs(trx, clock, ownerUserId) {
  const owned = await trx
    .selectFrom('companies')
    .select('id')
    .where('ownerUserId', '=', ownerUserId)
    .executeTakeFirst();
  if (!owned) return;
  const company = await lockCompany(trx, owned);
  await moveCompanyJobs(trx, clock, company, 'close');
  await saveCompany(trx, company, { status: company.status });
}

/** Erases nothing yet: every reader hides what belongs to an account with `deletedAt`. */
export async function deleteAccount(trx, clock, userId) {
  await trx.updateTable('users').set({ deletedAt: clock.now() }).where('id', '=', userId).execute();
  await withdrawOpenApplications(trx, clock, userId);
  await closeJobs(trx, clock, userId);
  await endSessions(trx, { userId });
  await publish(trx, 'account.changed', { userId });
}

/** Withdrawn applications and closed jobs stay so. */
export async function restoreAccount(trx, clock, userId) {
  await trx
    .updateTable('users')
    .set({ deletedAt: null })
    .where('id', '=', userId)
    .where((eb) => eb('deletedAt', 'is', null).or('deletedAt', '>', restoreCutOff(clock)))
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('restore_expired'));
  await publish(trx, 'account.changed', { userId });
}
