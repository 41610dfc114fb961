const PALETTE = [
  '#6b7a8f',
  '#d9484f',
  '#6fae3c',
  '#dfae1c',
  '#6a4fb3',
  '#b05cb8',
  '#d6508f',
  '#e8842c',
  '#2f97d4',
  '#4fb3bf',
  '#9c86cf',
  '#8f4a45',
  '#1f8f6f',
];

/** A colour of our own that tells lines apart; it is not the operator's official one. */
export function lineColor(name) {
  const number =
    name.match(/\d+/)?.[0] ?? [...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0);
  return PALETTE[number % PALETTE.length];
}
