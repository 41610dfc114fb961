import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import WebSocket from 'ws';
import { createChatEngine } from '../../mobile/src/services/chat/engine.js';
import { createSocketTransport } from '../../mobile/src/services/chat/socketTransport.js';
import { outboxOf, outboxSlice } from '../../mobile/src/store/outbox.js';
import { ongoingChat } from '../testing/chat.js';
import { createClient } from '../testing/client.js';
import { startFlakyProxy } from '../testing/flakyProxy.js';
import { serverForFile } from '../testing/serverForFile.js';

const EACH = 500;
const TIMING = { firstRetryMs: 10, longestRetryMs: 40, heartbeatMs: 5000, answerMs: 5000 };

globalThis.WebSocket = WebSocket;
const server = await serverForFile();

function seededRandom(seed) {
  const values = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: 10_000 });
  let index = 0;
  return () => values[index++ % values.length] / 10_000;
}

function createOutbox() {
  let outbox = outboxSlice.getInitialState();
  return outboxOf({
    getState: () => ({ outbox }),
    dispatch: (action) => (outbox = outboxSlice.reducer(outbox, action)),
  });
}

/** The app's own engine, transport and outbox, on a line that keeps breaking. */
async function startPhone(t, person, conversationId, seed) {
  const random = seededRandom(seed);
  const lost = { frames: 0, acknowledgements: 0 };
  const proxy = await startFlakyProxy(server.url, (direction, bytes) => {
    if (random() > 0.04) return false;
    const isOwnEcho = bytes.includes('message.new') && bytes.includes(`"senderId":"${person.id}"`);
    lost[direction === 'down' && isOwnEcho ? 'acknowledgements' : 'frames']++;
    return true;
  });
  const http = createClient(proxy.url, person.accessToken);
  const transport = createSocketTransport({
    request: ({ url, params }) => http.get(`${url}?${new URLSearchParams(params)}`),
    getAddress: () => `${proxy.url.replace('http', 'ws')}/ws?token=${person.accessToken}`,
  });
  const outbox = createOutbox();
  const parts = { userId: person.id, transport, outbox, newId: randomUUID };
  const engine = createChatEngine({ ...parts, timing: TIMING, random });
  const thread = engine.thread(conversationId);
  const until = (condition) =>
    new Promise((resolve) =>
      t.after(thread.subscribe(() => condition(thread.getState()) && resolve())),
    );
  t.after(() => {
    engine.stop();
    proxy.close();
  });
  engine.start();
  await until(({ loaded }) => loaded);
  return { person, engine, thread, outbox, lost, until };
}

test(
  '1,000 messages over links cut at random: none lost, doubled or out of order',
  { timeout: 180_000 },
  async (t) => {
    const { seeker, employer, id, path } = await ongoingChat(server);
    const phones = [await startPhone(t, seeker, id, 1), await startPhone(t, employer, id, 2)];
    const texts = Array.from({ length: EACH }, (_, index) => `第 ${index} 条`);

    const complete = phones.map(({ until }) => until(({ messages }) => messages.length > 2 * EACH));
    texts.forEach((text) => phones.forEach(({ engine }) => engine.send(id, text)));
    await Promise.all(complete);

    const stored = await seeker.all(`${path}/messages?limit=100`);
    assert.equal(stored.length, 1 + 2 * EACH);
    for (const { person, thread, outbox, lost } of phones) {
      const own = stored.slice(1).filter(({ senderId }) => senderId === person.id);
      assert.deepEqual(
        own.map(({ text }) => text),
        texts,
      );
      assert.deepEqual(thread.getState().messages, stored);
      assert.deepEqual(outbox.entries(), []);
      assert.ok(lost.frames > 5 && lost.acknowledgements > 5, 'the line broke in both ways');
      t.diagnostic(`cuts: ${JSON.stringify(lost)}`);
    }
  },
);
