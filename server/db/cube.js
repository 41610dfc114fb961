import { toCartesian } from '../../domain/distance.js';

/** A point as a value of PostgreSQL's `cube` type. */
export const toCube = (point) => `(${toCartesian(point)})`;
