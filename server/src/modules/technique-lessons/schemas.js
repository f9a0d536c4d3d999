import {
  createListSchema,
  createObjectSchema,
  ERROR_RESPONSES,
  PAGING_PROPERTIES,
} from "../../http/schemas.js";

const STRING = { type: "string" };
const NULLABLE_STRING = { type: ["string", "null"] };

export const LESSON_CATEGORIES = ["right-hand", "left-hand", "glissando", "tremolo"];
export const LESSON_ID_SCHEMA = {
  type: "string",
  pattern: "^[a-z0-9]+(-[a-z0-9]+)*$",
  maxLength: 60,
};
export const LESSON_ORDER_SCHEMA = { type: "integer", minimum: 1, maximum: 100_000 };

const STEP_SCHEMA = createObjectSchema({
  title: STRING,
  caption: STRING,
  altText: STRING,
  imageUrl: STRING,
  isMistake: { type: "boolean", description: "The step shows a common mistake and its correction" },
});

const EXAMPLE_SCHEMA = {
  ...createObjectSchema({
    key: STRING,
    tempoBpm: { type: "integer" },
    playback: {
      type: "object",
      additionalProperties: true,
      description: "`notes` and `tempoBeatQuarters`, as in a score's playback",
    },
  }),
  type: ["object", "null"],
};

export const LESSON_SCHEMA = {
  $id: "TechniqueLesson",
  ...createObjectSchema({
    id: STRING,
    order: { type: "integer", description: "Teaching order, across all categories" },
    category: { type: "string", enum: LESSON_CATEGORIES },
    title: STRING,
    titleChinese: STRING,
    titlePinyin: STRING,
    summary: STRING,
    techniqueId: NULLABLE_STRING,
    symbolImageUrl: NULLABLE_STRING,
    example: EXAMPLE_SCHEMA,
    steps: { type: "array", items: STEP_SCHEMA },
    updatedAt: { type: "string", format: "date-time" },
  }),
};

export const LIST_LESSONS_SCHEMA = {
  operationId: "listLessons",
  summary: "Technique lessons with their steps, in teaching order",
  querystring: { type: "object", properties: PAGING_PROPERTIES },
  response: { 200: createListSchema({ $ref: "TechniqueLesson#" }), ...ERROR_RESPONSES },
};
