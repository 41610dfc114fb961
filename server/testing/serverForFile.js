import { after } from 'node:test';
import { createTestServer } from './index.js';

/** A server for all the tests of one `node:test` file. */
export async function serverForFile(env, options) {
  const server = await createTestServer(env, options);
  after(server.close);
  return server;
}
