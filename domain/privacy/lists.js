/** How long a deleted account can be restored. Then it is purged. */
export const RESTORE_DAYS = 15;

/** The fields of a row that hold text, by list. The first is the row's title. */
export const TEXT_FIELDS = {
  collected: ['item', 'purpose', 'trigger', 'retention'],
  shared: ['recipient', 'data', 'purpose', 'how', 'when'],
};
export const LIST_NAMES = Object.keys(TEXT_FIELDS);

/** Whom a collected row is about. */
export const AUDIENCES = ['everyone', 'seeker', 'employer', 'reviewer'];

/** `{collected, shared}`, each made by `makeList(name)`. */
export const forEachList = (makeList) =>
  Object.fromEntries(LIST_NAMES.map((name) => [name, makeList(name)]));

/** Lists whose texts are `{zh, en}`, with each text in one language. */
export function inLanguage(lists, language) {
  const wordRow = (name, row) => ({
    ...row,
    ...Object.fromEntries(TEXT_FIELDS[name].map((field) => [field, row[field]?.[language]])),
  });
  return { ...lists, ...forEachList((name) => lists[name].map((row) => wordRow(name, row))) };
}

const isSame = (one, other) =>
  one?.zh === undefined ? one === other : one.zh === other?.zh && one.en === other.en;

function compareRow(name, before, row) {
  if (!before) return [{ change: 'added', key: row.key }];
  const fields = [...TEXT_FIELDS[name], 'required', 'audience'].filter(
    (field) => !isSame(before[field], row[field]),
  );
  return fields.length > 0 ? [{ change: 'changed', key: row.key, fields }] : [];
}

export const findRow = (rows, key) => rows.find((row) => row.key === key);

/** By list, `[{key, change, fields?}]` for each row that was added, changed or removed. */
export const compareLists = (before, after) =>
  forEachList((name) => [
    ...after[name].flatMap((row) => compareRow(name, findRow(before[name], row.key), row)),
    ...before[name]
      .filter(({ key }) => !findRow(after[name], key))
      .map(({ key }) => ({ change: 'removed', key })),
  ]);

/** Whether `lists` came after `version`. A copy older than that version does not know of it. */
export const supersedes = (lists, version) =>
  lists.version !== version && lists.versions.some((known) => known.version === version);
