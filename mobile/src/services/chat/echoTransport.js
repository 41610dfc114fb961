/** A transport for tests that keeps messages in memory and echoes each one back to `userId`. */
export function createEchoTransport(userId) {
  const stored = [];
  const threadOf = (id) => stored.filter(({ conversationId }) => conversationId === id);

  function store({ conversationId, clientId, text }) {
    const thread = threadOf(conversationId);
    const earlier = thread.find((message) => message.clientId === clientId);
    if (earlier) return earlier;
    stored.push({
      id: `echo-${stored.length}`,
      conversationId,
      seq: thread.length + 1,
      senderId: userId,
      clientId,
      kind: 'text',
      text,
      flags: [],
      sentAt: new Date().toISOString(),
    });
    return stored.at(-1);
  }

  const answers = {
    ping: () => ({ type: 'pong' }),
    'message.send': (frame) => ({ type: 'message.new', message: store(frame) }),
    'message.read': (frame) => ({ ...frame, userId }),
  };

  return {
    connect({ onOpen, onFrame }) {
      Promise.resolve().then(onOpen);
      return {
        send: (frame) => Promise.resolve(answers[frame.type](frame)).then(onFrame),
        close() {},
      };
    },

    async fetchMessages(conversationId, { after, before = Infinity, limit }) {
      const matches = threadOf(conversationId).filter(
        ({ seq }) => seq > (after ?? 0) && seq < before,
      );
      const items = after === undefined ? matches.slice(-limit) : matches.slice(0, limit);
      return { items, nextCursor: matches.length > limit ? 'more' : null };
    },
  };
}
