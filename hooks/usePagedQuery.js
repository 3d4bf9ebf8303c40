import { useInfiniteQuery } from '@tanstack/react-query';

/**
 * An infinite query over a `{ results, next }` route.
 *
 * @param options Options of `useInfiniteQuery`, with `fetchPage(cursor)` in place of `queryFn`.
 *   The first page's `cursor` is null, which axios leaves out of the query string.
 */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.next,
    ...options,
  });
}

/** Flattens the `data` of a paged query into its rows. */
export function getPagedResults(data) {
  return data?.pages.flatMap((page) => page.results) ?? [];
}
