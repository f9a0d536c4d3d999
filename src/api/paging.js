export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.nextCursor,
};

/** Returns the items of an infinite query's data, or undefined before its first page. */
export function listPageItems(data) {
  return data?.pages.flatMap((page) => page.items);
}

/** Follows `nextCursor` to the last page, and resolves to `{ data }`, all items, or to `{ error }`. */
export async function fetchAllItems(sendQuery, { url, params }) {
  const items = [];
  let cursor;
  do {
    const { data, error } = await sendQuery({ url, params: { ...params, cursor } });
    if (error) return { error };
    items.push(...data.items);
    cursor = data.nextCursor;
  } while (cursor);
  return { data: items };
}
