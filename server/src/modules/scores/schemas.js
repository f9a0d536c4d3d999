import {
  createListSchema,
  createObjectSchema,
  createTextSchema,
  ERROR_RESPONSES,
  PAGING_PROPERTIES,
} from "../../http/schemas.js";

const TEXT = { type: "string" };
const NULLABLE_TEXT = { type: ["string", "null"] };
const TEXT_LIST = { type: "array", items: TEXT };
const INTEGER = { type: "integer" };
const NULLABLE_INTEGER = { type: ["integer", "null"] };
const NUMBER = { type: "number" };

export const SCORE_ID_SCHEMA = {
  type: "string",
  maxLength: 80,
  pattern: "^[a-z0-9]+(-[a-z0-9]+)*$",
};
export const ERA_SCHEMA = { type: "string", enum: ["classic", "modern"] };
export const KEY_SCHEMA = { type: "string", enum: ["D", "C", "G", "F", "A"] };
export const KIND_SCHEMA = { type: "string", enum: ["piece", "arrangement", "study"] };
export const DIFFICULTY_SCHEMA = { type: "integer", minimum: 1, maximum: 5 };
export const RANK_SCHEMA = { type: "integer", minimum: 0, maximum: 1_000_000 };

const SUMMARY_PROPERTIES = {
  id: TEXT,
  title: TEXT,
  titleChinese: NULLABLE_TEXT,
  titlePinyin: NULLABLE_TEXT,
  composer: TEXT,
  composerChinese: NULLABLE_TEXT,
  searchText: { ...TEXT, description: "Normalised title text, a line feed, then composer text" },
  era: ERA_SCHEMA,
  difficulty: DIFFICULTY_SCHEMA,
  key: KEY_SCHEMA,
  kind: KIND_SCHEMA,
  rank: { ...RANK_SCHEMA, description: "Library order, lowest first" },
  tempoBpm: INTEGER,
  durationSec: NULLABLE_INTEGER,
  techniqueIds: TEXT_LIST,
  coverImageUrl: TEXT,
  pageImageUrls: TEXT_LIST,
  updatedAt: { type: "string", format: "date-time" },
};

const BAR_SCHEMA = createObjectSchema({
  number: INTEGER,
  pageIndex: INTEGER,
  lineIndex: INTEGER,
  x: NUMBER,
  y: NUMBER,
  width: NUMBER,
  height: NUMBER,
  beatCount: INTEGER,
  beatQuarters: NUMBER,
  lengthQuarters: NUMBER,
  offsetQuarters: NUMBER,
});

const NOTE_SCHEMA = createObjectSchema({
  orderIndex: INTEGER,
  startQuarters: NUMBER,
  durationQuarters: NUMBER,
  midi: INTEGER,
  stringMidi: INTEGER,
  targetMidi: NULLABLE_INTEGER,
  hand: { type: "string", enum: ["right", "left"] },
  techniqueIds: TEXT_LIST,
});

const PLAYBACK_SCHEMA = {
  ...createObjectSchema({
    tempoBeatQuarters: NUMBER,
    bars: { type: "array", items: { ...BAR_SCHEMA, additionalProperties: true } },
    barOrder: { type: "array", items: INTEGER },
    notes: { type: "array", items: { ...NOTE_SCHEMA, additionalProperties: true } },
  }),
  type: ["object", "null"],
  additionalProperties: true,
  description: "Times are in quarter notes, rectangles in fractions of the page. Null for a scan.",
};

export const SCORE_SUMMARY_SCHEMA = {
  $id: "ScoreSummary",
  ...createObjectSchema(SUMMARY_PROPERTIES),
};

export const SCORE_SCHEMA = {
  $id: "Score",
  ...createObjectSchema({
    ...SUMMARY_PROPERTIES,
    description: TEXT,
    source: TEXT,
    licence: TEXT,
    pages: {
      type: "array",
      items: createObjectSchema({ width: INTEGER, height: INTEGER, byteSize: INTEGER }),
    },
    playback: PLAYBACK_SCHEMA,
  }),
};

export const LIST_SCORES_SCHEMA = {
  operationId: "listScores",
  summary: "Searches the library. Title matches come first; then the order is by rank and id.",
  querystring: {
    type: "object",
    properties: {
      q: createTextSchema({ maxLength: 100 }),
      difficulty: { type: "array", items: DIFFICULTY_SCHEMA, maxItems: 5 },
      era: ERA_SCHEMA,
      key: { type: "array", items: KEY_SCHEMA, maxItems: 5 },
      kind: KIND_SCHEMA,
      techniqueId: { type: "string", maxLength: 40, pattern: "^[a-z-]+$" },
      id: { type: "array", items: createTextSchema({ maxLength: 80 }), maxItems: 100 },
      ...PAGING_PROPERTIES,
    },
  },
  response: { 200: createListSchema({ $ref: "ScoreSummary#" }), ...ERROR_RESPONSES },
};

export const GET_SCORE_SCHEMA = {
  operationId: "getScore",
  summary: "One score with its page sizes and playback data.",
  params: createObjectSchema({ id: createTextSchema({ maxLength: 100 }) }),
  response: { 200: { $ref: "Score#" }, ...ERROR_RESPONSES },
};
