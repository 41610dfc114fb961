import { sql } from 'kysely';

export const CHANNEL = 'city_jobs';

/**
 * Announces an event to every server process, once and if `trx` commits. PostgreSQL carries at
 * most 8,000 bytes, so send ids.
 */
export const publish = (trx, topic, fields = {}) =>
  sql`select pg_notify(${CHANNEL}, ${JSON.stringify({ topic, ...fields })})`.execute(trx);

/** Events sent while the database was away are lost; `events.resumed` says that this happened. */
export async function listenForEvents(engine, log) {
  const handlers = new Map();

  function dispatch(event) {
    handlers.get(event.topic)?.forEach(async (handler) => {
      try {
        await handler(event);
      } catch (err) {
        log.error({ err, topic: event.topic }, 'event handler failed');
      }
    });
  }

  await engine.listen(CHANNEL, {
    onPayload: (payload) => dispatch(JSON.parse(payload)),
    onResumed: () => dispatch({ topic: 'events.resumed' }),
  });
  return {
    on: (topic, handler) => handlers.set(topic, [...(handlers.get(topic) ?? []), handler]),
  };
}
