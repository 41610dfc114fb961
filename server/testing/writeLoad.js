import assert from 'node:assert/strict';
import { openSocket } from './socket.js';

/**
 * One side of a chat that behaves as the app's outbox does: a message is sent again, under the same
 * `clientId`, until it is acknowledged.
 */
export function createTalker(person, conversationId) {
  const acknowledged = [];
  return {
    acknowledged,
    /** Sends while `goOn()` holds. Rejects when the socket or a message fails. */
    async talk(goOn = () => true) {
      const socket = await openSocket(person);
      try {
        while (goOn()) {
          const clientId = `${person.id}-${acknowledged.length}`;
          acknowledged.push(await socket.say(conversationId, `消息 ${clientId}`, clientId));
        }
      } finally {
        socket.close();
      }
    },
  };
}

/** The conversation holds every acknowledged message, once each, with no gap in `seq`. */
export async function assertNothingLost(person, conversationId, acknowledged) {
  const stored = await person.all(`/conversations/${conversationId}/messages?after=0&limit=100`);
  assert.deepEqual(
    stored.map(({ seq }) => seq),
    stored.map((_, index) => index + 1),
  );
  assert.equal(new Set(stored.map(({ clientId }) => clientId)).size, stored.length);
  for (const message of acknowledged) assert.deepEqual(stored[message.seq - 1], message);
}
