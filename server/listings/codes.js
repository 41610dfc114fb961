import { CATEGORIES, TAGS } from '../../domain/vocabulary.js';

// Listings store categories and tags as numbers, which keeps the indexes small. The numbers follow
// the vocabulary's order, so a new category or tag goes at its end.

export const categoryCode = (category) => CATEGORIES.indexOf(category);

export const tagBits = (tags) => tags.reduce((bits, tag) => bits | (1 << TAGS.indexOf(tag)), 0);
