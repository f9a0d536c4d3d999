import Ajv from "ajv";
import { createTextSchema, UUID_SCHEMA } from "../../http/schemas.js";

// Score and lesson ids are not checked against the catalogue: a record outlives withdrawn content.
const CONTENT_ID = { type: "string", pattern: "^[A-Za-z0-9][A-Za-z0-9._-]{0,119}$" };
// Any instant is accepted, because a device's clock can be wrong.
const TIMESTAMP = {
  type: "string",
  pattern: "^\\d{4}-\\d\\d-\\d\\dT\\d\\d:\\d\\d:\\d\\d(\\.\\d{1,3})?Z$",
};
const BPM = { type: "integer", minimum: 30, maximum: 240 };
const MAX_SESSION_DURATION_SEC = 7 * 24 * 60 * 60;

function allowNull(schema) {
  return { ...schema, type: [schema.type, "null"] };
}

/** `data` is null for a removal. */
function createRecordSchema({ id, requiredFields, optionalFields }) {
  const data = {
    type: ["object", "null"],
    required: Object.keys(requiredFields),
    properties: { ...requiredFields, ...optionalFields },
    additionalProperties: false,
  };
  return { type: "object", properties: { id, data } };
}

const RECORD_SCHEMAS = {
  favourite: createRecordSchema({ id: CONTENT_ID, requiredFields: { createdAt: TIMESTAMP } }),
  lessonProgress: createRecordSchema({ id: CONTENT_ID, requiredFields: { learnedAt: TIMESTAMP } }),
  metronomePreset: createRecordSchema({
    id: UUID_SCHEMA,
    requiredFields: {
      name: createTextSchema({ minLength: 1, maxLength: 20 }),
      bpm: BPM,
      beatsPerBar: { enum: [2, 3, 4, 6] },
      accentFirst: { type: "boolean" },
    },
    optionalFields: {
      subdivision: { type: "integer", minimum: 1, maximum: 8 },
      sound: createTextSchema({ minLength: 1, maxLength: 40 }),
    },
  }),
  practiceSession: createRecordSchema({
    id: UUID_SCHEMA,
    requiredFields: {
      startedAt: TIMESTAMP,
      durationSec: { type: "integer", minimum: 0, maximum: MAX_SESSION_DURATION_SEC },
    },
    optionalFields: {
      scoreId: allowNull(CONTENT_ID),
      scoreTitle: allowNull(createTextSchema({ maxLength: 300 })),
      bpm: allowNull(BPM),
    },
  }),
};

const ajv = new Ajv({ allowUnionTypes: true });
const validators = new Map(
  Object.entries(RECORD_SCHEMAS).map(([type, schema]) => [type, ajv.compile(schema)]),
);

/** Returns the reason that a write is invalid, or null. */
export function findWriteProblem(write) {
  const validateWrite = validators.get(write.type);
  if (!validateWrite) return `type must be one of ${[...validators.keys()].join(", ")}`;
  return validateWrite(write)
    ? null
    : ajv.errorsText(validateWrite.errors, { dataVar: write.type });
}
