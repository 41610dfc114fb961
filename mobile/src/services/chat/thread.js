import { retryDelay } from './link.js';

const PAGE = 40;
const CATCH_UP_PAGE = 100;

const BLANK = {
  loaded: false,
  /** An unbroken run of `seq`, oldest first. */
  messages: [],
  /** Messages that arrived past a gap, until the gap has been fetched. */
  ahead: [],
  hasOlder: false,
  loadingOlder: false,
  error: null,
  olderError: null,
};

const lastSeqOf = ({ messages }) => messages.at(-1)?.seq ?? 0;

/** Places `arrivals` after the run, whatever their order and however often each has come. */
function absorb(state, arrivals) {
  const waiting = new Map([...state.ahead, ...arrivals].map((message) => [message.seq, message]));
  const messages = [...state.messages];
  let lastSeq = lastSeqOf(state);
  while (state.loaded && waiting.has(lastSeq + 1)) messages.push(waiting.get(++lastSeq));
  const ahead = [...waiting.values()].filter(({ seq }) => seq > lastSeq);
  return { ...state, messages, ahead: ahead.sort((a, b) => a.seq - b.seq) };
}

/** The messages of one conversation. It fetches only while something subscribes to it. */
export function createThread({ fetchPage, timing, random }) {
  const listeners = new Set();
  let state = BLANK;
  let syncing = false;
  let syncAgain = false;
  let failures = 0;
  let retry;

  function publish(next) {
    state = next;
    listeners.forEach((listener) => listener());
  }

  async function fetchNewer() {
    if (!state.loaded) {
      const { items, nextCursor } = await fetchPage({ latest: true, limit: PAGE });
      const opened = { loaded: true, messages: items, hasOlder: nextCursor !== null, error: null };
      return publish(absorb({ ...state, ...opened }, []));
    }
    const { items, nextCursor } = await fetchPage({
      after: lastSeqOf(state),
      limit: CATCH_UP_PAGE,
    });
    publish(absorb({ ...state, error: null }, items));
    syncAgain ||= nextCursor !== null;
  }

  /** Fetches the latest page, or everything after the last message held. */
  async function sync() {
    syncAgain = true;
    if (syncing) return;
    syncing = true;
    clearTimeout(retry);
    try {
      while (syncAgain && listeners.size > 0) {
        syncAgain = false;
        await fetchNewer();
        syncAgain ||= state.ahead.length > 0;
      }
      failures = 0;
    } catch (error) {
      publish({ ...state, error });
      const delay = syncAgain ? 0 : retryDelay(failures++, timing, random);
      if (error.status !== 404 && listeners.size > 0) retry = setTimeout(sync, delay);
    }
    syncing = false;
  }

  return {
    sync,
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      if (listeners.size === 1) sync();
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) clearTimeout(retry);
      };
    },

    receive(message) {
      publish(absorb(state, [message]));
      if (state.ahead.length > 0 && !syncing) sync();
    },

    async loadOlder() {
      if (!state.hasOlder || state.loadingOlder) return;
      publish({ ...state, loadingOlder: true, olderError: null });
      try {
        const { items, nextCursor } = await fetchPage({
          before: state.messages[0].seq,
          limit: PAGE,
        });
        const messages = [...items, ...state.messages];
        publish({ ...state, messages, hasOlder: nextCursor !== null, loadingOlder: false });
      } catch (olderError) {
        publish({ ...state, olderError, loadingOlder: false });
      }
    },
  };
}
