import {
  conversationInput,
  conversationView,
  historyQuery,
  messageView,
  unreadView,
} from '../../domain/schemas/chat.js';
import { idParams, listOf, pageQuery } from '../../domain/schemas/fields.js';
import {
  countUnread,
  describeConversation,
  listConversations,
  setBlocked,
} from './conversations.js';
import { listMessages } from './history.js';
import { openConversation } from './opening.js';
import { sharePhone } from './sending.js';

const config = { access: ['seeker', 'employer'] };
const answering = (view, inputs) => ({ config, schema: { ...inputs, response: { 200: view } } });
const oneConversation = () => answering(conversationView, { params: idParams });

export default async function chatRoutes(app) {
  const { db, write } = app.context;

  app.post(
    '/conversations',
    answering(conversationView, { body: conversationInput }),
    ({ user, body }) => write(openConversation, user, body),
  );

  app.get(
    '/conversations',
    answering(listOf(conversationView), { querystring: pageQuery }),
    ({ user, query }) => listConversations(db, user, query),
  );

  app.get('/conversations/unread', answering(unreadView), ({ user }) => countUnread(db, user));

  app.get('/conversations/:id', oneConversation(), ({ user, params }) =>
    describeConversation(db, user.id, params.id),
  );

  app.get(
    '/conversations/:id/messages',
    answering(listOf(messageView), { params: idParams, querystring: historyQuery }),
    ({ user, params, query }) => listMessages(db, user.id, params.id, query),
  );

  app.post('/conversations/:id/block', oneConversation(), ({ user, params }) =>
    write(setBlocked, user.id, params.id, true),
  );

  app.post('/conversations/:id/unblock', oneConversation(), ({ user, params }) =>
    write(setBlocked, user.id, params.id, false),
  );

  app.post(
    '/conversations/:id/share-phone',
    { ...oneConversation(), config: { access: ['seeker'] } },
    ({ user, params }) => write(sharePhone, user.id, params.id),
  );
}
