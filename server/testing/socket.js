import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';

const PATIENCE_MS = 20_000;

/**
 * A person's open socket, on their own server unless `url` names another. A refused upgrade
 * rejects with "Unexpected server response: 401".
 */
export async function openSocket(person, { url = person.url, ...options } = {}) {
  const ws = new WebSocket(`${url.replace('http', 'ws')}/ws?token=${person.accessToken}`, options);
  const frames = [];
  const unclaimed = [];
  const waiters = new Set();

  ws.on('message', (bytes) => {
    const frame = JSON.parse(bytes);
    frames.push(frame);
    const waiter = [...waiters].find(({ wants }) => wants(frame));
    if (waiter) waiter.settle(frame);
    else unclaimed.push(frame);
  });
  ws.on('error', () => {});
  const closed = new Promise((resolve) => ws.on('close', resolve));
  closed.then((code) => waiters.forEach(({ settle }) => settle(null, `closed with ${code}`)));
  await once(ws, 'open');

  /** The oldest frame not yet taken that has this type, or passes this test. */
  function next(wanted) {
    const wants = typeof wanted === 'string' ? ({ type }) => type === wanted : wanted;
    const index = unclaimed.findIndex(wants);
    if (index >= 0) return Promise.resolve(unclaimed.splice(index, 1)[0]);
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => settle(null, 'timed out'), PATIENCE_MS);
      const waiter = { wants, settle };
      function settle(frame, problem) {
        clearTimeout(timer);
        waiters.delete(waiter);
        if (frame) resolve(frame);
        else reject(new Error(`The socket ${problem} while waiting for ${wanted}`));
      }
      waiters.add(waiter);
      if (ws.readyState === WebSocket.CLOSED) settle(null, 'was closed');
    });
  }

  const send = (frame) => ws.send(JSON.stringify(frame));

  return {
    ws,
    /** Every frame received so far. */
    frames,
    /** Resolves to the close code. */
    closed,
    send,
    next,
    close: () => ws.close(),

    /** Sends a message and gives it as stored. A refusal throws an error with that `reason`. */
    async say(conversationId, text, clientId = randomUUID()) {
      send({ type: 'message.send', conversationId, text, clientId });
      const answer = await next((frame) =>
        frame.type === 'message.new'
          ? frame.message.clientId === clientId && frame.message.senderId === person.id
          : frame.clientId === clientId,
      );
      if (answer.type === 'message.new') return answer.message;
      throw Object.assign(new Error(answer.reason), { reason: answer.reason });
    },
  };
}
