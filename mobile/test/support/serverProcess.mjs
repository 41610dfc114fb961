// The server runs in a process of its own, clear of Jest's React Native globals.
import { startProxy } from '../../../e2e/support/proxy.js';
import { createClient } from '../../../server/testing/client.js';
import { createTestServer } from '../../../server/testing/index.js';

const server = await createTestServer(JSON.parse(process.argv[2]));
const network = await startProxy(server.url);

const commands = {
  ...server,
  cut: network.cut,
  restore: network.restore,
  calls: () => network.calls,
  advanceClock: server.clock.advance,
  as: (account, method, ...args) => account[method](...args),
};

const withClient = (value) =>
  value?.accessToken ? Object.assign(createClient(server.url), value) : value;

process.on('message', async ({ id, command, args }) => {
  try {
    process.send({ id, result: await commands[command](...args.map(withClient)) });
  } catch (error) {
    process.send({ id, failure: error.message });
  }
});

process.on('disconnect', async () => {
  await network.close();
  await server.close();
});

process.send({ url: network.url });
