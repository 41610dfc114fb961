import { clientFrame } from '../../domain/schemas/chat.js';
import { CLOSE_CODES } from '../../domain/socket.js';
import { parseInput } from '../http/errors.js';
import { answerFrames } from '../realtime/frames.js';
import { announceStandings, deliverMessages, messageFrame } from './delivery.js';
import { moveReadMark } from './history.js';
import { createSending } from './sending.js';

export default async function socketRoutes(app) {
  const { context, sockets } = app;
  const sending = createSending(context);
  const findSession = context.prepare('select id from sessions where id = $1');
  deliverMessages(context, sockets);
  announceStandings(context, sockets);

  // What a handler returns is sent to that socket alone.
  const handlers = {
    async 'message.send'(userId, draft) {
      const { earlier } = await sending.send(userId, draft);
      return earlier && messageFrame(earlier);
    },
    'message.read': (userId, mark) => context.write(moveReadMark, userId, mark),
    ping: () => ({ type: 'pong' }),
  };

  const answer = answerFrames(app, (userId, input) => {
    const frame = parseInput(clientFrame, input);
    return handlers[frame.type](userId, frame);
  });

  app.get('/ws', { websocket: true, config: { tokenInQuery: true } }, async (socket, request) => {
    const connection = sockets.add(socket, request, answer);
    // A sign-out between the token's check and this point found no socket to close.
    const [session] = await findSession([request.user.sessionId]);
    if (!session) connection.dismiss(CLOSE_CODES.sessionEnded);
  });
}
