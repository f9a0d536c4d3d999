import { MAX_DIRECTION_LENGTH } from "./limits.js";

const TEXT_FIELDS = [
  "id",
  "title-chinese",
  "title-pinyin",
  "composer-chinese",
  "composer-pinyin",
  "era",
  "kind",
  "licence",
  "tonic",
];
const INTEGER_FIELDS = ["difficulty", "rank"];
const JUMP_PATTERN = /\b(D\. ?[CS]\b|da capo|dal segno|(to|al) coda|al fine)|^(fine|coda)$/i;

/** Messages for constructs that both source formats can hold. */
export const REFUSALS = {
  jump: "D.C., D.S., segno, coda and fine are not supported; use repeats or write the bars out",
  keyChange: "the key changes; a score has one tuning, so use accidentals or split the score",
  tempoChange: "the tempo changes; a score has one tempo, so use words or split the score",
  microtone: "microtones are not supported; write the nearest semitone",
  chordLengths: "the notes of a chord have different lengths; tie the longer ones instead",
  trailingGrace: "grace notes must lead into a note in the same bar; move them before a note",
};

export function describeUnsupportedSign(name) {
  return `${name} is not supported; remove it, or write it out as notes or a technique`;
}

/** Converts `[name, value]` pairs of `yanzhu:` fields to metadata, and lists the unknown names. */
export function readCustomFields(fields) {
  const metadata = {};
  const problems = [];
  for (const [fieldName, fieldValue] of fields) {
    const name = fieldName.toLowerCase();
    const value = fieldValue.trim();
    if (INTEGER_FIELDS.includes(name)) {
      const digits = value.normalize("NFKC");
      metadata[name] = /^\d+$/.test(digits) ? Number(digits) : value;
    } else if (TEXT_FIELDS.includes(name)) {
      metadata[name.replace(/-(.)/g, (_, letter) => letter.toUpperCase())] = value;
    } else {
      const knownNames = [...TEXT_FIELDS, ...INTEGER_FIELDS].join(", ");
      problems.push(`unknown field yanzhu:${name}; expected one of ${knownNames}`);
    }
  }
  return { metadata, problems };
}

export function collapseWhitespace(text) {
  return text?.replace(/\s+/g, " ").trim();
}

/** Adds `text` to the directions of `event`, or a problem to `bar` when it asks for a jump. */
export function addDirection(event, bar, text) {
  const direction = collapseWhitespace(text);
  if (JUMP_PATTERN.test(direction)) bar.problems.push(REFUSALS.jump);
  else if (direction.length > MAX_DIRECTION_LENGTH) {
    bar.problems.push(`a direction has more than ${MAX_DIRECTION_LENGTH} characters`);
  } else if (direction) event.directions.push(direction);
}

/** Parses "1", "1, 2" or "1-3" into the list of passes. */
export function parseEndingNumbers(text) {
  return [...text.matchAll(/(\d{1,2})(?:-(\d{1,2}))?/g)].flatMap(([, first, last = first]) =>
    Array.from({ length: last - first + 1 }, (_, index) => Number(first) + index),
  );
}

export function isSameTempo(first, second) {
  return Math.abs(first.bpm * first.beatQuarters - second.bpm * second.beatQuarters) < 1;
}
