import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { stringify } from "yaml";
import { drawPicture } from "../../src/illustrations/drawPicture.js";
import { parseLesson } from "../../src/modules/technique-lessons/parseLesson.js";
import { createLessonFields } from "./lessonFiles.js";

function parseWithFirstPicture(picture) {
  const fields = createLessonFields();
  fields.steps[0].picture = picture;
  return parseLesson("tuo", stringify(fields));
}

const INVALID_FIELDS = [
  [{ title: undefined }, "title is required"],
  [{ titel: "Thumb" }, "titel is not a known field"],
  [{ category: "feet" }, /^category must be one of "right-hand", /],
  [{ techniqueId: "strum" }, /^techniqueId must be one of "tuo", /],
  [{ order: "first" }, "order must be integer"],
  [{ steps: createLessonFields().steps.slice(1) }, "steps must NOT have fewer than 4 items"],
  [{ example: undefined }, "example is required with techniqueId"],
  [{ example: '"^strum"A4 |]' }, /^example: .*strum/],
  [{ example: "A4 | A4 | A4 |]" }, "example has 3 bars; the limit is 2"],
];

for (const [overrides, message] of INVALID_FIELDS) {
  test(`refuses a lesson with the message ${message}`, () => {
    assert.throws(() => parseLesson("tuo", stringify(createLessonFields(overrides))), { message });
  });
}

const INVALID_PICTURES = [
  [{}, "step 1 picture.view is required"],
  [{ view: "below" }, /^step 1 picture\.view must be one of "side", [^\n]*$/],
  [
    { view: "top", fingers: { thumb: { string: 22 } } },
    "step 1 picture.fingers.thumb.string must be <= 21",
  ],
  [{ view: "top", labels: { elbow: "Low" } }, "step 1 picture.labels.elbow is not a known field"],
  [{ view: "top", labels: { thumb: "👍" } }, /^step 1 picture has a label with "👍"/],
  [{ view: "top", mistake: { verdict: "Wrong" } }, "step 1 picture.verdict is required"],
  [
    { view: "top", score: "A4 |]", pitch: { shape: "up", low: "5" } },
    "step 1 picture cannot have score together with mistake or pitch",
  ],
];

for (const [picture, message] of INVALID_PICTURES) {
  test(`refuses a picture with the message ${message}`, () => {
    assert.throws(() => parseWithFirstPicture(picture), { message });
  });
}

test("refuses a lesson without a common mistake", () => {
  const fields = createLessonFields();
  fields.steps[3].picture = { view: "top" };

  assert.throws(() => parseLesson("tuo", stringify(fields)), /steps must include a common mistake/);
});

test("names the line of a YAML syntax error", () => {
  assert.throws(() => parseLesson("tuo", "title: One\ntitle: Two\n"), /invalid YAML: .* at line 2/);
});

test("names an alias that has no anchor", () => {
  assert.throws(() => parseLesson("tuo", "example: *notes\n"), {
    name: "ImportError",
    message: /^invalid YAML: .*notes/,
  });
});

test("refuses a file name that is not an id", () => {
  assert.throws(
    () => parseLesson("my lesson", stringify(createLessonFields())),
    /the id "my lesson"/,
  );
});

test("reads CRLF line ends like LF", () => {
  const text = stringify(createLessonFields());

  assert.deepEqual(parseLesson("tuo", text.replaceAll("\n", "\r\n")), parseLesson("tuo", text));
});

test("draws markup in a label as outlines", () => {
  const { steps } = parseWithFirstPicture({ view: "top", labels: { thumb: '<image href="x"/>' } });

  assert.doesNotMatch(drawPicture(steps[0].picture, 400), /<image/);
});

test("refuses an arbitrary value of any field with a problem that names the field", () => {
  const fieldName = fc.constantFrom(...Object.keys(createLessonFields()));
  const value = fc.oneof(
    fc.boolean(),
    fc.constant(null),
    fc.dictionary(fc.string(), fc.jsonValue()),
  );
  fc.assert(
    fc.property(fieldName, value, (name, fieldValue) => {
      const text = stringify(createLessonFields({ [name]: fieldValue }));
      assert.throws(() => parseLesson("tuo", text), {
        name: "ImportError",
        message: new RegExp(`^${name} `),
      });
    }),
    { seed: 7 },
  );
});

test("draws finite coordinates for any fingers on any strings", () => {
  const finger = fc.record({
    string: fc.integer({ min: 1, max: 21 }),
    move: fc.constantFrom("out", "in", "both", "up", "rest"),
  });
  const picture = fc.record({
    view: fc.constantFrom("side", "top"),
    phase: fc.constantFrom("before", "after"),
    fingers: fc.dictionary(fc.constantFrom("thumb", "index", "middle", "ring"), finger),
  });
  fc.assert(
    fc.property(picture, (value) =>
      assert.doesNotMatch(drawPicture(value, 400), /NaN|Infinity|undefined/),
    ),
    { seed: 7, numRuns: 40 },
  );
});
