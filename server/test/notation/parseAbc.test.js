import assert from "node:assert/strict";
import { test } from "node:test";
import { listPlaybackNotes, parseAbc } from "../../src/notation/index.js";
import { createAbc, listMidis, listNotes, matchProblem, parseMusic } from "./fixtures.js";

test("reads standard and custom metadata fields", () => {
  const header = [
    "S:A songbook",
    "N:First sentence.",
    "N:Second sentence.",
    "%%yanzhu:id test-tune",
    "%%yanzhu:title-chinese 茉莉花",
    "%%yanzhu:difficulty ２",
  ].join("\n");

  assert.deepEqual(parseMusic("D8|]", { header }).metadata, {
    title: "Test Tune",
    composer: "Traditional",
    source: "A songbook",
    description: "First sentence. Second sentence.",
    id: "test-tune",
    titleChinese: "茉莉花",
    difficulty: 2,
    key: "D",
    tempoBpm: 60,
  });
});

test("parses a byte-order mark, CRLF, blank lines and indentation like a clean file", () => {
  const text = createAbc('"^tuo"D4 E4|\nF8|]', { header: "%%yanzhu:id tune" });

  assert.deepEqual(parseAbc(`\uFEFF${text.replaceAll("\n", " \r\n\r\n  ")}`), parseAbc(text));
});

test("accepts a technique in any case, in full-width letters or by its Chinese name", () => {
  const notes = listNotes('"^TUO"D2 "^ｔｕｏ"D2 "^托"D2 "^ tuo "D2|]');

  assert.deepEqual(
    notes.map((note) => note.techniqueIds),
    Array(4).fill(["tuo"]),
  );
});

test("carries an accidental to the end of the bar in its own octave", () => {
  assert.deepEqual(listMidis("=F2 F2 f4|F8|]"), [65, 65, 78, 66]);
});

test("carries an accidental through a tie across the barline", () => {
  assert.deepEqual(listMidis("=F8-|F4 F4|]"), [65, 66]);
});

test("uses the relative major's tuning for a minor key", () => {
  assert.equal(parseMusic("E8|]", { key: "Em" }).metadata.key, "G");
});

test("transposes by the smallest interval", () => {
  assert.deepEqual(listMidis("E4 B4|]", { key: "Eb", transposeToKey: "D" }), [62, 69]);
});

test("restates a quarter-note tempo in the dotted beat of a compound metre", () => {
  const { metadata, score } = parseMusic("D6|]", { metre: "6/8", tempo: "1/4=90" });

  assert.deepEqual([metadata.tempoBpm, score.tempoBeatQuarters], [60, 1.5]);
});

test("reads interleaved and consecutive voices alike", () => {
  const interleaved = parseMusic("[V:1] d8|\n[V:2] D,8|\n[V:1] e8|]\n[V:2] E,8|]");

  assert.deepEqual(parseMusic("V:1\nd8|e8|]\nV:2 clef=bass\nD,8|\nE,8|]"), interleaved);
});

test("keeps the length of a whole rest after a metre change", () => {
  const { score } = parseMusic("D4|[M:4/4] z8|Z2|D8|]", { metre: "2/4" });

  assert.equal(score.bars.length, 5);
});

test("numbers a pickup 0 and gives both parts of a divided bar one number", () => {
  const { score } = parseMusic("|:A2|D8|D6:|\n|:B2|E8|E6:|");

  assert.deepEqual(
    score.bars.map((bar) => bar.number),
    [0, 1, 2, 2, 3, 4],
  );
});

const REFUSALS = [
  ["a short bar", "D8|D6|D8|]", 2, /lasts 3 quarter notes, expected 4 in 4\/4/],
  ["a long bar after a pickup", "A2|D8 E|D6|]", 1, /lasts 4.5 quarter notes/],
  ["a short last bar without a pickup", "D8|D6|]", 2, /lasts 3/],
  ["a short left hand", "V:1\nD8|D8|]\nV:2\nD,8|D,4|]", 2, /left hand lasts 2/],
  ["hands of unequal length", "V:1\nD8|D8|]\nV:2\nD,8|]", null, /2 bars and the left hand 1/],
  ["three voices", "V:1\nD8|]\nV:2\nD8|]\nV:3\nD8|]", null, /3 voices/],
  ["a note below the strings", "D8|A,,,8|]", 2, /A1 is outside the strings of key D/],
  ["two chord notes on one string", "[FG]8|]", 1, /one string for two notes/],
  ["chord notes of different lengths", "[D8A4]|]", 1, /different lengths/],
  ["a misspelt technique", 'D8|"^tou"D8|]', 2, /unknown technique id "tou"/],
  ["a technique without a note", 'D8|D8"^tuo"', 2, /directly before a note/],
  ["a chord technique on one note", '"^da-cuo"D8|]', 1, /needs a chord/],
  ["a pressed harmonic", '"^fan-yin"G8|]', 1, /open string/],
  ["a glissando into nothing", '"^gua-zou"D8|]', 1, /followed by a note/],
  ["a tie between different pitches", "D8|D4- E4|]", 2, /tie from D4/],
  ["an unclosed slur", "D8|(D4 E4|]", 2, /slur/],
  ["deeply nested slurs", "((((D4 E4))))|]", 1, /more than 3 slurs/],
  ["an unclosed repeat", "D8|:D8|]", 2, /no closing repeat/],
  ["an unreachable ending", "|:D8|1 E8:|3 F8|]", 3, /ending 3/],
  ["a key change", "D8|[K:G] D8|]", 2, /key changes/],
  ["a tempo change", "D8|\nQ:1/4=120\nD8|]", 2, /tempo changes/],
  ["a jump", "D8|D8 !D.C.!|]", 2, /D\.C\./],
  ["a jump in words", 'D8|"_D.C. al Fine"D8|]', 2, /D\.C\./],
  ["an ornament", "D8|!trill!D8|]", 2, /!trill!/],
  ["a misspelt technique without a position", '"Dacuo"[DA]8|]', 1, /unknown technique id/],
  ["a wrong metre", "D4|D4|D4|D4|D4|D4|]", 1, /most bars last 2 quarter notes.*time signature/],
  ["an overlay", "D8|D8 & F8|]", 2, /overlays/],
  ["a microtone", "^/D8|]", 1, /microtones/],
  ["an unknown character", "D8|D4 ？E4|D8|]", 2, /Unknown character at "？"/],
  ["a second tune", "D8|]\n\nX:2\nK:D\nD8|]", null, /several tunes/],
  ["a transposing voice", "V:1 transpose=2\nD8|]", null, /sounding pitches/],
  ["an overlong direction", `"_${"a".repeat(121)}"D8|]`, 1, /more than 120 characters/],
  ["a tune of rests", "z8|]", null, /no notes/],
  ["too many bars", "D8|Z99999|]", null, /more than 600 bars/],
];

for (const [description, music, barNumber, messagePattern] of REFUSALS) {
  test(`refuses ${description}`, () => {
    assert.throws(() => parseMusic(music), matchProblem(barNumber, messagePattern));
  });
}

test("accepts a score that consists of pickups and the bars that they complete", () => {
  assert.equal(parseMusic("A2|D6||".repeat(4)).score.bars.length, 8);
});

const OMISSIONS = [
  ["lyrics", "D8|E8|]\nw: la la", null],
  ["chord symbols", 'D8|"F#m7/C#"E8|]', 2],
  ["finger numbers", "D8|!3!E8|]", 2],
  ["signs for other instruments", "D8|!upbow!E8|]", 2],
];

for (const [description, music, barNumber] of OMISSIONS) {
  test(`omits ${description} with a notice, and keeps the music`, () => {
    const { score, notices } = parseMusic(music);

    assert.deepEqual(
      notices.map((notice) => notice.barNumber),
      [barNumber],
    );
    assert.match(notices[0].message, new RegExp(`^${description}.* omitted`));
    assert.deepEqual(listPlaybackNotes(score), listNotes("D8|E8|]"));
  });
}

test("counts the problems that it does not list", () => {
  assert.throws(() => parseMusic("A,,,8|".repeat(53)), matchProblem(null, /3 more/));
});

test("names the transposition option for an unsupported key", () => {
  assert.throws(() => parseMusic("E8|]", { key: "Eb" }), matchProblem(null, /Eb.*--transpose/));
});

test("refuses free metre", () => {
  assert.throws(() => parseMusic("D8|]", { metre: "none" }), matchProblem(1, /no metre/));
});

test("refuses a tonic that is not the key note", () => {
  const header = "%%yanzhu:tonic G3";

  assert.throws(() => parseMusic("D8|]", { header }), matchProblem(null, /tonic must be D2 to D5/));
});

test("leaks no marking from a malformed tune into the next one", () => {
  assert.throws(() => parseMusic('D4 "^tuo"[]-|]'), matchProblem(null, /invalid ABC/));

  assert.deepEqual(listNotes("D8|]")[0].techniqueIds, []);
});
