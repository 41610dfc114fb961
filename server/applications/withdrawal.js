import { OPEN_APPLICATION_STATUSES } from '../../domain/applicationStatus.js';
import { setStatus } from './applicationStore.js';

/** For a deleted account. Restoring the account does not reopen them. */
export const withdrawOpenApplications = (trx, clock, seekerId) =>
  setStatus(
    trx,
    clock,
    (eb) => eb('seekerId', '=', seekerId).and('status', 'in', OPEN_APPLICATION_STATUSES),
    'withdrawn',
  );
