import fc from "fast-check";

const MAX_GENERATED_LENGTH = 2000;

const EDGE_TEXTS = [
  ...["", " ", "\r\n", "\0", "a\0b", "\ud800", "a\udc00", "%", "_", "\\", "'", '"', "{,}", "null"],
  ...[
    "__proto__",
    "constructor",
    "茉莉花",
    "Ｍｏ　Ｌｉ",
    "ǅ\u0301",
    "\ufdfa".repeat(40),
    "😀".repeat(300),
  ],
];
const EDGE_INSTANTS = [
  ...["0000-01-01T00:00:00Z", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"],
  ...["2027-06-30T23:59:60Z", "2027-03-10t09:00:00z", "2027-03-10 09:00:00+08"],
];
const EDGE_NUMBERS = [0, -1, 1.5, 2 ** 15, 2 ** 31 - 1, 2 ** 31, 1e13, 2 ** 53, 1e21, -1e308];
const MALFORMED_BODIES = ["", "{", "null", '{"__proto__":{}}', "%ZZ=%", "[".repeat(50_000)];
const CONTENT_TYPES = ["application/json", "application/x-www-form-urlencoded", "text/plain", "x"];

const anyValue = fc.oneof(
  fc.constantFrom(...EDGE_TEXTS, ...EDGE_INSTANTS, "x".repeat(MAX_GENERATED_LENGTH)),
  fc.constantFrom(...EDGE_NUMBERS, null, true, undefined),
  fc.jsonValue({ maxDepth: 2 }),
);

const sortKeyValue = fc.oneof(
  fc.constantFrom(...EDGE_NUMBERS),
  fc.constantFrom("a", "\0"),
  fc.uuid(),
);
const cursor = fc
  .array(sortKeyValue, { minLength: 1, maxLength: 3 })
  .map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString("base64url"));

function createString({ format, pattern, minLength = 0, maxLength }) {
  if (format === "date-time") {
    const instant = fc.date({ min: new Date("2027"), max: new Date("2028"), noInvalidDate: true });
    return fc.oneof(
      instant.map((date) => date.toISOString()),
      fc.constantFrom(...EDGE_INSTANTS),
    );
  }
  if (pattern && !new RegExp(pattern, "u").test("any text")) {
    return fc.stringMatching(new RegExp(pattern));
  }
  const length = Math.min(maxLength, MAX_GENERATED_LENGTH);
  return fc.oneof(
    fc.string({ unit: "binary", minLength, maxLength: length }),
    fc.constantFrom(...EDGE_TEXTS, "😀".repeat(length)),
  );
}

function createInteger({ minimum, maximum }) {
  if (maximum === undefined) return fc.oneof(fc.nat(10_000), fc.constantFrom(...EDGE_NUMBERS));
  return fc.integer({ min: minimum, max: maximum });
}

function createTypedValue(schema, options) {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch ([schema.type].flat()[0]) {
    case "string":
      return createString(schema);
    case "integer":
      return createInteger(schema);
    case "boolean":
      return fc.boolean();
    case "array": {
      const lengths = { minLength: schema.minItems, maxLength: schema.maxItems };
      return fc.uniqueArray(createValue(schema.items, options), lengths);
    }
    case "object": {
      const entries = Object.entries(schema.properties).map(([name, property]) => [
        name,
        createValue(property, options, name),
      ]);
      return fc.record(Object.fromEntries(entries), { requiredKeys: schema.required ?? [] });
    }
    default:
      return anyValue;
  }
}

/** A value for `schema`. A property called `name` usually takes one of `knownValues[name]`. */
function createValue(schema, options, name) {
  const knownValues = schema.type === "array" ? undefined : options.knownValues[name];
  const choices = [
    { weight: 3, arbitrary: name === "cursor" ? cursor : createTypedValue(schema, options) },
    knownValues && { weight: 9, arbitrary: fc.constantFrom(...knownValues) },
    options.isInvalid && { weight: 1, arbitrary: anyValue },
  ];
  return fc.oneof(...choices.filter(Boolean));
}

function formatValue(value) {
  return (typeof value === "string" ? value : String(JSON.stringify(value))).toWellFormed();
}

function encodeFields(fields) {
  const pairs = Object.entries(fields ?? {}).flatMap(([name, value]) =>
    [value].flat().map((item) => [name, formatValue(item)]),
  );
  return new URLSearchParams(pairs).toString();
}

function encodeRequest({ method, path, contentType }, { params, query, body }) {
  const pathname = path.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(formatValue(params?.[name])),
  );
  const request = { method, url: `${pathname}?${encodeFields(query)}` };
  if (!contentType) return request;
  const payload = contentType === "application/json" ? JSON.stringify(body) : encodeFields(body);
  return { ...request, payload, headers: { "content-type": contentType } };
}

/** Requests for `app.inject` that follow the operation's schemas, or break them if `isInvalid`. */
export function createRequests(operation, { knownValues, isInvalid }) {
  const { schemas } = operation;
  const schema = { type: "object", properties: schemas, required: Object.keys(schemas) };
  return createTypedValue(schema, { knownValues, isInvalid }).map((input) =>
    encodeRequest(operation, input),
  );
}

/** Requests whose body does not parse, or has the wrong content type. */
export function createMalformedRequests(operation, { knownValues }) {
  const request = createRequests(operation, { knownValues, isInvalid: false });
  return fc
    .tuple(request, fc.constantFrom(...MALFORMED_BODIES), fc.constantFrom(...CONTENT_TYPES))
    .map(([base, payload, type]) => ({ ...base, payload, headers: { "content-type": type } }));
}
