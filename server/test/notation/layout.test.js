import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { NotationError, parseAbc } from "../../src/notation/index.js";
import { createCells } from "../../src/notation/layout/cells.js";
import { layOutPages } from "../../src/notation/layout/layOutPages.js";
import { abcArbitrary } from "./arbitraryScores.js";
import { matchProblem, parseMusic } from "./fixtures.js";

const PROPERTY_OPTIONS = { seed: 20270110, numRuns: 100, endOnFailure: true };
const ARC_ROLES = ["tie", "slur", "tuplet"];

function isIntersecting(first, second) {
  return (
    Math.min(first.right, second.right) > Math.max(first.left, second.left) &&
    Math.min(first.bottom, second.bottom) > Math.max(first.top, second.top)
  );
}

/** As in print, an arc may cross a barline. */
function isCrossingAllowed(roles) {
  return roles.includes("barline") && roles.some((role) => ARC_ROLES.includes(role));
}

function listCollisions({ shapes }) {
  return shapes.flatMap((first, index) =>
    shapes
      .slice(index + 1)
      .filter((second) => first.boxes.some((a) => second.boxes.some((b) => isIntersecting(a, b))))
      .map((second) => [first.role, second.role])
      .filter((roles) => !isCrossingAllowed(roles)),
  );
}

/** Discards a generated score that has a bar too dense for a line. */
function layOutGeneratedScore(abcText) {
  const parsed = parseAbc(abcText);
  try {
    return layOutPages(parsed);
  } catch (error) {
    fc.pre(!(error instanceof NotationError));
    throw error;
  }
}

function listShapes(music, role, options) {
  return layOutPages(parseMusic(music, options))
    .flatMap((page) => page.shapes)
    .filter((shape) => shape.role === role);
}

/** Returns the first bar as text: `_` per underline, `'` and `,` per octave dot. */
function spellBar(music, options) {
  const { bars, tonicMidi } = parseMusic(music, options).score;
  const cells = createCells(bars[0].hands[0], bars[0], tonicMidi);
  return cells
    .map(({ isDash, isDotted, underlineCount, heads: [head = { degree: 0, octave: 0 }] }) => {
      const accidental = { sharp: "#", flat: "b", natural: "=" }[head.accidental] ?? "";
      const octave = (head.octave > 0 ? "'" : ",").repeat(Math.abs(head.octave));
      const length = "_".repeat(underlineCount) + (isDotted ? "." : "");
      return isDash ? "-" : `${accidental}${head.degree}${octave}${length}`;
    })
    .join(" ");
}

test("no glyphs collide in a generated score", () => {
  fc.assert(
    fc.property(abcArbitrary, (abcText) => {
      assert.deepEqual(layOutGeneratedScore(abcText).flatMap(listCollisions), []);
    }),
    PROPERTY_OPTIONS,
  );
});

test("no glyph leaves the page in a generated score", () => {
  fc.assert(
    fc.property(abcArbitrary, (abcText) => {
      for (const { shapes, width, height } of layOutGeneratedScore(abcText)) {
        const isOutside = ({ left, top, right, bottom }) =>
          !(left >= 0 && top >= 0 && right <= width && bottom <= height);
        const clippedShapes = shapes.filter((shape) => shape.boxes.some(isOutside));
        assert.deepEqual(
          clippedShapes.map((shape) => shape.role),
          [],
        );
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test("every digit of a generated score lies in exactly one bar rectangle", () => {
  fc.assert(
    fc.property(abcArbitrary, (abcText) => {
      for (const { shapes, barRectangles, width, height } of layOutGeneratedScore(abcText)) {
        const barBoxes = barRectangles.map((rectangle) => ({
          left: rectangle.x * width,
          top: rectangle.y * height,
          right: (rectangle.x + rectangle.width) * width,
          bottom: (rectangle.y + rectangle.height) * height,
        }));
        for (const { boxes } of shapes.filter((shape) => shape.role === "digit")) {
          assert.equal(barBoxes.filter((barBox) => isIntersecting(barBox, boxes[0])).length, 1);
        }
      }
    }),
    PROPERTY_OPTIONS,
  );
});

const SPELLINGS = [
  ["a dotted half with dashes", "A6 z2|]", "5 - - 0"],
  ["a long rest with repeated zeros", "D2 z6|]", "1 0 0 0"],
  ["octave dots", "D,,2 B,2 d2 d'2|]", "1,, 6, 1' 1''"],
  ["dotted values", "D3 E F3/2 A/ B2|]", "1. 2_ 3_. 5__ 6"],
  ["a syncopated quarter as one digit", "D E2 F A4|]", "1_ 2 3_ 5 -"],
  ["an off-beat half as tied digits", "D E4 F A2|]", "1_ 2_ 2. 3_ 5"],
  ["accidentals and their cancellation", "^G2 =G2 =c2 ^c2|]", "#4 =4 b7 =7"],
];

for (const [description, music, expectedText] of SPELLINGS) {
  test(`writes ${description}`, () => {
    assert.equal(spellBar(music), expectedText);
  });
}

test("writes a full bar of 6/8 as two dotted quarters", () => {
  assert.equal(spellBar("D6|]", { metre: "6/8" }), "1. 1.");
});

test("counts octaves from the tonic that the file gives", () => {
  assert.equal(spellBar("G8|]", { key: "G", header: "%%yanzhu:tonic G4" }), "1 - - -");
});

test("joins underlines within a beat and not across beats", () => {
  assert.equal(listShapes("DEFA BdBA|]", "underline").length, 4);
});

test("joins three eighths in a compound metre", () => {
  assert.equal(listShapes("DEF ABd|]", "underline", { metre: "6/8" }).length, 2);
});

test("draws the half of a tie that enters a second ending", () => {
  assert.equal(listShapes("|:D4-|1 D4:|2 D4|]", "tie", { metre: "2/4" }).length, 2);
});

test("aligns the two hands by beat", () => {
  const digits = listShapes("V:1\nDDDD D2 D2|]\nV:2\nD4 D4|]", "digit");
  const positions = digits.map((digit) => digit.transform.x);

  assert.deepEqual(positions.slice(6), [positions[0], positions[4]]);
});

test("spaces one hand's sixteenths evenly under the other hand's tremolo sign", () => {
  const music = `V:1\n"^yao-zhi"A8|]\nV:2\n${"D,/".repeat(16)}|]`;
  const [first, second, third] = listShapes(music, "digit")
    .slice(1)
    .map((digit) => digit.transform.x);

  assert.equal((second - first).toFixed(1), (third - second).toFixed(1));
});

test("omits the left hand from a line on which it only rests", () => {
  assert.equal(listShapes("V:1\nD8|]\nV:2\nz8|]", "digit").length, 1);
});

test("never leaves one line alone on the last page", () => {
  for (let barCount = 12; barCount <= 24; barCount += 2) {
    const { barRectangles } = layOutPages(parseMusic("DEFA BdBA|".repeat(barCount))).at(-1);

    assert.notEqual(barRectangles[0].lineIndex, barRectangles.at(-1).lineIndex);
  }
});

test("refuses a bar that is too dense for a line", () => {
  const parsed = parseMusic(`D8|${"D/8".repeat(64)}|]`);

  assert.throws(() => layOutPages(parsed), matchProblem(2, /too many notes for one line/));
});

test("names a character of a direction that no font has", () => {
  const parsed = parseMusic('D8|"_부드"D8|]');

  assert.throws(() => layOutPages(parsed), matchProblem(2, /"부" \(U\+BD80\)/));
});
