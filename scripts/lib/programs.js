import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const SUFFIX = process.platform === 'win32' ? '.exe' : '';

/** The path of the first of `names` that is on the PATH or in one of `otherFolders`. */
export function findProgram(names, otherFolders = []) {
  const folders = [...process.env.PATH.split(delimiter), ...otherFolders];
  return names
    .flatMap((name) => folders.map((folder) => join(folder, name + SUFFIX)))
    .find(existsSync);
}

export const findChromium = () =>
  findProgram(['chromium', 'chromium-browser', 'google-chrome', 'chrome']);
