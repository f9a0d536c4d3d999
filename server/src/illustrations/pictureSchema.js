// The JSON Schema of a step's `picture`. docs/lessons.md describes each field.
import { PITCH_SHAPES } from "./parts/pitchGraph.js";

const FLAG = { type: "boolean" };
const STRING_NUMBER = { type: "integer", minimum: 1, maximum: 21 };
const LABEL_TEXT = { type: "string", minLength: 1, maxLength: 24 };
const NOTE_NAME = { enum: ["1", "2", "3", "4", "5", "6", "7"] };

/** An object that accepts only `properties`, so that a misspelt field is reported. */
export function createClosedSchema(properties, required = []) {
  return { type: "object", properties, required, additionalProperties: false };
}

function createMapSchema(names, valueSchema) {
  return createClosedSchema(Object.fromEntries(names.map((name) => [name, valueSchema])));
}

const FINGERS = createMapSchema(
  ["thumb", "index", "middle", "ring"],
  createClosedSchema(
    {
      string: STRING_NUMBER,
      move: { enum: ["out", "in", "both", "up", "rest"] },
      order: { type: "integer", minimum: 1, maximum: 4 },
    },
    ["string"],
  ),
);
const PLUCK_PROPERTIES = { fingers: FINGERS, phase: { enum: ["before", "after"] } };

const VIEWS = {
  side: {
    labelNames: ["wrist", "knuckle", "joint", "thumb", "pick", "palm", "note"],
    properties: {
      ...PLUCK_PROPERTIES,
      pose: { enum: ["rounded", "collapsed", "flat", "pinch"] },
      wrist: { enum: ["level", "low", "high"] },
      wristMove: { enum: ["bounce", "swing", "in"] },
      hasBall: FLAG,
    },
  },
  top: {
    labelNames: ["thumb", "index", "middle", "ring", "little"],
    properties: {
      ...PLUCK_PROPERTIES,
      notes: { type: "array", items: STRING_NUMBER, maxItems: 9 },
      sweep: { type: "array", items: STRING_NUMBER, minItems: 2, maxItems: 2, uniqueItems: true },
      isSupported: FLAG,
    },
  },
  front: {
    labelNames: ["fingers", "contact", "wrist", "pluck", "measure"],
    required: ["string"],
    properties: {
      string: STRING_NUMBER,
      press: { enum: ["lifted", "none", "light", "full"] },
      pose: { enum: ["rounded", "collapsed"] },
      move: { enum: ["down", "up", "wave", "return"] },
      contactShift: { type: "integer", minimum: -80, maximum: 80 },
      isPlucking: FLAG,
      isSounding: FLAG,
      isHarmonic: FLAG,
      hasMeasure: FLAG,
    },
  },
  pick: {
    labelNames: ["pick", "angle", "joint", "tape", "note"],
    required: ["tape"],
    properties: {
      side: { enum: ["pad", "profile"] },
      tape: { enum: ["none", "loose", "wrapped"] },
      pickSide: { enum: ["pad", "nail"] },
      isThumb: FLAG,
    },
  },
  posture: {
    labelNames: ["shoulders", "seat", "gap", "feet"],
    properties: { pose: { enum: ["upright", "slouched"] } },
  },
  instrument: {
    labelNames: ["highest", "lowest", "firstBridge", "left", "right"],
    properties: { hasHands: FLAG, hasGreenNotes: FLAG },
  },
};

const PITCH = createClosedSchema(
  { shape: { enum: Object.keys(PITCH_SHAPES) }, low: NOTE_NAME, high: NOTE_NAME },
  ["shape", "low"],
);

/** The notes of one or two bars of 4/4 in D, as ABC with a quarter note as its unit. */
export const EXCERPT_SCHEMA = { type: "string", minLength: 1, maxLength: 300 };

function createViewSchema([view, { properties, labelNames, required = [] }]) {
  const panel = {
    ...properties,
    labels: createMapSchema(labelNames, LABEL_TEXT),
    verdict: LABEL_TEXT,
    pitch: PITCH,
  };
  return {
    ...createClosedSchema(
      {
        view: { const: view },
        ...panel,
        mistake: createClosedSchema(panel, [...required, "verdict"]),
        score: EXCERPT_SCHEMA,
      },
      required,
    ),
    dependencies: { mistake: ["verdict"], verdict: ["mistake"] },
  };
}

export const PICTURE_SCHEMA = {
  type: "object",
  required: ["view"],
  properties: { view: { enum: Object.keys(VIEWS) } },
  discriminator: { propertyName: "view" },
  oneOf: Object.entries(VIEWS).map(createViewSchema),
};
