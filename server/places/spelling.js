import { pinyin } from 'pinyin-pro';
import { foldName, foldText } from '../../domain/text/fold.js';

export function romanise(name) {
  const syllables = pinyin(foldText(name), { toneType: 'none', type: 'array' })
    .map(foldName)
    .filter(Boolean);
  return { pinyin: syllables.join(''), initials: syllables.map(([first]) => first).join('') };
}

/** `searchText` has each spelling between bars, so that a query can tell a whole one from a part. */
export function spellingsOf(name, nameEn) {
  const romanised = romanise(name);
  const spellings = [foldName(name), foldName(nameEn ?? ''), romanised.pinyin, romanised.initials];
  return { pinyin: romanised.pinyin, searchText: `|${spellings.filter(Boolean).join('|')}|` };
}
