import assert from "node:assert/strict";
import { test } from "node:test";
import { listPlaybackNotes, parseMusicXml } from "../../src/notation/index.js";
import { listNotes, matchProblem } from "./fixtures.js";

const REST = "<note><rest/><duration>24</duration></note>";

/** `pitch` is such as "F#4"; `duration` counts twelfths of a quarter note unless stated. */
function createNote(pitch, duration, children = "") {
  const [, step, sharp, octave] = /^(.)(#?)(\d)$/.exec(pitch);
  const pitchXml = `<step>${step}</step><alter>${sharp ? 1 : 0}</alter><octave>${octave}</octave>`;
  const durationXml = duration ? `<duration>${duration}</duration>` : "<grace/>";
  return `<note><pitch>${pitchXml}</pitch>${durationXml}${children}</note>`;
}

function createDirection(type, sound = "") {
  return `<direction><direction-type>${type}</direction-type>${sound}</direction>`;
}

function createFingering(text) {
  return `<notations><technical><fingering>${text}</fingering></technical></notations>`;
}

function createBackup(duration) {
  return `<backup><duration>${duration}</duration></backup>`;
}

function createPart(
  measures,
  { divisions = 12, key = "<fifths>2</fifths>", attributes = "" } = {},
) {
  const time = "<time><beats>2</beats><beat-type>4</beat-type></time>";
  const opening = `<attributes><divisions>${divisions}</divisions><key>${key}</key>${time}${attributes}</attributes>`;
  const measuresXml = measures.map(
    (content, index) =>
      `<measure number="${index + 1}">${index ? "" : opening}${content}</measure>`,
  );
  return `<part id="P1">${measuresXml.join("\r\n")}</part>`;
}

function createDocument(content) {
  return `\uFEFF<?xml version="1.0" encoding="UTF-8"?>
<!DOCTYPE score-partwise PUBLIC "-//Recordare//DTD MusicXML 4.0 Partwise//EN" "partwise.dtd">
<score-partwise version="4.0">${content}</score-partwise>`;
}

function parseMeasures(measures, options) {
  return parseMusicXml(createDocument(createPart(measures, options)), options);
}

function assertSameNotes(measures, abcMusic, options) {
  const { score } = parseMeasures(measures, options);
  assert.deepEqual(listPlaybackNotes(score), listNotes(abcMusic, { metre: "2/4" }));
}

const HALF_NOTE = createNote("D4", 24);

test("reads the printed title, the composer, the rights and custom fields", () => {
  const header = `<work><work-title>Untitled score</work-title></work>
    <identification><creator type="composer">Dvořák &amp; Son</creator><rights>CC0-1.0</rights>
    <miscellaneous><miscellaneous-field name="yanzhu:difficulty">3</miscellaneous-field>
    </miscellaneous></identification>
    <credit><credit-type>title</credit-type><credit-words>Largo</credit-words></credit>`;

  assert.deepEqual(parseMusicXml(createDocument(header + createPart([HALF_NOTE]))).metadata, {
    title: "Largo",
    composer: "Dvořák & Son",
    licence: "CC0-1.0",
    difficulty: 3,
    key: "D",
  });
});

test("takes the tempo from a metronome mark in its own beat", () => {
  const metronome =
    "<metronome><beat-unit>eighth</beat-unit><per-minute>c. 120</per-minute></metronome>";
  const { metadata, score } = parseMeasures([
    createDirection(metronome, '<sound tempo="60"/>') + HALF_NOTE,
  ]);

  assert.deepEqual([metadata.tempoBpm, score.tempoBeatQuarters], [120, 0.5]);
});

test("reads a pickup, a tie, a chord and a slurred grace note", () => {
  assertSameNotes(
    [
      createNote("A4", 6, '<tie type="start"/>'),
      createNote("A4", 12, '<tie type="stop"/>') +
        createNote("E4", 0, '<notations><slur type="start"/></notations>') +
        createNote("F#4", 12, '<notations><slur type="stop"/></notations>') +
        createNote("D5", 12, "<chord/>"),
    ],
    "A-|A2 {E}[Fd]2|]",
  );
});

test("reads triplets whose durations are rounded and whose brackets are absent", () => {
  const modification = `<type>eighth</type><time-modification>
    <actual-notes>3</actual-notes><normal-notes>2</normal-notes></time-modification>`;
  const triplet = [85, 86, 85].map((duration) => createNote("D4", duration, modification)).join("");

  const { score } = parseMeasures([triplet + triplet], { divisions: 256 });

  assert.deepEqual(
    score.bars[0].hands[0].map((event) => [event.ticks, event.tuplet.isStart]),
    [true, false, false, true, false, false].map((isStart) => [3360, isStart]),
  );
});

test("reads two staves as two hands, with a whole-bar rest in the pickup", () => {
  const barRest = '<note><rest measure="yes"/><duration>24</duration><staff>2</staff></note>';

  assertSameNotes(
    [
      createNote("A4", 12) + createBackup(12) + barRest,
      HALF_NOTE + createBackup(24) + createNote("D3", 24, "<staff>2</staff>"),
    ],
    "V:1\nA2|D4|]\nV:2\nz2|D,4|]",
    { attributes: "<staves>2</staves>" },
  );
});

test("reads two parts as two hands", () => {
  const parts = createPart([HALF_NOTE, REST]) + createPart(["", createNote("D3", 24)]);

  assert.deepEqual(
    listPlaybackNotes(parseMusicXml(createDocument(parts)).score),
    listNotes("V:1\nD4|z4|]\nV:2\nz4|D,4|]", { metre: "2/4" }),
  );
});

test("merges two voices of a staff into tied chords", () => {
  const melody = createNote("A4", 12) + createNote("B4", 12);

  assertSameNotes([melody + createBackup(24) + HALF_NOTE], "[D-A]2 [DB]2|]");
});

test("turns a forward into a rest", () => {
  assertSameNotes(["<forward><duration>12</duration></forward>" + createNote("A4", 12)], "z2 A2|]");
});

test("expands repeats with endings and a play count", () => {
  const createBarline = (location, content) =>
    `<barline location="${location}">${content}</barline>`;
  const forward = createBarline("left", '<repeat direction="forward"/>');

  const { score } = parseMeasures([
    forward + HALF_NOTE,
    createBarline("left", '<ending number="1" type="start"/>') +
      HALF_NOTE +
      createBarline("right", '<ending number="1" type="stop"/><repeat direction="backward"/>'),
    createBarline("left", '<ending number="2" type="start"/>') + HALF_NOTE,
    forward + HALF_NOTE + createBarline("right", '<repeat direction="backward" times="3"/>'),
  ]);

  assert.deepEqual(score.barOrder, [0, 1, 0, 2, 3, 3, 3]);
});

test("uses the relative major's tuning for a minor key", () => {
  const { metadata } = parseMeasures([HALF_NOTE], { key: "<fifths>-1</fifths><mode>minor</mode>" });

  assert.equal(metadata.key, "F");
});

test("reads a transposing part at its sounding pitch", () => {
  assertSameNotes([createNote("E4", 24)], "D4|]", {
    key: "<fifths>4</fifths>",
    attributes: "<transpose><diatonic>-1</diatonic><chromatic>-2</chromatic></transpose>",
  });
});

test("transposes an unsupported key on request", () => {
  assertSameNotes([createNote("E4", 24)], "D4|]", {
    key: "<fifths>4</fifths>",
    transposeToKey: "D",
  });
});

test("reads techniques from words and from standard notations", () => {
  const tremolo =
    '<notations><ornaments><tremolo type="single">3</tremolo></ornaments></notations>';

  assertSameNotes(
    [
      createDirection("<words>托 chan-yin</words>") +
        createNote("A4", 12) +
        createNote("B4", 12, tremolo),
    ],
    '"^tuo""^chan-yin"A2 "^yao-zhi"B2|]',
  );
});

test("reads a technique from a fingering", () => {
  assertSameNotes([createNote("A4", 24, createFingering("抹"))], '"^mo"A4|]');
});

test("keeps dynamics and words as directions", () => {
  const words = createDirection("<words>rit.</words>", '<sound tempo="40"/>');
  const dynamics = createDirection("<dynamics><mf/></dynamics>");

  const { score } = parseMeasures([
    `<sound tempo="60"/>${HALF_NOTE}`,
    dynamics + words + HALF_NOTE,
  ]);

  assert.deepEqual(score.bars[1].hands[0][0].directions, ["mf", "rit."]);
});

const OMISSIONS = [
  ["lyrics", createNote("D4", 24, "<lyric><text>la</text></lyric>")],
  [
    "chord symbols",
    `<harmony><root><root-step>D</root-step></root><kind>major</kind></harmony>${HALF_NOTE}`,
  ],
  ["finger numbers", createNote("D4", 24, createFingering("3"))],
  ["signs for other instruments", createDirection('<pedal type="start"/>') + HALF_NOTE],
];

for (const [description, measure] of OMISSIONS) {
  test(`omits ${description} with one notice, and keeps the music`, () => {
    const { score, notices } = parseMeasures([HALF_NOTE, measure, measure]);

    assert.deepEqual(
      notices.map((notice) => notice.barNumber),
      [2],
    );
    assert.match(notices[0].message, new RegExp(`^${description}.* omitted`));
    assert.deepEqual(listPlaybackNotes(score), listNotes("D4|D4|D4|]", { metre: "2/4" }));
  });
}

const REFUSALS = [
  ["a short measure", createNote("D4", 18), /lasts 1.5 quarter notes, expected 2/],
  [
    "a misspelt fingering",
    createNote("D4", 24, createFingering("tou")),
    /"tou" is not a technique/,
  ],
  [
    "a custom symbol",
    createNote("D4", 24, '<notations><other-notation type="single" smufl="a"/></notations>'),
    /<other-notation>/,
  ],
  [
    "a custom direction",
    createDirection('<other-direction smufl="a"/>') + HALF_NOTE,
    /<other-direction>/,
  ],
  ["a crossed notehead", createNote("D4", 24, "<notehead>x</notehead>"), /notehead "x"/],
  ["a key change", `<attributes><key><fifths>1</fifths></key></attributes>${HALF_NOTE}`, /key/],
  ["a tempo change", `<sound tempo="120"/>${HALF_NOTE}`, /tempo changes/],
  ["a jump", HALF_NOTE + createDirection("<words>D.C. al Fine</words>"), /D\.C\./],
  ["an unpitched note", "<note><unpitched/><duration>24</duration></note>", /unpitched/],
  ["a microtone", HALF_NOTE.replace("<alter>0", "<alter>0.5"), /microtones/],
  ["a grace note after the last note", HALF_NOTE + createNote("E4", 0), /grace notes must lead/],
  [
    "a trill",
    createNote("D4", 24, "<notations><ornaments><trill-mark/></ornaments></notations>"),
    /<trill-mark>/,
  ],
];

for (const [description, measure, messagePattern] of REFUSALS) {
  test(`refuses ${description} with its bar`, () => {
    const measures = [`<sound tempo="60"/>${HALF_NOTE}`, measure, HALF_NOTE];

    assert.throws(() => parseMeasures(measures), matchProblem(2, messagePattern));
  });
}

test("refuses three staves", () => {
  const options = { attributes: "<staves>3</staves>" };

  assert.throws(
    () => parseMeasures([HALF_NOTE], options),
    matchProblem(null, /3 voices or staves/),
  );
});

test("refuses a truncated document", () => {
  const xmlText = createDocument(createPart([HALF_NOTE, HALF_NOTE]));
  const truncatedText = xmlText.slice(0, xmlText.indexOf('<measure number="2"'));

  assert.throws(() => parseMusicXml(truncatedText), matchProblem(null, /not a complete/));
});
