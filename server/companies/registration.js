import { COMPANY_FIELDS } from '../../domain/companyStatus.js';
import { flagCompany } from '../../domain/flags/index.js';
import { changedFields } from '../../domain/records.js';
import { lockUser } from '../accounts/users.js';
import { newId } from '../db/ids.js';
import { ApiError } from '../http/errors.js';
import { assertNotSuspended, lockCompany, saveCompany, statusAfterMove } from './companyStore.js';
import { assertOwnPhoto } from './licencePhotos.js';

export async function registerCompany(trx, clock, ownerUserId, details) {
  await lockUser(trx, ownerUserId, 'employer');
  await assertOwnPhoto(trx, ownerUserId, details.licenceImageUrl);
  return trx
    .insertInto('companies')
    .values({
      ...details,
      id: newId(),
      ownerUserId,
      status: 'pending',
      flags: JSON.stringify(flagCompany(details)),
      submittedAt: clock.now(),
      createdAt: clock.now(),
    })
    .onConflict((conflict) => conflict.column('ownerUserId').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('company_exists'));
}

export async function editCompany(trx, clock, ownerUserId, id, changes) {
  const company = await lockCompany(trx, { id, ownerUserId });
  assertNotSuspended(company);
  if (changedFields(company, changes, COMPANY_FIELDS).length === 0) return company;

  const details = { ...company, ...changes };
  if (changes.licenceImageUrl) await assertOwnPhoto(trx, ownerUserId, changes.licenceImageUrl);
  return saveCompany(trx, company, {
    ...changes,
    status: statusAfterMove(company, 'edit'),
    revision: company.revision + 1,
    flags: JSON.stringify(flagCompany(details)),
    rejectReason: null,
    submittedAt: company.status === 'pending' ? company.submittedAt : clock.now(),
  });
}
