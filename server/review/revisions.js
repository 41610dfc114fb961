import { ApiError } from '../http/errors.js';

/** A decision holds only for the revision that the reviewer saw. */
export function assertRevisionSeen(record, revision) {
  if (record.revision !== revision) throw new ApiError('stale_revision');
}
