import { companyStatusAfter } from '../../domain/companyStatus.js';
import { publish } from '../db/events.js';
import { ApiError, notFound } from '../http/errors.js';
import { syncListings } from '../listings/syncListings.js';

/**
 * Every write to a company or to one of its jobs takes this lock first. That puts edits and
 * decisions in one order, whichever process makes them.
 */
export const lockCompany = (trx, match, missing = notFound) =>
  trx
    .selectFrom('companies')
    .selectAll()
    .where((eb) => eb.and(match))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(missing);

export const loadOwnCompany = (db, ownerUserId, missing = () => new ApiError('company_required')) =>
  db
    .selectFrom('companies')
    .selectAll()
    .where('ownerUserId', '=', ownerUserId)
    .executeTakeFirstOrThrow(missing);

export function assertNotSuspended(company) {
  if (company.status === 'suspended') throw new ApiError('company_suspended');
}

export function statusAfterMove(company, move) {
  const status = companyStatusAfter(company.status, move);
  if (!status) throw new ApiError('move_not_allowed');
  return status;
}

/** Stores changes to a locked company. Search reflects them when `trx` commits. */
export async function saveCompany(trx, company, changes) {
  const saved = await trx
    .updateTable('companies')
    .set(changes)
    .where('id', '=', company.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await syncListings(trx, { companyId: company.id });
  await publish(trx, 'company.changed', {
    companyId: company.id,
    ownerUserId: company.ownerUserId,
  });
  return saved;
}
