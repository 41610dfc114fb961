import { readFile } from 'node:fs/promises';
import { findRow, forEachList, LIST_NAMES, TEXT_FIELDS } from '../../domain/privacy/lists.js';
import { listsFile } from '../../domain/schemas/privacy.js';
import { describeIssue } from '../../domain/schemas/problems.js';

const NOT_STATED = { zh: '未说明，请联系运营方', en: 'Not stated. Ask the operator' };
const UNSTATED_FLAGS = { collected: { required: false, audience: 'everyone' }, shared: {} };

async function readJson(path) {
  try {
    // TextDecoder drops the byte-order mark that Windows editors add, and refuses other encodings.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path)));
  } catch (error) {
    throw new Error(`Cannot read ${path} as UTF-8 JSON: ${error.message.replace(/\s+/g, ' ')}`);
  }
}

/** Throws one line that names what is wrong with the file. */
export async function readListsFile(path) {
  const { data, error } = listsFile.safeParse(await readJson(path), { reportInput: true });
  if (error) {
    const [issue] = error.issues;
    const cause =
      issue.code === 'invalid_union'
        ? 'Give a text, or {"zh": …, "en": …} with both texts.'
        : describeIssue(issue, 'en');
    throw new Error(`${path}: ${issue.path.join('.') || 'the file'}: ${cause}`);
  }
  for (const name of LIST_NAMES) {
    const repeated = data[name].find((row) => findRow(data[name], row.key) !== row);
    if (repeated) throw new Error(`${path}: ${name} has two rows with the key ${repeated.key}.`);
  }
  return data;
}

/** A file saved in one language keeps the translation of each text that it leaves as it was. */
function inBothLanguages(given, earlier) {
  if (given === undefined) return earlier ?? NOT_STATED;
  if (typeof given !== 'string') return given;
  return given === earlier?.zh || given === earlier?.en ? earlier : { zh: given, en: given };
}

/** The file's lists as they are stored. What a row leaves out comes from its row in `earlier`. */
export const completeLists = (file, earlier) =>
  forEachList((name) =>
    file[name].map((row) => {
      const before = findRow(earlier[name], row.key);
      const texts = TEXT_FIELDS[name].map((field) => [
        field,
        inBothLanguages(row[field], before?.[field]),
      ]);
      return { ...UNSTATED_FLAGS[name], ...before, ...row, ...Object.fromEntries(texts) };
    }),
  );
