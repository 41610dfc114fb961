import { api } from './api';
import { cursorList } from './cursorList';

export const conversationTag = (id) => ({ type: 'Conversation', id });
/** On the list and the unread total. */
export const INBOX_TAG = conversationTag('inbox');

const pathOf = (id) => `/conversations/${encodeURIComponent(id)}`;

/** A write that answers with the conversation, which then needs no fetch of its own. */
const conversationWrite = (query, invalidatesTags) => ({
  query,
  invalidatesTags,
  async onQueryStarted(_input, { dispatch, queryFulfilled }) {
    const { data } = await queryFulfilled.catch(() => ({}));
    if (!data) return;
    const entry = { endpointName: 'getConversation', arg: data.id, value: data };
    dispatch(api.util.upsertQueryEntries([entry]));
  },
});

const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    getConversations: build.infiniteQuery(
      cursorList(() => '/conversations', { providesTags: [INBOX_TAG] }),
    ),
    getUnreadTotal: build.query({
      query: () => '/conversations/unread',
      providesTags: [INBOX_TAG],
    }),
    getConversation: build.query({
      query: pathOf,
      providesTags: (_data, _error, id) => [conversationTag(id)],
    }),
    openConversation: build.mutation(
      conversationWrite((data) => ({ method: 'POST', url: '/conversations', data }), [INBOX_TAG]),
    ),
    /** `action` is block, unblock or share-phone. */
    actOnConversation: build.mutation(
      conversationWrite(
        ({ id, action }) => ({ method: 'POST', url: `${pathOf(id)}/${action}` }),
        [INBOX_TAG, 'Privacy'],
      ),
    ),
  }),
});

export const {
  useActOnConversationMutation,
  useGetConversationQuery,
  useGetConversationsInfiniteQuery,
  useGetUnreadTotalQuery,
  useOpenConversationMutation,
} = chatApi;
