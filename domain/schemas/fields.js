import * as z from 'zod';
import { countCharacters, LIMITS } from '../limits.js';
import { isServedLatitude, isServedLongitude } from '../servedArea.js';
import { CATEGORIES, TAGS } from '../vocabulary.js';
import { problem } from './problems.js';

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\p{Surrogate}]/u;
const VISIBLE = /[^\s\p{Cf}]/u;

function checkText(max, required) {
  return (context) => {
    const { value: input, issues } = context;
    // No character takes more than two units, which spares counting an absurdly long text.
    if (input.length > max && (input.length > 2 * max || countCharacters(input) > max)) {
      issues.push({ code: 'too_big', origin: 'string', maximum: max, input });
    } else if (UNSTORABLE.test(input)) {
      const sentences = { zh: '含有无法保存的字符。', en: 'Remove the unreadable characters.' };
      issues.push({ code: 'custom', input, ...problem(sentences) });
    } else if (required && !VISIBLE.test(input)) {
      issues.push({ code: 'too_small', origin: 'string', minimum: 1, input });
    }
  };
}

/** Trimmed text of at most `max` characters, which may be empty. */
export const optionalText = (max) =>
  z.string().trim().check(checkText(max, false)).meta({ maxLength: max });

export const text = (max) => z.string().trim().check(checkText(max, true)).meta({ maxLength: max });

/** Any id that could exist; one that does not is the route's 404. */
export const id = text(64);
export const idParams = z.object({ id });
/** A sender's own name for a write, which makes it safe to send again. */
export const clientId = text(LIMITS.clientId).nullish();
export const time = z.iso.datetime();

function readNumber(value) {
  if (typeof value !== 'string') return value;
  const plain = value.normalize('NFKC').replace(/[\s¥元]|,(?=\d{3}(\D|$))/g, '');
  if (plain === '') return undefined;
  return /^-?\d+(\.\d+)?(e-?\d+)?$/.test(plain) ? Number(plain) : value;
}

/** A number as a form or a query gives it: "５,０００ 元" is 5000 and a blank is undefined. */
export const typedNumber = (schema) => z.preprocess(readNumber, schema);

export const wholeNumber = (min, max) => z.number().min(min).max(max).int();

const coordinate = (isInside) =>
  z.number().refine(
    isInside,
    problem({
      zh: '位置不在中国境内，请检查经度和纬度是否填反。',
      en: 'This point is outside China. Check that latitude and longitude are not swapped.',
    }),
  );
export const latitude = coordinate(isServedLatitude);
export const longitude = coordinate(isServedLongitude);

export const category = z.enum(CATEGORIES);

/** In the vocabulary's order and without repeats, so that equal sets are equal lists. */
export const tags = z
  .array(z.enum(TAGS))
  .max(TAGS.length)
  .overwrite((chosen) => TAGS.filter((tag) => chosen.includes(tag)));

export const pageQuery = z.object({
  limit: typedNumber(wholeNumber(1, LIMITS.pageMax).default(LIMITS.pageDefault)),
  cursor: optionalText(512).optional(),
});

export const listOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const done = z.object({ ok: z.boolean() });
