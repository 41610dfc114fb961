// Preloaded into a server under test. Reports each sync of the write-ahead log on stderr, and makes
// the sync fail, as a broken disk would, once the file named by BREAK_DISK_WHEN exists.
import fs from 'node:fs';

const { openSync, fsyncSync } = fs;
const paths = new Map();

fs.openSync = (path, ...rest) => {
  const descriptor = openSync(path, ...rest);
  paths.set(descriptor, String(path));
  return descriptor;
};

fs.fsyncSync = (descriptor) => {
  if (fs.existsSync(process.env.BREAK_DISK_WHEN)) {
    throw Object.assign(new Error('input/output error'), { code: 'EIO' });
  }
  fsyncSync(descriptor);
  if (/pg_wal.[0-9A-F]{24}$/.test(paths.get(descriptor))) fs.writeSync(2, 'log synced\n');
};
