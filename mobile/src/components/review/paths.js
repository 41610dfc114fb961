const SCREENS = { companies: 'company', jobs: 'job', reports: 'report' };

/** `flagged` keeps the next item among the flagged ones. A `detour` goes back once decided. */
export function itemPath(kind, id, { flagged, detour } = {}) {
  const query = (detour && '?detour=1') || (flagged && '?flagged=1') || '';
  return `/review/${SCREENS[kind]}/${id}${query}`;
}

export const detourPath = (kind, id) => itemPath(kind, id, { detour: true });

export const listPath = (kind) => (kind === 'reports' ? '/review/reports' : '/review/queue');
