export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The only source of time on the server, so that tests can move it. */
export function createClock() {
  let offset = 0;
  const shifted = (milliseconds) => new Date(Date.now() + offset + milliseconds);
  return {
    now: () => shifted(0),
    after: shifted,
    ago: (milliseconds) => shifted(-milliseconds),
    advance(milliseconds) {
      offset += milliseconds;
    },
  };
}
