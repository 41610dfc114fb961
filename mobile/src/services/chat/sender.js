const PASSING_REASONS = ['rate_limited', 'server_error'];

/**
 * Sends the outbox, one message at a time per conversation. An entry stays until the server echoes
 * its `clientId`, so a message whose acknowledgement was lost is sent again, and stored once.
 */
export function createSender({ link, outbox, timing }) {
  const turns = new Map();

  function holdTurn({ conversationId, clientId }, milliseconds, then) {
    turns.set(conversationId, { clientId, timer: setTimeout(then, milliseconds) });
  }

  function endTurn({ conversationId, clientId }) {
    const turn = turns.get(conversationId);
    if (turn?.clientId !== clientId) return;
    clearTimeout(turn.timer);
    turns.delete(conversationId);
  }

  function flush() {
    if (!link.isOpen()) return;
    for (const entry of outbox.entries()) {
      const { conversationId, clientId, text, failure } = entry;
      if (failure || turns.has(conversationId)) continue;
      holdTurn(entry, timing.answerMs, link.drop);
      link.send({ type: 'message.send', conversationId, clientId, text });
    }
  }

  const findEntry = (clientId) => outbox.entries().find((entry) => entry.clientId === clientId);

  return {
    flush,

    /** The server has this message, whether the socket or a page of history said so. */
    confirm({ clientId }) {
      const entry = findEntry(clientId);
      if (!entry) return;
      endTurn(entry);
      outbox.remove(clientId);
      flush();
    },

    /** A lasting refusal marks the entry and lets the next go; a passing one only delays it. */
    refuse({ clientId, reason, retryAfterSeconds }) {
      const entry = findEntry(clientId);
      if (!entry) return;
      endTurn(entry);
      if (PASSING_REASONS.includes(reason)) {
        holdTurn(entry, retryAfterSeconds * 1000 || timing.firstRetryMs, () => {
          endTurn(entry);
          flush();
        });
      } else {
        outbox.fail(clientId, reason);
        flush();
      }
    },

    /** Nothing is in flight once the connection has ended. */
    reset() {
      turns.forEach(({ timer }) => clearTimeout(timer));
      turns.clear();
    },
  };
}
