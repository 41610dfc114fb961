import { createHash } from 'node:crypto';
import { customAlphabet } from 'nanoid';

const LENGTH = 16;

export const newId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', LENGTH);

/** An id that looks like any other, but is always the same for the same `name`. */
export function idFor(name) {
  const hash = createHash('sha256').update(name).digest('hex');
  return BigInt(`0x${hash}`).toString(36).slice(-LENGTH);
}
