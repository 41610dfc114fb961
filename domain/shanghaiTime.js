const HOUR = 3_600_000;
const DAY = 24 * HOUR;
// Asia/Shanghai has kept UTC+8 all year round since 1992.
const OFFSET = 8 * HOUR;

/** The Asia/Shanghai calendar day that holds `moment`. `end` is the next day's first instant. */
export function shanghaiDay(moment) {
  const start = Math.floor((moment.getTime() + OFFSET) / DAY) * DAY - OFFSET;
  return { start: new Date(start), end: new Date(start + DAY) };
}

export const shanghaiYear = (moment) => new Date(moment.getTime() + OFFSET).getUTCFullYear();

/** Rounded up, so that a retry after that long is never early. */
export const secondsUntil = (moment, now) => Math.max(0, Math.ceil((moment - now) / 1000));
