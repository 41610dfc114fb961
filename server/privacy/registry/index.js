import { findRow, LIST_NAMES } from '../../../domain/privacy/lists.js';
import { shared } from '../builtIn/shared.js';
import { employer } from './employer.js';
import { everyone } from './everyone.js';
import { NOT_PERSONAL } from './notPersonal.js';
import { PERMISSIONS } from './permissions.js';
import { seeker } from './seeker.js';

/** All personal data that the server holds. My data, the export and the purge read only this. */
export const HOLDINGS = [...everyone, ...seeker, ...employer].map((holding) => ({
  columns: [],
  exportOnly: [],
  withheld: [],
  labels: [],
  ...holding,
}));

/** What the app keeps in the phone's own storage. */
const DEVICE_ROW = 'device';

export const NEEDED_ROWS = {
  collected: [
    ...new Set([...HOLDINGS.map(({ row }) => row), ...Object.values(PERMISSIONS), DEVICE_ROW]),
  ].filter(Boolean),
  shared: shared.map(({ key }) => key),
};

/** The rows without which `lists` would be untrue, as "collected.home". */
export const findMissingRows = (lists) =>
  LIST_NAMES.flatMap((name) =>
    NEEDED_ROWS[name].filter((key) => !findRow(lists[name], key)).map((key) => `${name}.${key}`),
  );

/** Every column that has been judged, as "users.phone". */
export const CLASSIFIED_COLUMNS = new Set(
  [
    ...HOLDINGS.map((held) => [
      held.table,
      [...held.columns, ...held.exportOnly, ...held.withheld],
    ]),
    ...Object.entries(NOT_PERSONAL),
  ].flatMap(([table, columns]) => columns.map((column) => `${table}.${column}`)),
);
