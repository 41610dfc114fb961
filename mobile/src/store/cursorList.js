import { createSelector } from '@reduxjs/toolkit';

/**
 * The options of `build.infiniteQuery` for a list that answers `{items, nextCursor}`.
 * `toRequest(arg)` gives a path or `{url, params}`; the cursor is added here.
 */
export const cursorList = (toRequest, options) => ({
  infiniteQueryOptions: {
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
  },
  query: ({ queryArg, pageParam }) => {
    const target = toRequest(queryArg);
    const { url, params } = typeof target === 'string' ? { url: target } : target;
    return { url, params: { ...params, cursor: pageParam ?? undefined } };
  },
  ...options,
});

/** The items of all loaded pages; the same array for as long as `data` is the same. */
export const listItems = createSelector([(data) => data?.pages], (pages = []) =>
  pages.flatMap((page) => page.items),
);
