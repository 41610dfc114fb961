import { nextApplicationStatuses, STATUSES_SET_BY } from '../../domain/applicationStatus.js';
import { assertNotSuspended, loadOwnCompany } from '../companies/companyStore.js';
import { ApiError, notFound } from '../http/errors.js';
import { loadApplicationRow, setStatus, toApplication } from './applicationStore.js';

/** The column and value that select a seeker's own applications, or an employer's applicants. */
export async function ownedBy(db, user, missingCompany = notFound) {
  if (user.role === 'seeker') return { 'applications.seekerId': user.id };
  const company = await loadOwnCompany(db, user.id, missingCompany);
  assertNotSuspended(company);
  return { 'applications.companyId': company.id };
}

async function lockOwnApplication(trx, user, id) {
  const owned = await ownedBy(trx, user);
  return trx
    .selectFrom('applications')
    .select('status')
    .where((eb) => eb.and({ ...owned, id }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

const withId = (id) => (eb) => eb('id', '=', id);

/** An employer who opens a new application has thereby viewed it. */
export async function openApplication(trx, clock, user, id) {
  const { status } = await lockOwnApplication(trx, user, id);
  if (user.role === 'employer' && status === 'sent') {
    await setStatus(trx, clock, withId(id), 'viewed');
  }
  return toApplication(await loadApplicationRow(trx, id), user.role);
}

export async function moveApplication(trx, clock, user, id, next) {
  const { status } = await lockOwnApplication(trx, user, id);
  if (!STATUSES_SET_BY[user.role].includes(next)) throw new ApiError('wrong_role');
  // Asking for the present status is a retry whose first answer was lost.
  if (next !== status) {
    const allowed = nextApplicationStatuses(status, user.role);
    if (!allowed.includes(next)) throw new ApiError('move_not_allowed');
    await setStatus(trx, clock, withId(id), next);
  }
  return toApplication(await loadApplicationRow(trx, id), user.role);
}
