export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.nextCursor,
};

/** Returns the items of an infinite query's data, or undefined before its first page. */
export function listPageItems(data) {
  return data?.pages.flatMap((page) => page.items);
}
