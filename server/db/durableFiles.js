import { open, readdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';

async function sync(path, { isFolder }) {
  // Windows cannot sync a folder.
  if (isFolder && process.platform === 'win32') return;
  const handle = await open(path, isFolder ? 'r' : 'r+');
  await handle.sync().finally(() => handle.close());
}

async function syncTree(folder) {
  for (const entry of await readdir(folder, { withFileTypes: true })) {
    const path = join(folder, entry.name);
    await (entry.isDirectory() ? syncTree(path) : sync(path, { isFolder: false }));
  }
  await sync(folder, { isFolder: true });
}

/** Renames a finished file or folder, so that even after a power cut `path` is whole or absent. */
export async function putInPlace(draft, path, { isFolder = false } = {}) {
  await (isFolder ? syncTree(draft) : sync(draft, { isFolder }));
  await rename(draft, path);
  await sync(dirname(path), { isFolder: true });
}
