import { flagJob } from '../../domain/flags/index.js';
import { canEditJob, JOB_FIELDS, jobStatusAfterEdit } from '../../domain/jobStatus.js';
import { changedFields, pickFields } from '../../domain/records.js';
import { jobInput } from '../../domain/schemas/jobs.js';
import { assertNotSuspended, lockCompany } from '../companies/companyStore.js';
import { idFor, newId } from '../db/ids.js';
import { ApiError, parseInput } from '../http/errors.js';
import { requireCity } from '../places/cities.js';
import { findNearStationIds } from '../places/nearStations.js';
import { assertVerified, lockJob, saveJob, statusAfterMove } from './jobStore.js';
import { loadOwnJob } from './ownJobs.js';

const NOTHING_GIVEN = { tags: [], requirements: '', district: '' };

async function toColumns(trx, input) {
  const city = await requireCity(trx, input.city);
  const fields = pickFields({ ...NOTHING_GIVEN, ...input, city: city.name }, JOB_FIELDS);
  return { ...fields, flags: JSON.stringify(flagJob(fields, city)) };
}

/** A job keeps its place in the queue while it waits, and joins the end when it comes back. */
const enterStatus = (job, status, clock) =>
  status === 'pending' && job.status !== 'pending'
    ? { status, submittedAt: clock.now(), rejectReason: null }
    : { status };

/** The text may have changed since the first try, whose answer the sender never saw. */
async function postAgain(trx, clock, ownerUserId, jobId, input) {
  const job = await editJob(trx, clock, ownerUserId, jobId, { ...NOTHING_GIVEN, ...input });
  const staysAsItIs = input.draft || job.status !== 'draft';
  return staysAsItIs ? job : moveOwnJob(trx, clock, ownerUserId, jobId, 'submit');
}

async function findEqualJob(trx, companyId, columns) {
  const namesakes = await trx
    .selectFrom('jobs')
    .select(['id', 'status', ...JOB_FIELDS])
    .where((eb) => eb.and({ companyId, ...pickFields(columns, ['title', 'address']) }))
    .execute();
  return namesakes.find(
    (job) => canEditJob(job.status) && changedFields(job, columns, JOB_FIELDS).length === 0,
  );
}

export async function createJob(trx, clock, ownerUserId, input) {
  const company = await lockCompany(trx, { ownerUserId }, () => new ApiError('company_required'));
  assertNotSuspended(company);
  const id = input.clientId ? idFor(`${company.id}/${input.clientId}`) : newId();
  const posted = await trx.selectFrom('jobs').select('id').where('id', '=', id).executeTakeFirst();
  if (posted) return postAgain(trx, clock, ownerUserId, id, input);

  const columns = await toColumns(trx, input);
  const equal = input.unlessPosted && (await findEqualJob(trx, company.id, columns));
  if (equal) return postAgain(trx, clock, ownerUserId, equal.id, input);

  await trx
    .insertInto('jobs')
    .values({
      ...columns,
      ...enterStatus({}, input.draft ? 'draft' : 'pending', clock),
      id,
      companyId: company.id,
      nearStationIds: await findNearStationIds(trx, input),
      createdAt: clock.now(),
      updatedAt: clock.now(),
    })
    .execute();
  return loadOwnJob(trx, id);
}

export async function editJob(trx, clock, ownerUserId, jobId, changes) {
  const { job, company } = await lockJob(trx, jobId, ownerUserId);
  assertNotSuspended(company);
  if (!canEditJob(job.status)) throw new ApiError('move_not_allowed');

  const columns = await toColumns(trx, parseInput(jobInput, { ...job, ...changes }));
  const changed = changedFields(job, columns, JOB_FIELDS);
  if (changed.length === 0) return loadOwnJob(trx, jobId);

  const status = jobStatusAfterEdit(job.status, changed, changes);
  return saveJob(
    trx,
    clock,
    { job, company },
    {
      ...columns,
      ...enterStatus(job, status, clock),
      revision: job.revision + 1,
      // Seekers see these stations, so they follow the approved pin once there is one.
      nearStationIds: await findNearStationIds(trx, job.approved ?? columns),
    },
  );
}

/** `move` is submit, pause, resume or close. */
export async function moveOwnJob(trx, clock, ownerUserId, jobId, move) {
  const { job, company } = await lockJob(trx, jobId, ownerUserId);
  const status = statusAfterMove(job, move);
  if (move === 'submit') assertNotSuspended(company);
  if (move === 'resume') assertVerified(company);
  return saveJob(trx, clock, { job, company }, enterStatus(job, status, clock));
}
