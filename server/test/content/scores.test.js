import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { basename } from "node:path";
import { describe, test } from "node:test";

import { listPlaybackNotes, listTechniqueIds, parseAbc } from "../../src/notation/index.js";
import { layOutPages } from "../../src/notation/layout/layOutPages.js";
import { getMetreTicks } from "../../src/notation/score/metres.js";
import { sumTicks } from "../../src/notation/score/model.js";
import { getStringMidiNotes, MAX_PRESS_SEMITONES } from "../../src/notation/tunings.js";

const SCORE_DIRECTORY = new URL("../../content/scores/", import.meta.url);
const PLUCK_IDS = ["tuo", "pi", "mo", "tiao", "gou", "ti", "da", "zhai"];
const CHORD_IDS = ["xiao-cuo", "da-cuo", "pa-yin"];
const SWEEP_AND_TREMOLO_IDS = ["hua-zhi", "gua-zou", "yao-zhi"];
const RIGHT_HAND_IDS = [...PLUCK_IDS, ...CHORD_IDS, ...SWEEP_AND_TREMOLO_IDS];
const SLIDE_IDS = ["shang-hua-yin", "xia-hua-yin", "hui-hua-yin"];
const LEFT_HAND_IDS = ["chan-yin", "an-yin", ...SLIDE_IDS, "dian-yin", "fan-yin"];
const ALL_TECHNIQUE_IDS = [...RIGHT_HAND_IDS, ...LEFT_HAND_IDS];
const BEGINNER_IDS = ["tuo", "mo", "gou", "xiao-cuo", "da-cuo"];
const REQUIRED_METADATA = [
  "title",
  "titleChinese",
  "titlePinyin",
  "composer",
  "composerChinese",
  "composerPinyin",
  "source",
  "licence",
];
const CHINESE_REGIONS = "Anhui|Fujian|Guangdong|Hebei|Henan|Jiangsu|Jilin|Shanghai|Sichuan|Yunnan";
const CHINESE_COMPOSERS = "Deng Yuxian|Huang Zi|Nie Er|Ren Guang|Xian Xinghai";
const CHINESE_ORIGIN_PATTERN = new RegExp(
  `Chinese|guqin|Inner Mongolian|${CHINESE_REGIONS}|${CHINESE_COMPOSERS}`,
);

function readScoreFile(fileName) {
  const text = readFileSync(new URL(fileName, SCORE_DIRECTORY), "utf8");
  try {
    const { metadata, score } = parseAbc(text);
    return { ...metadata, fileName, score, notes: listPlaybackNotes(score) };
  } catch (error) {
    throw new Error(`${fileName} does not parse: ${error.message}`, { cause: error });
  }
}

const library = readdirSync(SCORE_DIRECTORY).map(readScoreFile);

function listByKind(kind) {
  return library.filter((entry) => entry.kind === kind);
}

/** Asserts that `isValid` holds for all `entries`; a failure lists the offending file names. */
function assertEveryScore(isValid, entries = library) {
  assert.notEqual(entries.length, 0);
  const invalidFileNames = entries.filter((entry) => !isValid(entry)).map((each) => each.fileName);
  assert.deepEqual(invalidFileNames, []);
}

function assertMinimumCount(items, minimumCount) {
  assert.ok(items.length >= minimumCount, `expected ${minimumCount} or more, got ${items.length}`);
}

function hasAnyTechnique(note, techniqueIds) {
  return note.techniqueIds.some((id) => techniqueIds.includes(id));
}

function usesOnlyTechniques(notes, techniqueIds) {
  return notes.flatMap((note) => note.techniqueIds).every((id) => techniqueIds.includes(id));
}

function listHandNotes(notes, hand) {
  return notes.filter((note) => note.hand === hand);
}

function startsDuring(note, heldNote) {
  const elapsedQuarters = note.startQuarters - heldNote.startQuarters;
  return elapsedQuarters >= 0 && elapsedQuarters < heldNote.durationQuarters;
}

function hasCompleteBars({ bars }) {
  const pickupTicks = bars[0].offsetTicks > 0 ? bars[0].ticks : 0;
  return bars.every((bar, index) => {
    const expectedTicks = [getMetreTicks(bar.metre) - bar.offsetTicks];
    if (index === bars.length - 1) expectedTicks.push(expectedTicks[0] - pickupTicks);
    return bar.hands.every((events) => expectedTicks.includes(sumTicks(events)));
  });
}

function isPlayable(note, key) {
  const stoppedMidi = note.techniqueIds.includes("fan-yin") ? note.midi - 12 : note.midi;
  const pressSemitones = stoppedMidi - note.stringMidi;
  const isOnString = getStringMidiNotes(key).includes(note.stringMidi);
  return isOnString && pressSemitones >= 0 && pressSemitones <= MAX_PRESS_SEMITONES;
}

describe("every score", () => {
  test("has a file name that matches its id", () => {
    assertEveryScore(({ id, fileName }) => id === basename(fileName, ".abc"));
  });

  for (const field of REQUIRED_METADATA) {
    test(`has a ${field}`, () => {
      assertEveryScore((entry) => entry[field]?.length > 0);
    });
  }

  test("has one pinyin syllable per character of its Chinese title", () => {
    assertEveryScore(
      ({ titleChinese, titlePinyin }) =>
        titleChinese.match(/\p{Script=Han}/gu).length === titlePinyin.split(" ").length,
    );
  });

  test("has a description of two sentences", () => {
    assertEveryScore(({ description }) => description.match(/[.!?]( |$)/g).length === 2);
  });

  test("has bars that add up to the metre in both hands", () => {
    assertEveryScore(({ score }) => hasCompleteBars(score));
  });

  test("lays out with a rectangle for each bar", () => {
    assertEveryScore(({ score, ...metadata }) => {
      const rectangles = layOutPages({ metadata, score }).flatMap((page) => page.barRectangles);
      return rectangles.length === score.bars.length;
    });
  });

  test("has only notes that are open or pressed strings of its tuning", () => {
    assertEveryScore(({ notes, key }) => notes.every((note) => isPlayable(note, key)));
  });

  test("uses only known technique ids", () => {
    assertEveryScore(({ notes }) => usesOnlyTechniques(notes, ALL_TECHNIQUE_IDS));
  });

  test("has fingering on each right-hand note that is not a grace note or a sweep's target", () => {
    assertEveryScore(({ notes }) =>
      listHandNotes(notes, "right").every(
        (note, index, rightNotes) =>
          hasAnyTechnique(note, RIGHT_HAND_IDS) ||
          note.durationQuarters === 0 ||
          rightNotes[index - 1]?.techniqueIds.includes("gua-zou"),
      ),
    );
  });

  test("has no left-hand pluck while that hand presses or touches a string", () => {
    assertEveryScore(({ notes }) => {
      const heldNotes = notes.filter((note) => hasAnyTechnique(note, LEFT_HAND_IDS));
      const leftNotes = listHandNotes(notes, "left");
      return !leftNotes.some((note) => heldNotes.some((held) => startsDuring(note, held)));
    });
  });
});

describe("the library", () => {
  test("has at least 75 pieces", () => {
    assertMinimumCount(listByKind("piece"), 75);
  });

  test("has at least 50 Chinese pieces", () => {
    const pieces = listByKind("piece");
    assertMinimumCount(
      pieces.filter(({ composer }) => CHINESE_ORIGIN_PATTERN.test(composer)),
      50,
    );
  });

  test("has at least 8 modern pieces", () => {
    assertMinimumCount(
      listByKind("piece").filter(({ era }) => era === "modern"),
      8,
    );
  });

  test("names the reference that each real melody was checked against", () => {
    const realScores = [...listByKind("piece"), ...listByKind("arrangement")];
    assertEveryScore(({ source }) => /checked against \S/.test(source), realScores);
  });

  test("has an arrangement of each of the 15 best-known pieces", () => {
    const arrangementIds = listByKind("arrangement").map(({ id }) => id);
    const pieces = listByKind("piece").toSorted((first, second) => first.rank - second.rank);
    assertEveryScore(({ id }) => arrangementIds.includes(`${id}-concert`), pieces.slice(0, 15));
  });

  test("writes arrangements for two hands at difficulty 3 or above", () => {
    assertEveryScore(
      ({ difficulty, notes }) => difficulty >= 3 && listHandNotes(notes, "left").length > 0,
      listByKind("arrangement"),
    );
  });

  test("has at least 30 studies", () => {
    assertMinimumCount(listByKind("study"), 30);
  });

  test("covers every technique in its studies", () => {
    const techniqueIds = listTechniqueIds(listByKind("study").flatMap(({ notes }) => notes));
    assert.deepEqual(techniqueIds.toSorted(), ALL_TECHNIQUE_IDS.toSorted());
  });

  for (const level of [1, 2, 3, 4, 5]) {
    test(`has at least 10 scores at difficulty ${level}`, () => {
      assertMinimumCount(
        library.filter(({ difficulty }) => difficulty === level),
        10,
      );
    });
  }

  test("limits difficulty 1 to the basic right-hand plucks on open strings", () => {
    assertEveryScore(
      ({ notes }) => usesOnlyTechniques(notes, BEGINNER_IDS),
      library.filter(({ difficulty }) => difficulty === 1),
    );
  });

  test("uses all five keys", () => {
    assert.deepEqual(new Set(library.map(({ key }) => key)), new Set(["D", "C", "G", "F", "A"]));
  });

  for (const field of ["title", "rank"]) {
    test(`gives each score a unique ${field}`, () => {
      assert.equal(new Set(library.map((entry) => entry[field])).size, library.length);
    });
  }
});
