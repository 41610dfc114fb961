export const DEFAULT_TIMING = {
  firstRetryMs: 1000,
  longestRetryMs: 30_000,
  heartbeatMs: 25_000,
  /** How long the server may take to accept a connection, or to answer a frame. */
  answerMs: 10_000,
};

/** Random within a window that doubles, so that phones cut off together do not return together. */
export const retryDelay = (failures, { firstRetryMs, longestRetryMs }, random) =>
  random() * Math.min(longestRetryMs, firstRetryMs * 2 ** failures);

/** Keeps one connection of `transport` open from `start` until `stop`. */
export function createLink({ transport, timing, random, onOpen, onFrame, onClose }) {
  let running = false;
  let connection = null;
  let open = false;
  let failures = 0;
  // One wait at a time: for the next attempt, for the server's answer, or for the next heartbeat.
  let timer;

  function wait(milliseconds, then) {
    clearTimeout(timer);
    timer = setTimeout(then, milliseconds);
  }

  function ping() {
    wait(timing.answerMs, drop);
    connection.send({ type: 'ping' });
  }

  function connect() {
    const ifCurrent = (handle) => (frame) => connection === attempt && handle(frame);
    const attempt = transport.connect({
      onOpen: ifCurrent(() => {
        open = true;
        ping();
        onOpen();
      }),
      onFrame: ifCurrent((frame) => {
        failures = 0;
        wait(timing.heartbeatMs, ping);
        onFrame(frame);
      }),
      onClose: ifCurrent(drop),
    });
    connection = attempt;
    wait(timing.answerMs, drop);
  }

  function disconnect() {
    const [ended, wasOpen] = [connection, open];
    clearTimeout(timer);
    connection = null;
    open = false;
    ended?.close();
    if (wasOpen) onClose();
  }

  function drop() {
    disconnect();
    if (running) wait(retryDelay(failures++, timing, random), connect);
  }

  return {
    isOpen: () => open,
    send: (frame) => open && connection.send(frame),
    /** Gives up on a connection that has stopped answering, and makes another. */
    drop,
    start() {
      running = true;
      connect();
    },
    stop() {
      running = false;
      disconnect();
    },
    /** Skips the wait before the next attempt, or tests a connection that may have died unseen. */
    wake() {
      if (open) ping();
      else if (running && !connection) connect();
    },
  };
}
