import { nanoid } from '@reduxjs/toolkit';
import { useState, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import { createChatEngine } from '@/services/chat/engine';
import { createSocketTransport } from '@/services/chat/socketTransport';
import { getFreshAccessToken, request, socketAddress } from '@/services/http';
import { outboxOf } from './outbox';
import { selectUser } from './session';

const engines = new WeakMap();

const getAddress = async () => socketAddress(await getFreshAccessToken());

/** One engine per sign-in. It is forgotten at sign-out, with the messages that it holds. */
function engineOf(store) {
  if (!engines.has(store)) {
    const userId = selectUser(store.getState()).id;
    const transport = createSocketTransport({ request, getAddress });
    engines.set(
      store,
      createChatEngine({ userId, transport, outbox: outboxOf(store), newId: nanoid }),
    );
    const unsubscribe = store.subscribe(() => {
      if (selectUser(store.getState())?.id === userId) return;
      engines.delete(store);
      unsubscribe();
    });
  }
  return engines.get(store);
}

export function useChatEngine() {
  const store = useStore();
  return useState(() => engineOf(store))[0];
}

export function useIsChatConnected() {
  const { subscribe, isConnected } = useChatEngine();
  return useSyncExternalStore(subscribe, isConnected);
}
