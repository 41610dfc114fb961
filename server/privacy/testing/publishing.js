import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { publishLists } from '../publish.js';

/** Calls `use` with the path of a temporary file. `content` is its bytes, or a value for JSON. */
export async function withFile(content, use) {
  const folder = await mkdtemp(join(tmpdir(), 'city-jobs-lists-'));
  const path = join(folder, 'lists.json');
  await writeFile(path, Buffer.isBuffer(content) ? content : JSON.stringify(content));
  try {
    return await use(path);
  } finally {
    await rm(folder, { recursive: true });
  }
}

export const publishFile = ({ context }, content) =>
  withFile(content, (path) => publishLists(context, path));

/** As an operator would: saves the current lists, lets `edit` change them, and publishes them. */
export async function publishVersion(server, version, edit = () => {}) {
  const lists = { ...(await server.guest.get('/privacy')), version };
  edit(lists);
  return publishFile(server, lists);
}

export const extraRow = (key, item) => ({
  key,
  item,
  purpose: 'To improve the service',
  trigger: 'When you choose to',
});
