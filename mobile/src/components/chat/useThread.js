import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import { useChatEngine, useIsChatConnected } from '@/store/chatEngine';
import { selectOutboxEntries } from '@/store/outbox';
import { useUser } from '@/store/session';
import { toThreadRows } from './threadRows';

const followAppState = (listener) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};
const isInForeground = () => AppState.currentState !== 'background';

/** A mark that was lost with the connection is sent again, since the server's is then still behind. */
function useReadMark(id, seenSeq, readSeq) {
  const engine = useChatEngine();
  const connected = useIsChatConnected();
  const focused = useIsFocused();
  const inForeground = useSyncExternalStore(followAppState, isInForeground);
  const due = connected && focused && inForeground && seenSeq > readSeq;
  useEffect(() => {
    if (due) engine.reportRead(id, seenSeq);
  }, [engine, id, due, seenSeq]);
}

/** A conversation's rows, kept current and marked read. `conversation` may not have loaded yet. */
export function useThread(id, conversation) {
  const ownId = useUser().id;
  const thread = useChatEngine().thread(id);
  const state = useSyncExternalStore(thread.subscribe, thread.getState);
  const entries = useSelector(selectOutboxEntries);
  const { messages, ahead } = state;
  const { readSeq = 0, otherReadSeq = 0 } = conversation ?? {};

  useReadMark(id, messages.findLast(({ senderId }) => senderId !== ownId)?.seq ?? 0, readSeq);

  const rows = useMemo(() => {
    const unsent = entries.filter(({ conversationId }) => conversationId === id);
    return toThreadRows({ messages: [...messages, ...ahead], unsent, ownId, otherReadSeq });
  }, [messages, ahead, entries, id, ownId, otherReadSeq]);

  return { ...state, rows, reload: thread.sync, loadOlder: thread.loadOlder };
}
