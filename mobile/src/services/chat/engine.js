import { createLink, DEFAULT_TIMING } from './link.js';
import { createSender } from './sender.js';
import { createThread } from './thread.js';

/**
 * One person's chat, with no React in it.
 *
 * `transport` has `connect({onOpen, onFrame, onClose})`, which gives `{send, close}` and calls back
 * only later, and `fetchMessages(conversationId, params)`, which gives a page.
 * `outbox` has `entries()`, `add(entry)`, `fail(clientId, reason)` and `remove(clientId)`.
 */
export function createChatEngine({
  userId,
  transport,
  outbox,
  newId,
  timing = DEFAULT_TIMING,
  random = Math.random,
}) {
  const threads = new Map();
  const listeners = new Set();
  const emit = (event) => listeners.forEach((listener) => listener(event));
  const confirmIfOwn = (message) => message.senderId === userId && sender.confirm(message);

  const link = createLink({
    transport,
    timing,
    random,
    onOpen() {
      sender.flush();
      threads.forEach((thread) => thread.sync());
      emit({ type: 'link.opened' });
    },
    onFrame(frame) {
      if (frame.type === 'message.new') {
        threads.get(frame.message.conversationId)?.receive(frame.message);
        confirmIfOwn(frame.message);
      }
      if (frame.type === 'error') sender.refuse(frame);
      emit(frame);
    },
    onClose() {
      sender.reset();
      emit({ type: 'link.closed' });
    },
  });
  const sender = createSender({ link, outbox, timing });

  function enqueue(entry) {
    outbox.add({ ...entry, queuedAt: new Date().toISOString(), failure: null });
    sender.flush();
  }

  return {
    start: link.start,
    stop: link.stop,
    wake: link.wake,
    isConnected: link.isOpen,

    /** `listener` gets every frame from the server, and `link.opened` and `link.closed`. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    thread(conversationId) {
      async function fetchPage(params) {
        const page = await transport.fetchMessages(conversationId, params);
        page.items.forEach(confirmIfOwn);
        return page;
      }
      if (!threads.has(conversationId)) {
        threads.set(conversationId, createThread({ fetchPage, timing, random }));
      }
      return threads.get(conversationId);
    },

    send: (conversationId, text) => enqueue({ clientId: newId(), conversationId, text }),

    /** Sends a failed entry again, behind whatever else is waiting. */
    retry(entry) {
      outbox.remove(entry.clientId);
      enqueue(entry);
    },

    discard: (entry) => outbox.remove(entry.clientId),

    reportRead: (conversationId, seq) => link.send({ type: 'message.read', conversationId, seq }),
  };
}
