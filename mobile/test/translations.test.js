import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ERRORS } from '@domain/errors/index.js';
import { setLanguage, translate } from '@/locales';
import en from '@/locales/en';
import zh from '@/locales/zh';

const SOURCE = join(require.resolve('@/locales'), '../..');

const isPlural = (entry) =>
  'other' in entry && Object.keys(entry).every((form) => /^(zero|one|other)$/.test(form));

/** `{'chat.send': text}`. Chinese has one plural form, so a plural counts as its `other` text. */
function flatten(entry, key) {
  if (typeof entry === 'string') return { [key]: entry };
  if (isPlural(entry)) return { [key]: entry.other };
  const parts = Object.entries(entry).map(([name, child]) =>
    flatten(child, key ? `${key}.${name}` : name),
  );
  return Object.assign({}, ...parts);
}

const [english, chinese] = [flatten(en), flatten(zh)];

const sourceText = readdirSync(SOURCE, { recursive: true })
  .filter((file) => /\.jsx?$/.test(file))
  .map((file) => readFileSync(join(SOURCE, file), 'utf8'))
  .join('\n');

test('both languages have the same keys, none of them blank', () => {
  expect(Object.keys(english).filter((key) => !chinese[key])).toEqual([]);
  expect(Object.keys(chinese).filter((key) => !english[key])).toEqual([]);
});

test('both languages fill in the same values', () => {
  const valuesIn = (text = '') => [...new Set(text.match(/%\{\w+\}/g))].sort().join();
  expect(
    Object.keys(english).filter((key) => valuesIn(english[key]) !== valuesIn(chinese[key])),
  ).toEqual([]);
});

test('every key that the code names exists', () => {
  const named = [...sourceText.matchAll(/\b(?:t|translate)\(\s*'([\w.-]+)'/g)].map(
    ([, key]) => key,
  );
  expect(named.length).toBeGreaterThan(50);
  expect(named.filter((key) => !english[key])).toEqual([]);
});

test('every key that the code completes at run time has entries to complete to', () => {
  const starts = [...sourceText.matchAll(/\b(?:t|translate)\(\s*`([\w.]+)\$\{/g)].map(
    ([, start]) => start,
  );
  const keys = Object.keys(english);
  expect(starts.filter((start) => !keys.some((key) => key.startsWith(start)))).toEqual([]);
});

test('every error reason has a sentence in both languages', () => {
  const lacking = Object.entries(ERRORS).filter(
    ([, error]) => !/[a-z]/.test(error.en ?? '') || !/[\u4e00-\u9fff]/.test(error.zh ?? ''),
  );
  expect(lacking).toEqual([]);
});

test.each(['$&', "$'", '%{count}', '{{title}}', '<b>'])('a user’s %s stays as typed', (title) => {
  setLanguage('en');
  expect(translate('settings.digest.first', { count: 2, title })).toBe(
    `2 jobs for you, such as ${title}`,
  );
  setLanguage('zh');
  expect(translate('settings.digest.first', { count: 1, title })).toBe(
    `为你找到 1 个工作，比如“${title}”`,
  );
});

test.each([
  ['en', ['No applicants', '1 applicant', '2 applicants']],
  ['zh', ['暂无投递', '1 人投递', '2 人投递']],
])('a count of none, one and two reads naturally in %s', (language, texts) => {
  setLanguage(language);
  expect([0, 1, 2].map((count) => translate('hiring.jobs.applicants', { count }))).toEqual(texts);
});
