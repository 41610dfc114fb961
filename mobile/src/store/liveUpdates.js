import { api } from './api';
import { conversationTag, INBOX_TAG } from './chatApi';

// However fast frames come, they cause at most one round of requests in this time.
const REFETCH_GAP_MS = 1000;

const APPLICATION_TAGS = ['Application', 'Applicant', 'OwnJob', 'Conversation'];
const conversationTags = ({ conversationId }) => [INBOX_TAG, conversationTag(conversationId)];

/** What each event makes stale. Any of it may have changed while there was no connection. */
const STALE_AFTER = {
  'link.opened': () => [...APPLICATION_TAGS, 'Company'],
  'message.new': ({ message }) => conversationTags(message),
  'message.read': conversationTags,
  'conversation.readonly': conversationTags,
  'conversation.updated': conversationTags,
  'application.updated': () => APPLICATION_TAGS,
  'job.updated': ({ jobId }) => ['OwnJob', { type: 'Job', id: jobId }],
  'company.updated': () => ['Company', 'OwnJob', 'Me'],
};

/** Keeps cached server data in step with the engine's events. Returns the function that stops. */
export function followLiveUpdates(engine, dispatch) {
  let stale = [];
  let gap = null;

  function refetch() {
    gap = stale.length > 0 ? setTimeout(refetch, REFETCH_GAP_MS) : null;
    if (gap) dispatch(api.util.invalidateTags(stale));
    stale = [];
  }

  const unsubscribe = engine.subscribe((event) => {
    stale.push(...(STALE_AFTER[event.type]?.(event) ?? []));
    if (!gap) refetch();
  });

  return () => {
    unsubscribe();
    clearTimeout(gap);
  };
}
