import fc from "fast-check";
import {
  CHORD_TECHNIQUE_IDS,
  PITCH_TECHNIQUE_IDS,
  TECHNIQUE_IDS,
} from "../../src/notation/techniques.js";
import { createAbc } from "./fixtures.js";

/** In key D, each of these is on a different string. */
const OPEN_PITCHES = "D,, A,, D, F, B, D E F A B d f a d'".split(" ");
const PRESSED_PITCHES = "^G, =c G c' ^d".split(" ");
const MARKINGS = [
  ...TECHNIQUE_IDS.map((id) => `"^${id}"`),
  ...["!fermata!", "!accent!", ".", "!mf!", '"_poco a poco ritardando"', "{A,,}", "{^gab}"],
];
/** Lengths in eighth notes that fill one quarter note, or two. */
const RHYTHMS = [["2"], ["1", "1"], ["3/2", "/2"], ["/2", "/2", "/2", "/2"], ["/4", "/4", "3/2"]];
const TWO_BEAT_RHYTHMS = [["4"], ["3", "1"], ["1", "2", "1"], ["5/2", "3/2"]];

/** Long enough for its ties to cross barlines and a line break. */
const TIED_OPENING = `${"D4-|".repeat(6)}D4|`;

const noteArbitrary = fc.record({
  pitches: fc.oneof(
    { weight: 4, arbitrary: fc.subarray(OPEN_PITCHES, { minLength: 1, maxLength: 1 }) },
    { weight: 2, arbitrary: fc.subarray(OPEN_PITCHES, { maxLength: 4 }) },
    { weight: 1, arbitrary: fc.subarray(PRESSED_PITCHES, { minLength: 1, maxLength: 1 }) },
  ),
  markings: fc.shuffledSubarray(MARKINGS, { maxLength: 3 }),
});

/** Drops the markings that the parser would refuse on this note. */
function selectMarkings({ pitches, markings }, isBeforeNote) {
  if (pitches.length === 0) return [];
  const isOneOf = (ids, marking) => ids.some((id) => marking === `"^${id}"`);
  const pitchMarking = markings.find((marking) => isOneOf(PITCH_TECHNIQUE_IDS, marking));
  return markings.filter((marking) => {
    if (isOneOf(CHORD_TECHNIQUE_IDS, marking)) return pitches.length > 1;
    if (isOneOf(PITCH_TECHNIQUE_IDS, marking) && marking !== pitchMarking) return false;
    if (isOneOf(["fan-yin"], marking)) return OPEN_PITCHES.includes(pitches[0]);
    return isBeforeNote || !isOneOf(["gua-zou"], marking);
  });
}

/** Writes every accidental, so that a pitch does not depend on the notes before it. */
function formatPitches(pitches) {
  const spelled = pitches.map((pitch) => pitch.replace(/^(?=[FfCc])/, "^").replace(/^(?=\w)/, "="));
  return pitches.length > 1 ? `[${spelled.join("")}]` : (spelled[0] ?? "z");
}

function formatGroup({ lengths, notes, link }) {
  const [firstNote] = notes;
  const isLinked = lengths.length > 1 && notes.every((note) => note.pitches.length > 0);
  const texts = lengths.map((length, index) => {
    const isTieEnd = isLinked && link === "tie" && index === 1;
    const note = isTieEnd ? { pitches: firstNote.pitches.slice(-2), markings: [] } : notes[index];
    const isBeforeNote = index + 1 < lengths.length && notes[index + 1].pitches.length > 0;
    let pitches = formatPitches(note.pitches);
    if (isLinked && link === "tie" && index === 0) {
      pitches = note.pitches.length > 1 ? pitches.replace("]", "-]") : `${pitches}${length}-`;
    }
    const suffix = pitches.endsWith("-") ? "" : length;
    return selectMarkings(note, isBeforeNote).join("") + pitches + suffix;
  });
  return isLinked && link === "slur" ? `(${texts.join("")})` : texts.join("");
}

function createGroupArbitrary(rhythms) {
  return fc
    .record({
      lengths: fc.constantFrom(...rhythms),
      notes: fc.array(noteArbitrary, { minLength: 4, maxLength: 4 }),
      link: fc.constantFrom("none", "tie", "slur"),
    })
    .map(formatGroup);
}

const beatArbitrary = fc.oneof(
  { weight: 4, arbitrary: createGroupArbitrary(RHYTHMS) },
  { weight: 1, arbitrary: createGroupArbitrary([["1", "1", "1"]]).map((text) => `(3 ${text}`) },
);
const twoBeatArbitrary = fc.oneof(
  fc.tuple(beatArbitrary, beatArbitrary).map((beats) => beats.join(" ")),
  createGroupArbitrary(TWO_BEAT_RHYTHMS),
);

/** Four bars, the second in 3/4, with one of several repeat structures. */
function createSectionArbitrary(barlines) {
  return fc
    .tuple(twoBeatArbitrary, twoBeatArbitrary, beatArbitrary, twoBeatArbitrary, twoBeatArbitrary)
    .map(
      ([first, second, extraBeat, third, fourth]) =>
        `${barlines[0]} ${first} ${barlines[1]} [M:3/4] ${second} ${extraBeat} ` +
        `${barlines[2]} [M:2/4] ${third} ${barlines[3]} ${fourth} ${barlines[4]}`,
    );
}

/** Valid ABC in one or two hands that combines every construct at random. */
export const abcArbitrary = fc
  .record({
    handCount: fc.integer({ min: 1, max: 2 }),
    sectionCount: fc.integer({ min: 1, max: 3 }),
    barlines: fc.constantFrom(
      ["", "|", "|", "|", "||"],
      ["|:", "|", "::", "|", ":|"],
      ["|:", "|1", "|", ":|2", "||"],
    ),
    titleChinese: fc.constantFrom("", "茉莉花", "春江花月夜（选段）", "渔舟唱晚".repeat(8)),
  })
  .chain(({ handCount, sectionCount, barlines, titleChinese }) => {
    const sections = Array(sectionCount).fill(createSectionArbitrary(barlines));
    const hand = fc.tuple(...sections).map((texts) => `${TIED_OPENING} ${texts.join("\n")}`);
    return fc.tuple(...Array(handCount).fill(hand)).map((hands) =>
      createAbc(hands.map((music, index) => `V:${index + 1}\n${music}`).join("\n"), {
        metre: "2/4",
        header: `%%yanzhu:title-chinese ${titleChinese}`,
      }),
    );
  });
