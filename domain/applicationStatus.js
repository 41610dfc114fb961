export const APPLICATION_STATUSES = [
  'sent',
  'viewed',
  'interview',
  'hired',
  'declined',
  'withdrawn',
];

/** In the order that an application goes through them. Every other status is final. */
export const OPEN_APPLICATION_STATUSES = ['sent', 'viewed', 'interview'];

export const STATUSES_SET_BY = {
  seeker: ['withdrawn'],
  employer: ['sent', 'viewed', 'interview', 'hired', 'declined'],
};

export const isOpenApplication = (status) => OPEN_APPLICATION_STATUSES.includes(status);

/** Where `role` can take an application from `status`: any step forward, and none back. */
export function nextApplicationStatuses(status, role) {
  if (!isOpenApplication(status)) return [];
  const later = APPLICATION_STATUSES.slice(APPLICATION_STATUSES.indexOf(status) + 1);
  return later.filter((next) => STATUSES_SET_BY[role].includes(next));
}

/** Why the company may no longer read an application's résumé, or null while it may. */
export function resumeHiddenBecause({ status, seekerDeleted }) {
  if (status === 'withdrawn') return 'withdrawn';
  return seekerDeleted ? 'deleted' : null;
}
