import Ajv from "ajv";
import { ApiError } from "./ApiError.js";

const ajv = new Ajv();

/**
 * Builds `{ items, nextCursor }` from a keyset query that fetched `limit + 1` rows.
 * `getSortKey(row)` returns the array of values that the query orders by.
 */
export function createPage(rows, limit, getSortKey) {
  const items = rows.slice(0, limit);
  const nextCursor =
    rows.length > limit
      ? Buffer.from(JSON.stringify(getSortKey(items.at(-1)))).toString("base64url")
      : null;
  return { items, nextCursor };
}

/** Returns `decodeCursor(cursor)`, which yields a sort key whose values match `valueSchemas`. */
export function createCursorDecoder(valueSchemas) {
  const isSortKey = ajv.compile({
    type: "array",
    items: valueSchemas,
    minItems: valueSchemas.length,
    additionalItems: false,
  });
  return function decodeCursor(cursor) {
    const sortKey = parseJsonOrNull(Buffer.from(cursor, "base64url").toString());
    if (!isSortKey(sortKey)) {
      throw new ApiError(400, "invalid_cursor", "cursor must be a nextCursor value of this list");
    }
    return sortKey;
  };
}

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
