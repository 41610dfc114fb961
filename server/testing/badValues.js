import * as z from 'zod';

export const BAD_VALUES = [
  ...[undefined, null, true, [], {}, [[]], [null], { toString: 1 }],
  ...[-1, 0.5, 2 ** 31, 2 ** 53, 1e308, '1e999', '9'.repeat(30), 'NaN'],
  ...['', ' ', 'a\0b', '\ud800', 'a\udc00b', `%_\\'";--`, ':* & (', 'constructor', '__proto__'],
  ...['长'.repeat(101), 'x'.repeat(3001), '0000-01-01T00:00:00Z'],
];

export const jsonSchemaOf = (schema) =>
  schema ? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }) : {};

const firstChoice = (shape) => shape.anyOf?.[0] ?? shape;

/** A value that fits `shape`. Objects take their fields from `known` where it has them. */
export function exampleOf(rawShape, known = {}) {
  const shape = firstChoice(rawShape);
  if (shape.enum) return shape.enum.includes(known) ? known : shape.enum[0];
  if (shape.type === 'array') return [exampleOf(shape.items)];
  if (shape.type === 'boolean') return false;
  if (shape.type === 'string')
    return shape.format === 'date-time' ? new Date().toISOString() : '文字';
  if (!shape.properties) return shape.type ? (shape.minimum ?? 1) : undefined;
  const fields = Object.entries(shape.properties)
    .filter(([name]) => name in known || shape.required?.includes(name))
    .map(([name, field]) => [
      name,
      name in known && !field.enum ? known[name] : exampleOf(field, known[name]),
    ]);
  return Object.fromEntries(fields);
}

/** `example` again and again, each time with one bad value in one place, at any depth. */
export function spoil(rawShape, example = exampleOf(rawShape)) {
  const shape = firstChoice(rawShape);
  const inItems = shape.items ? spoil(shape.items).map((item) => [item]) : [];
  const inFields = Object.entries(shape.properties ?? {}).flatMap(([name, field]) =>
    spoil(field).map((value) => ({ ...example, [name]: value })),
  );
  return [...BAD_VALUES, ...inItems, ...inFields];
}
