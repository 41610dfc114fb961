export const pickFields = (record, fields) =>
  Object.fromEntries(fields.map((field) => [field, record[field]]));

/** The fields that `after` names and in which it differs from `before`. Values are plain JSON. */
export const changedFields = (before, after, fields) =>
  fields.filter(
    (field) =>
      after[field] !== undefined && JSON.stringify(after[field]) !== JSON.stringify(before[field]),
  );
