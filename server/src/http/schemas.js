export const ERROR_SCHEMA = {
  $id: "Error",
  type: "object",
  required: ["code", "message"],
  properties: { code: { type: "string" }, message: { type: "string" } },
};

/** Spread into a route's `response` to document its refusals. */
export const ERROR_RESPONSES = { "4xx": { $ref: "Error#" }, "5xx": { $ref: "Error#" } };

/** A private route's `security`. */
export const BEARER_SECURITY = [{ bearerAuth: [] }];

// The "uuid" format also accepts a "urn:uuid:" prefix, which PostgreSQL rejects.
export const UUID_SCHEMA = {
  type: "string",
  maxLength: 36,
  pattern: "^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$",
};

/** A bounded string without NUL characters, which PostgreSQL cannot store. */
export function createTextSchema({ minLength = 0, maxLength }) {
  return { type: "string", minLength, maxLength, pattern: "^[^\\u0000]*$" };
}

/** An object in which every property is required. */
export function createObjectSchema(properties) {
  return { type: "object", required: Object.keys(properties), properties };
}

export function createListSchema(itemSchema) {
  return createObjectSchema({
    items: { type: "array", items: itemSchema },
    nextCursor: { type: ["string", "null"] },
  });
}

export const PAGING_PROPERTIES = {
  limit: { type: "integer", minimum: 1, maximum: 100, default: 30 },
  cursor: { type: "string", maxLength: 400, pattern: "^[A-Za-z0-9_-]+$" },
};
