import { fork } from 'node:child_process';
import { once } from 'node:events';

const FIXTURES = [
  'signIn',
  'seeker',
  'reviewer',
  'pendingEmployer',
  'verifiedEmployer',
  'liveJob',
  'approve',
];
const CONTROLS = ['cut', 'restore', 'calls', 'advanceClock'];
const METHODS = ['get', 'post', 'put', 'patch', 'delete', 'call', 'all'];

/**
 * Starts a real server for this file's tests and points the app at it. Gives the fixtures of
 * server/testing and the controls above, all of them async.
 */
export function serverForFile(env = {}) {
  const waiting = new Map();
  let child;

  const ask = (command, ...args) =>
    new Promise((resolve, reject) => {
      const id = waiting.size;
      waiting.set(id, ({ result, failure }) =>
        failure ? reject(new Error(failure)) : resolve(result),
      );
      child.send({ id, command, args });
    });

  function withClient(account) {
    if (!account?.accessToken) return account;
    for (const method of METHODS)
      account[method] = (...args) => ask('as', account, method, ...args);
    return account;
  }

  const server = Object.fromEntries(
    [...FIXTURES, ...CONTROLS].map((name) => [
      name,
      (...args) => ask(name, ...args).then(withClient),
    ]),
  );

  beforeAll(async () => {
    child = fork(require.resolve('./serverProcess.mjs'), [JSON.stringify(env)], { execArgv: [] });
    [{ url: server.url }] = await once(child, 'message');
    child.on('message', (answer) => waiting.get(answer.id)(answer));
    process.env.EXPO_PUBLIC_API_URL = server.url;
  });

  beforeEach(() => server.restore());

  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });

  return server;
}
