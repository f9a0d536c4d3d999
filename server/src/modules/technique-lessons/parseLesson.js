import Ajv from "ajv";
import { parse } from "yaml";
import { getProblems, ImportError } from "../../content/ImportError.js";
import { createTextSchema } from "../../http/schemas.js";
import { parseExcerpt } from "../../illustrations/parseExcerpt.js";
import {
  createClosedSchema,
  EXCERPT_SCHEMA,
  PICTURE_SCHEMA,
} from "../../illustrations/pictureSchema.js";
import { listMissingCharacters } from "../../notation/drawing/text.js";
import { TECHNIQUE_IDS } from "../../notation/index.js";
import { LESSON_CATEGORIES, LESSON_ID_SCHEMA, LESSON_ORDER_SCHEMA } from "./schemas.js";

const MAX_EXCERPT_BAR_COUNT = 2;

function createRequiredTextSchema(maxLength) {
  return createTextSchema({ minLength: 1, maxLength });
}

const STEP_PROPERTIES = {
  title: createRequiredTextSchema(40),
  caption: createRequiredTextSchema(320),
  altText: createRequiredTextSchema(200),
  picture: PICTURE_SCHEMA,
};

const REQUIRED_PROPERTIES = {
  category: { enum: LESSON_CATEGORIES },
  order: LESSON_ORDER_SCHEMA,
  title: createRequiredTextSchema(40),
  titleChinese: createRequiredTextSchema(12),
  titlePinyin: createRequiredTextSchema(40),
  summary: createRequiredTextSchema(160),
  steps: {
    type: "array",
    minItems: 4,
    maxItems: 6,
    items: createClosedSchema(STEP_PROPERTIES, Object.keys(STEP_PROPERTIES)),
  },
};

const OPTIONAL_PROPERTIES = {
  techniqueId: { enum: TECHNIQUE_IDS },
  example: EXCERPT_SCHEMA,
  isWithdrawn: { type: "boolean" },
};

const ajv = new Ajv({ allErrors: true, discriminator: true });
const validateId = ajv.compile(LESSON_ID_SCHEMA);
const validateLesson = ajv.compile(
  createClosedSchema(
    { ...REQUIRED_PROPERTIES, ...OPTIONAL_PROPERTIES },
    Object.keys(REQUIRED_PROPERTIES),
  ),
);

/** Formats a JSON pointer for an editor: "/steps/0/title" becomes "step 1 title". */
function formatField(pointer) {
  return pointer
    .replace(/^\/steps\/(\d+)\/?/, (_, index) => `/step ${Number(index) + 1} `)
    .slice(1)
    .replaceAll("/", ".")
    .trim();
}

function formatSchemaError({ instancePath, keyword, params, message }) {
  if (params.missingProperty) {
    return `${formatField(`${instancePath}/${params.missingProperty}`)} is required`;
  }
  if (params.additionalProperty) {
    return `${formatField(`${instancePath}/${params.additionalProperty}`)} is not a known field`;
  }
  const field = formatField(instancePath) || "the lesson";
  if (keyword === "enum") {
    return `${field} must be one of ${params.allowedValues.map((value) => `"${value}"`).join(", ")}`;
  }
  return `${field} ${message}`;
}

function parseYaml(text) {
  try {
    return parse(text, { logLevel: "error" });
  } catch (error) {
    // The lines after the first quote the source.
    throw new ImportError(`invalid YAML: ${error.message.split(":\n")[0]}`);
  }
}

function listExcerptProblems(field, notes) {
  if (notes === undefined) return [];
  try {
    const barCount = parseExcerpt(notes).bars.length;
    if (barCount <= MAX_EXCERPT_BAR_COUNT) return [];
    return [`${field} has ${barCount} bars; the limit is ${MAX_EXCERPT_BAR_COUNT}`];
  } catch (error) {
    return getProblems(error).map(({ message }) => `${field}: ${message}`);
  }
}

function listLabelProblems(field, { labels = {}, verdict = "" } = {}) {
  return listMissingCharacters([verdict, ...Object.values(labels)].join("")).map(
    (character) => `${field} has a label with "${character}", which the fonts cannot draw`,
  );
}

function listPictureProblems({ picture }, stepIndex) {
  const field = formatField(`/steps/${stepIndex}/picture`);
  const problems = [
    ...listExcerptProblems(`${field}.score`, picture.score),
    ...listLabelProblems(field, picture),
    ...listLabelProblems(`${field}.mistake`, picture.mistake),
  ];
  if (picture.score && (picture.mistake || picture.pitch)) {
    problems.push(`${field} cannot have score together with mistake or pitch`);
  }
  return problems;
}

function listContentProblems(lesson) {
  const problems = [
    ...listExcerptProblems("example", lesson.example),
    ...lesson.steps.flatMap(listPictureProblems),
  ];
  if (!lesson.steps.some(({ picture }) => picture.mistake)) {
    problems.push("steps must include a common mistake: a picture with a mistake field");
  }
  if (lesson.techniqueId && !lesson.example) problems.push("example is required with techniqueId");
  return problems;
}

/** Parses a lesson file's text. Throws an ImportError whose problems each name a field. */
export function parseLesson(id, text) {
  if (!validateId(id)) {
    throw new ImportError(
      `the id "${id}" in the file name must be at most ${LESSON_ID_SCHEMA.maxLength} lower-case letters, digits and hyphens`,
    );
  }
  const lesson = parseYaml(text);
  const problems = validateLesson(lesson)
    ? listContentProblems(lesson)
    : validateLesson.errors
        // The "required" or "enum" error for `view` already reports an unknown view.
        .filter(({ keyword }) => keyword !== "discriminator")
        .map(formatSchemaError);
  if (problems.length > 0) throw new ImportError(...problems);
  return { id, techniqueId: null, example: null, ...lesson };
}
