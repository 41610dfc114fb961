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
