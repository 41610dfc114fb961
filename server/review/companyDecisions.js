import { COMPANY_FIELDS } from '../../domain/companyStatus.js';
import { pickFields } from '../../domain/records.js';
import { lockCompany, saveCompany, statusAfterMove } from '../companies/companyStore.js';
import { ApiError } from '../http/errors.js';
import { moveCompanyJobs } from '../jobs/jobStore.js';
import { recordAudit } from './audit.js';
import { claimCreditCode } from './creditCodes.js';
import { loadReviewCompany } from './queue.js';
import { assertRevisionSeen } from './revisions.js';

// Each decision checks that it may be made and gives the changes to store.
const DECISIONS = {
  async approve(trx, clock, company, { revision }) {
    assertRevisionSeen(company, revision);
    const status = statusAfterMove(company, 'approve');
    await claimCreditCode(trx, company);
    return {
      status,
      approved: pickFields(company, COMPANY_FIELDS),
      verifiedAt: clock.now(),
    };
  },

  reject(_trx, _clock, company, { revision, reason }) {
    assertRevisionSeen(company, revision);
    return { status: statusAfterMove(company, 'reject'), rejectReason: reason };
  },

  async suspend(trx, clock, company, { reason }) {
    const status = statusAfterMove(company, 'suspend');
    await moveCompanyJobs(trx, clock, company, 'suspendCompany');
    return { status, suspendReason: reason, statusBeforeSuspension: company.status };
  },

  reinstate(_trx, _clock, company) {
    if (company.status !== 'suspended') throw new ApiError('move_not_allowed');
    // Without its code a company is not verified, whatever it was before.
    const status = company.creditCodeReleased ? 'pending' : company.statusBeforeSuspension;
    return { status, suspendReason: null, statusBeforeSuspension: null, creditCodeReleased: false };
  },

  release(_trx, _clock, company, { reason }) {
    if (company.status === 'verified') return { status: 'rejected', rejectReason: reason };
    if (company.status === 'suspended' && !company.creditCodeReleased) {
      return { creditCodeReleased: true };
    }
    throw new ApiError('move_not_allowed');
  },
};

export async function decideOnCompany(trx, clock, { reviewerId, companyId, decision, input }) {
  const company = await lockCompany(trx, { id: companyId });
  const changes = await DECISIONS[decision](trx, clock, company, input);
  await saveCompany(trx, company, { ...changes, reviewedBy: reviewerId, reviewedAt: clock.now() });
  const action = `company_${decision}`;
  await recordAudit(trx, clock, { reviewerId, action, companyId, reason: input.reason });
  return loadReviewCompany(trx, companyId);
}
