import { createSlice } from '@reduxjs/toolkit';

/** Messages that the server has not yet confirmed, oldest first, and text still being typed. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { entries: [], drafts: {} },
  reducers: {
    messageQueued(state, { payload: entry }) {
      state.entries.push(entry);
    },
    messageRefused(state, { payload: { clientId, reason } }) {
      state.entries.find((entry) => entry.clientId === clientId).failure = reason;
    },
    messageRemoved(state, { payload: clientId }) {
      state.entries = state.entries.filter((entry) => entry.clientId !== clientId);
    },
    chatDraftChanged(state, { payload: { conversationId, text } }) {
      if (text) state.drafts[conversationId] = text;
      else delete state.drafts[conversationId];
    },
  },
});

const { messageQueued, messageRefused, messageRemoved } = outboxSlice.actions;
export const { chatDraftChanged } = outboxSlice.actions;

export const selectOutboxEntries = (state) => state.outbox.entries;
export const selectChatDraft = (state, conversationId) => state.outbox.drafts[conversationId] ?? '';

/** The slice in the shape that the chat engine asks for. */
export const outboxOf = ({ dispatch, getState }) => ({
  entries: () => selectOutboxEntries(getState()),
  add: (entry) => dispatch(messageQueued(entry)),
  fail: (clientId, reason) => dispatch(messageRefused({ clientId, reason })),
  remove: (clientId) => dispatch(messageRemoved(clientId)),
});
