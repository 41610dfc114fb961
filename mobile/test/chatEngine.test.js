import { configureStore, nanoid } from '@reduxjs/toolkit';
import { createEchoTransport } from '@/services/chat/echoTransport';
import { createChatEngine } from '@/services/chat/engine';
import { DEFAULT_TIMING } from '@/services/chat/link';
import { outboxOf, outboxSlice } from '@/store/outbox';

const { answerMs, heartbeatMs, longestRetryMs } = DEFAULT_TIMING;
const pass = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** An engine on the echo transport. `line.intercept(frame)` may answer in the echo's place. */
function setUp() {
  const echo = createEchoTransport('me');
  const line = { down: false, attempts: 0, intercept: () => undefined };
  const transport = {
    fetchMessages: echo.fetchMessages,
    connect(handlers) {
      line.attempts++;
      const connection = echo.connect(line.down ? { onOpen: handlers.onClose } : handlers);
      function send(frame) {
        const answer = line.intercept(frame);
        if (!answer) connection.send(frame);
        else if (answer !== 'silence') Promise.resolve(answer).then(handlers.onFrame);
      }
      return { ...connection, send };
    },
  };
  const outbox = outboxOf(configureStore({ reducer: { outbox: outboxSlice.reducer } }));
  const parts = { userId: 'me', transport, outbox, newId: nanoid, random: () => 0.5 };
  const engine = createChatEngine(parts);
  const thread = engine.thread('chat');
  thread.subscribe(() => {});
  const texts = (of = thread) => of.getState().messages.map(({ text }) => text);
  return { engine, line, outbox, parts, texts };
}

const refusing = (text, reason, details) => (frame) =>
  frame.text === text && { type: 'error', reason, clientId: frame.clientId, ...details };

test('messages wait in the outbox until there is a connection, then go in order', async () => {
  const { engine, outbox, texts } = setUp();
  ['one', 'two', 'three'].forEach((text) => engine.send('chat', text));
  await pass();
  expect(outbox.entries()).toHaveLength(3);
  engine.start();
  await pass();
  expect(texts()).toEqual(['one', 'two', 'three']);
  expect(outbox.entries()).toEqual([]);
});

test('a refused message is kept with its reason, holds nothing up, and can be retried', async () => {
  const { engine, line, outbox, texts } = setUp();
  line.intercept = refusing('one', 'awaiting_reply');
  engine.start();
  ['one', 'two'].forEach((text) => engine.send('chat', text));
  await pass();
  expect(outbox.entries()).toMatchObject([{ text: 'one', failure: 'awaiting_reply' }]);

  line.intercept = () => undefined;
  engine.retry(outbox.entries()[0]);
  await pass();
  expect(texts()).toEqual(['two', 'one']);
});

test('the rate limit delays a conversation and keeps its order', async () => {
  const { engine, line, texts } = setUp();
  line.intercept = refusing('one', 'rate_limited', { retryAfterSeconds: 20 });
  engine.start();
  ['one', 'two'].forEach((text) => engine.send('chat', text));
  await pass();
  line.intercept = () => undefined;
  await pass(19_000);
  expect(texts()).toEqual([]);
  await pass(1000);
  expect(texts()).toEqual(['one', 'two']);
});

test('a line that goes silent is found by the heartbeat and replaced', async () => {
  const { engine, line } = setUp();
  engine.start();
  await pass(3 * heartbeatMs);
  expect(line.attempts).toBe(1);
  line.intercept = () => 'silence';
  await pass(heartbeatMs + answerMs + 1000);
  expect(line.attempts).toBe(2);
});

test('attempts back off, start at once on waking, and end on stopping', async () => {
  const { engine, line } = setUp();
  line.down = true;
  engine.start();
  await pass(15_000);
  expect(line.attempts).toBe(5);

  line.down = false;
  engine.wake();
  await pass();
  expect(engine.isConnected()).toBe(true);
  engine.stop();
  engine.wake();
  await pass(2 * longestRetryMs);
  expect(line.attempts).toBe(6);
});

test('a thread opens on its latest page and loads older ones on request', async () => {
  const { engine, parts, texts } = setUp();
  const all = Array.from({ length: 70 }, (_, index) => String(index));
  engine.start();
  all.forEach((text) => engine.send('chat', text));
  await pass();

  const reopened = createChatEngine(parts).thread('chat');
  reopened.subscribe(() => {});
  await pass();
  expect(texts(reopened)).toEqual(all.slice(-40));
  await reopened.loadOlder();
  expect(texts(reopened)).toEqual(all);
  expect(reopened.getState().hasOlder).toBe(false);
});
