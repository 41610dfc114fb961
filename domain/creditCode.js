import { foldText } from './text/fold.js';

// GB 32100 leaves out I, O, S, V and Z.
const ALPHABET = '0123456789ABCDEFGHJKLMNPQRTUWXY';
const WELL_FORMED = new RegExp(`^[${ALPHABET}]{18}$`);

/** Half-width, upper-case and without spaces or invisible marks. */
export const normaliseCreditCode = (typed) => foldText(typed).replace(/\s/g, '').toUpperCase();

/** The GB 32100 check character for a code's first 17. Position n weighs 3ⁿ. */
export function checkCharacterFor(first17) {
  const sum = [...first17].reduce(
    (total, character, place) => total + ALPHABET.indexOf(character) * 3 ** place,
    0,
  );
  return ALPHABET[(ALPHABET.length - (sum % ALPHABET.length)) % ALPHABET.length];
}

/** Takes a normalised code. The stdnum package would refuse every valid code that ends in 0. */
export const hasValidCheckDigit = (code) =>
  WELL_FORMED.test(code) && code[17] === checkCharacterFor(code.slice(0, 17));
