export const JOB_STATUSES = ['draft', 'pending', 'live', 'paused', 'closed', 'rejected', 'removed'];

const allBut = (...excluded) => JOB_STATUSES.filter((status) => !excluded.includes(status));

export const JOB_MOVES = {
  submit: { from: ['draft', 'rejected'], to: 'pending' },
  pause: { from: ['live'], to: 'paused' },
  resume: { from: ['paused'], to: 'live' },
  close: { from: allBut('closed'), to: 'closed' },
  approve: { from: ['pending'], to: 'live' },
  reject: { from: ['pending'], to: 'rejected' },
  takedown: { from: allBut('closed'), to: 'removed' },
  suspendCompany: { from: ['live', 'paused'], to: 'removed' },
};

/** The status after a move, or undefined where the move is not allowed. */
export const jobStatusAfter = (status, move) =>
  JOB_MOVES[move].from.includes(status) ? JOB_MOVES[move].to : undefined;

export const canEditJob = (status) => status !== 'closed' && status !== 'removed';

/** What a reviewer approves. Tags and headcount are outside it and change at once. */
export const REVIEWED_JOB_FIELDS = [
  'title',
  'category',
  'payMin',
  'payMax',
  'payUnit',
  'description',
  'requirements',
  'city',
  'district',
  'address',
  'lat',
  'lng',
];
export const JOB_FIELDS = [...REVIEWED_JOB_FIELDS, 'tags', 'headcount'];

export const changesReviewedText = (changedFields) =>
  changedFields.some((field) => REVIEWED_JOB_FIELDS.includes(field));

export function jobStatusAfterEdit(status, changedFields, { draft = false } = {}) {
  if (!changesReviewedText(changedFields)) return status;
  const unsubmitted = JOB_MOVES.submit.from.includes(status);
  return draft && unsubmitted ? status : 'pending';
}

/** The gate: only such a job can be found, applied to, or have a chat started on it. */
export const FINDABLE_WHILE = { job: 'live', company: 'verified' };

export const isFindable = (jobStatus, companyStatus) =>
  jobStatus === FINDABLE_WHILE.job && companyStatus === FINDABLE_WHILE.company;

export const SEEKER_JOB_STATES = ['open', 'paused', 'in_review', 'closed', 'removed'];

/** How a job that was once published stands for a seeker. */
export function seekerJobState(jobStatus, companyStatus) {
  if (isFindable(jobStatus, companyStatus)) return 'open';
  if (jobStatus === 'closed') return 'closed';
  if (companyStatus === 'suspended' || ['removed', 'rejected'].includes(jobStatus)) {
    return 'removed';
  }
  return jobStatus === 'paused' ? 'paused' : 'in_review';
}
