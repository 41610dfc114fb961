/** The value stored under `key`. The first process to ask decides it. */
export async function settleMeta(db, key, proposed) {
  const { value } = await db
    .insertInto('meta')
    .values({ key, value: proposed })
    .onConflict((conflict) => conflict.column('key').doUpdateSet({ key }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}

/** Demo mode signs anyone in, so it must never open real people's data, nor lend them its own. */
export async function claimMode(db, mode) {
  const owner = await settleMeta(db, 'mode', mode);
  if (owner !== mode) {
    throw new Error(`This database was made in ${owner} mode and cannot be used in ${mode} mode.`);
  }
}
