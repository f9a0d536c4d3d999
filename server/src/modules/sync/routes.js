import {
  BEARER_SECURITY,
  createObjectSchema,
  ERROR_RESPONSES,
  UUID_SCHEMA,
} from "../../http/schemas.js";
import { findWriteProblem } from "./recordSchemas.js";
import { applyWrites, listChanges, MAX_RECORDS_PER_USER } from "./repository.js";

const MAX_WRITES_PER_REQUEST = 200;
const MAX_REVISION = 2 ** 31 - 1;

const RECORD_PROPERTIES = {
  type: {
    type: "string",
    maxLength: 200,
    description: "favourite, lessonProgress, metronomePreset or practiceSession",
  },
  id: { type: "string", maxLength: 200 },
  // Validated per write, and untyped here so that Fastify cannot coerce false or 0 into a removal.
  data: { description: "The record's fields, or null for a removal" },
};

const PUT_RECORDS_SCHEMA = {
  operationId: "putRecords",
  summary: "Applies writes in order, each at most once. An invalid write does not block the rest.",
  security: BEARER_SECURITY,
  body: createObjectSchema({
    writes: {
      type: "array",
      minItems: 1,
      maxItems: MAX_WRITES_PER_REQUEST,
      items: createObjectSchema({ writeId: UUID_SCHEMA, ...RECORD_PROPERTIES }),
    },
  }),
  response: {
    200: createObjectSchema({
      rejections: {
        type: "array",
        items: createObjectSchema({ writeId: { type: "string" }, message: { type: "string" } }),
      },
    }),
    ...ERROR_RESPONSES,
  },
};

const GET_CHANGES_SCHEMA = {
  operationId: "getRecordChanges",
  summary: "Records and removals after revision `since`. Pass `revision` as the next `since`.",
  security: BEARER_SECURITY,
  querystring: {
    type: "object",
    properties: {
      since: { type: "integer", minimum: 0, maximum: MAX_REVISION, default: 0 },
      limit: { type: "integer", minimum: 1, maximum: 1000, default: 1000 },
    },
  },
  response: {
    200: createObjectSchema({
      items: { type: "array", items: createObjectSchema(RECORD_PROPERTIES) },
      revision: { type: "integer" },
      hasMore: { type: "boolean" },
    }),
    ...ERROR_RESPONSES,
  },
};

export default async function registerSyncRoutes(app) {
  app.put("/me/records", { schema: PUT_RECORDS_SCHEMA }, async (request) => {
    const validWrites = [];
    const rejections = [];
    for (const write of request.body.writes) {
      const message = findWriteProblem(write);
      if (message) rejections.push({ writeId: write.writeId, message });
      else validWrites.push(write);
    }
    const excessWrites = await applyWrites(
      app.pool,
      request.user.id,
      validWrites,
      app.clock.getNow(),
    );
    for (const { writeId } of excessWrites) {
      rejections.push({
        writeId,
        message: `The account has reached its limit of ${MAX_RECORDS_PER_USER} records`,
      });
    }
    return { rejections };
  });

  app.get("/me/records", { schema: GET_CHANGES_SCHEMA }, (request) =>
    listChanges(app.pool, request.user.id, request.query),
  );
}
