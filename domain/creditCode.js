import { foldText } from './text/fold.js';

// GB 32100 leaves out I, O, S, V and Z.
const ALPHABET = '0123456789ABCDEFGHJKLMNPQRTUWXY';

/** Half-width, upper-case and without spaces or invisible marks. */
export const normaliseCreditCode = (typed) => foldText(typed).replace(/\s/g, '').toUpperCase();

/**
 * Whether a normalised code ends in the right GB 32100 check character. Position n weighs 3ⁿ.
 * The stdnum package is not used because it refuses every valid code that ends in 0.
 */
export function hasValidCheckDigit(code) {
  const values = [...code].map((character) => ALPHABET.indexOf(character));
  if (values.length !== 18 || values.includes(-1)) return false;
  const sum = values.slice(0, 17).reduce((total, value, place) => total + value * 3 ** place, 0);
  return (sum + values[17]) % ALPHABET.length === 0;
}
