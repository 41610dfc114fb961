import { foldText } from '../text/fold.js';

const LETTER = /[0-9a-z¥$\u3400-\u9fff]/;
const LATIN = /[0-9a-z]/;
const CONTEXT_LENGTH = 40;

// What lay between two letters, weakest first.
const [JOINED, SPACED, COMMA, STOP] = [0, 1, 2, 3];

function gapOf(character) {
  if (/[。!?;.\n\r]/.test(character)) return STOP;
  return character === ',' ? COMMA : SPACED;
}

/**
 * Reads text as its folded letters and digits alone, so that "培 训-費" holds 培训费, while
 * remembering where each letter stood and what separated it from the one before.
 */
export function readText(original) {
  const kept = [];
  let gap = STOP;
  let start = 0;
  for (const character of original) {
    const end = start + character.length;
    for (const folded of foldText(character)) {
      if (!LETTER.test(folded)) {
        gap = Math.max(gap, gapOf(folded));
        continue;
      }
      // The point in 1.5万 and the comma in 1,000 end nothing.
      const inNumber =
        gap > SPACED && /^\d[.,]\d$/.test(original.slice(Math.max(0, start - 2), end));
      kept.push({ letter: folded, gap: inNumber ? JOINED : gap, start, end });
      gap = JOINED;
    }
    start = end;
  }
  const letters = kept.map(({ letter }) => letter).join('');

  const isInsideWord = (at) =>
    kept[at]?.gap === JOINED && /^[a-z]{2}$/.test(letters.slice(at - 1, at + 1));

  function separatorAt(at) {
    if (kept[at].gap >= COMMA) return ',';
    return kept[at].gap === SPACED && LATIN.test(letters[at]) && LATIN.test(letters[at - 1])
      ? ' '
      : '';
  }

  /** The sentence up to a letter, with its commas and the spaces between English words. */
  function before(from) {
    let text = '';
    for (let at = from; at > from - CONTEXT_LENGTH && kept[at].gap !== STOP; at -= 1) {
      text = letters[at - 1] + separatorAt(at) + text;
    }
    return text;
  }

  /** The rest of the sentence, in the same form. */
  function after(to) {
    let text = '';
    for (let at = to; at < to + CONTEXT_LENGTH && kept[at] && kept[at].gap !== STOP; at += 1) {
      text += separatorAt(at) + letters[at];
    }
    return text;
  }

  function mentionOf(from, to) {
    const { start } = kept[from];
    const { end } = kept[to - 1];
    return {
      word: letters.slice(from, to),
      straddles: kept.slice(from + 1, to).some((letter) => letter.gap >= COMMA),
      before: before(from),
      after: after(to),
      text: original.slice(start, end),
      start,
      end,
      from,
      to,
    };
  }

  /** A mention with up to `count` more of the letters that are joined to its front. */
  function widen({ from, to }, count) {
    let first = from;
    while (first > from - count && kept[first].gap === JOINED) first -= 1;
    return mentionOf(first, to);
  }

  /** Matches of a global pattern among the letters. English must match whole words. */
  function find(pattern) {
    const found = [];
    pattern.lastIndex = 0;
    for (let match = pattern.exec(letters); match; match = pattern.exec(letters)) {
      const from = match.index;
      const to = from + match[0].length;
      // A closing s may be the first letter of the next word, as in "deposit should".
      const last = isInsideWord(to) && match[0].endsWith('s') ? to - 1 : to;
      if (isInsideWord(from) || isInsideWord(last)) {
        pattern.lastIndex = from + 1;
        continue;
      }
      pattern.lastIndex = last;
      found.push(mentionOf(from, last));
    }
    return found;
  }

  return { find, widen };
}

/** A regular expression group that matches any of the space-separated patterns. */
export const anyOf = (patterns) => `(?:${patterns.trim().split(/\s+/).join('|')})`;
