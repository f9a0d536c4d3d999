import { OMISSIONS } from "../score/omissions.js";
import { addDirection, describeUnsupportedSign, REFUSALS } from "../score/sourceText.js";
import { findTechniqueId } from "../techniques.js";

const ARTICULATIONS = {
  accent: ["accent"],
  "strong-accent": ["accent"],
  staccato: ["staccato"],
  staccatissimo: ["staccato"],
  tenuto: ["tenuto"],
  "detached-legato": ["staccato", "tenuto"],
};
const HAIRPINS = { crescendo: "cresc.", diminuendo: "dim." };
/** Ties, slurs and tuplets are read with the rhythm. */
const RHYTHM_NOTATIONS = ["tied", "slur", "tuplet"];
/** Pitches under an octave line are already sounding pitches; the other lines extend words. */
const LINE_DIRECTIONS = ["octave-shift", "dashes", "bracket"];
const OTHER_INSTRUMENT_SIGNS = [
  "pedal",
  "up-bow",
  "down-bow",
  "breath-mark",
  "string",
  "fret",
  "open-string",
];
const FINGER_NUMBER_PATTERN = /^[\d\s()-]*$/;

function addUnsupportedSign(bar, name) {
  if (OTHER_INSTRUMENT_SIGNS.includes(name)) bar.omissions.push(OMISSIONS.otherInstrumentSigns);
  else bar.problems.push(describeUnsupportedSign(`<${name}>`));
}

/** A fingering in letters must be a technique, so that a misspelt id is refused and not omitted. */
function addUnknownFingering(bar, text) {
  if (FINGER_NUMBER_PATTERN.test(text)) bar.omissions.push(OMISSIONS.fingerNumbers);
  else bar.problems.push(`fingering "${text}" is not a technique id; correct or remove it`);
}

function findNotationTechniqueId(notation) {
  if (notation.type === "arpeggiate") return "pa-yin";
  if ((notation.glissandoType ?? notation.slideType) === "start") return "gua-zou";
  if (notation.technical === "harmonic" && !notation.harmonicArtificial) return "fan-yin";
  if (notation.ornament === "tremolo" && !["start", "stop"].includes(notation.tremoloType)) {
    return "yao-zhi";
  }
  return findTechniqueId(notation.text ?? "");
}

/** Adds one child of a note's `<notations>` to `event`, or a problem to `bar`. */
export function addNotation(event, bar, notation) {
  const { type, articulation, ornament, technical, glissandoType, slideType } = notation;
  if (RHYTHM_NOTATIONS.includes(type) || (glissandoType ?? slideType) === "stop") return;
  const techniqueId = findNotationTechniqueId(notation);
  if (techniqueId) event.techniqueIds.push(techniqueId);
  else if (type === "fermata") event.articulations.push("fermata");
  else if (type === "dynamics") event.directions.push(...notation.dynamics);
  else if (articulation in ARTICULATIONS) event.articulations.push(...ARTICULATIONS[articulation]);
  else if (technical === "fingering") addUnknownFingering(bar, notation.text ?? "");
  else if (ornament !== "empty")
    addUnsupportedSign(bar, articulation ?? ornament ?? technical ?? type);
}

/** Words that are all technique names mark those techniques; other words are printed. */
function addWords(event, bar, text) {
  const techniqueIds = text
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(findTechniqueId);
  if (techniqueIds.every(Boolean)) event.techniqueIds.push(...techniqueIds);
  else addDirection(event, bar, text);
}

/** Adds one `<direction-type>` other than a tempo to `event`, or a problem to `bar`. */
export function addDirectionType(event, bar, { kind, text, value, otherDynamics, type }) {
  if (kind === "words" || kind === "rehearsal") addWords(event, bar, text);
  else if (kind === "dynamics") addDirection(event, bar, value ?? otherDynamics ?? "");
  else if (kind === "wedge") addDirection(event, bar, HAIRPINS[type] ?? "");
  else if (kind === "segno" || kind === "coda") bar.problems.push(REFUSALS.jump);
  else if (!LINE_DIRECTIONS.includes(kind)) addUnsupportedSign(bar, kind);
}
