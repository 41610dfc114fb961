import { collected } from './collected.js';
import { shared } from './shared.js';

/** Any change here is published as a new version at start-up, and everyone must accept it. */
export const BUILT_IN_LISTS = { collected, shared };
