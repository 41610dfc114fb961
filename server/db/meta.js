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

const COMMANDS = { demo: 'city-jobs demo', real: 'city-jobs serve' };

/** Demo mode signs anyone in, so it must never open real people's data, nor lend them its own. */
export async function claimMode(db, mode) {
  const owner = await settleMeta(db, 'mode', mode);
  if (owner === mode) return;
  throw new Error(
    `This database was made in ${owner} mode and cannot be used in ${mode} mode. ` +
      `Run "${COMMANDS[owner]}", or name another DATA_DIR or DATABASE_URL.`,
  );
}
