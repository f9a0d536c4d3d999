import { OMISSIONS } from "../score/omissions.js";
import { addDirection, describeUnsupportedSign, REFUSALS } from "../score/sourceText.js";
import { findTechniqueId } from "../techniques.js";

const ARTICULATIONS = {
  staccato: "staccato",
  wedge: "staccato",
  tenuto: "tenuto",
  accent: "accent",
  umarcato: "accent",
  fermata: "fermata",
  invertedfermata: "fermata",
};
const TECHNIQUE_DECORATIONS = {
  arpeggio: "pa-yin",
  "///": "yao-zhi",
  "////": "yao-zhi",
  "glissando(": "gua-zou",
};
const HAIRPINS = { "crescendo(": "cresc.", "diminuendo(": "dim." };
const SPAN_ENDS = ["crescendo)", "diminuendo)", "glissando)"];
const DYNAMIC_PATTERN = /^(p+|f+|m[pf]|sfz)$/;
const JUMP_PATTERN = /^(segno|coda|fine|dacapo|dacoda|D\.[CS]\..*)$/;
const OTHER_INSTRUMENT_DECORATIONS = ["upbow", "downbow", "breath"];
const FINGER_NUMBER_PATTERN = /^[0-5]$/;
const CHORD_SYMBOL_PATTERN = /^\(?([A-G]([^a-z]|b|m|maj|min|dim|aug|sus|add)*|N\.C\.)$/;

function addDecoration(event, bar, name) {
  if (name in ARTICULATIONS) event.articulations.push(ARTICULATIONS[name]);
  else if (name in TECHNIQUE_DECORATIONS) event.techniqueIds.push(TECHNIQUE_DECORATIONS[name]);
  else if (name in HAIRPINS) event.directions.push(HAIRPINS[name]);
  else if (DYNAMIC_PATTERN.test(name)) event.directions.push(name);
  else if (JUMP_PATTERN.test(name)) bar.problems.push(REFUSALS.jump);
  else if (FINGER_NUMBER_PATTERN.test(name)) bar.omissions.push(OMISSIONS.fingerNumbers);
  else if (OTHER_INSTRUMENT_DECORATIONS.includes(name)) {
    bar.omissions.push(OMISSIONS.otherInstrumentSigns);
  } else if (!SPAN_ENDS.includes(name)) bar.problems.push(describeUnsupportedSign(`!${name}!`));
}

/** Text above a note must be a technique, so that a misspelt id is refused and not printed. */
function addAnnotation(event, bar, text, position) {
  const techniqueId = findTechniqueId(text);
  if (techniqueId) event.techniqueIds.push(techniqueId);
  else if (position === "below") addDirection(event, bar, text);
  else if (position === "default" && CHORD_SYMBOL_PATTERN.test(text)) {
    bar.omissions.push(OMISSIONS.chordSymbols);
  } else bar.problems.push(`unknown technique id "${text}"; write words as "_${text}"`);
}

/** Adds the decorations and annotations of the abcjs `element` to `event`. */
export function addMarkings(event, bar, element) {
  for (const name of element.decoration ?? []) addDecoration(event, bar, name);
  for (const { name, position } of element.chord ?? []) {
    for (const text of name.split("\n")) addAnnotation(event, bar, text, position);
  }
}
