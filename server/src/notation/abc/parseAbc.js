import abcjs from "abcjs";
import { createFileError } from "../notationError.js";
import { buildScore } from "../score/buildScore.js";
import { assertHandCount } from "../score/limits.js";
import { collapseWhitespace, readCustomFields } from "../score/sourceText.js";
import { splitVoices } from "./splitVoices.js";
import { VoiceReader } from "./voiceReader.js";

const MAX_TEXT_LENGTH = 200_000;
const WARNING_PATTERN = /^Music Line:(\d+):(\d+): (.*?): {2}.*<span[^>]*>(.*?)<\/span>/s;

function parseTune(source) {
  try {
    return abcjs.parseOnly(source)[0];
  } catch {
    // abcjs holds the unfinished note in module state; a barline clears it for the next tune.
    abcjs.parseOnly("K:C\n|");
    throw createFileError("invalid ABC: a chord or field in brackets is empty or malformed");
  }
}

function readVoice(header, music, voiceIndex) {
  // The closing barline makes abcjs emit an unfinished last bar and markings that have no note.
  const source = `${header}${music} |`;
  const tune = parseTune(source);
  const reader = new VoiceReader(source);
  const { tempo } = tune.metaText;
  // The words of the header's tempo are printed once, with the first voice.
  if (tempo)
    reader.readTempo(voiceIndex === 0 ? tempo : { bpm: tempo.bpm, duration: tempo.duration });
  for (const line of tune.lines) if (line.staff) reader.readStaff(line.staff[0]);

  const headerLines = header.split("\n").slice(0, -1);
  const headerProblems = [];
  for (const warning of tune.warnings ?? []) {
    const [, lineNumber, column, message = warning, character] =
      WARNING_PATTERN.exec(warning) ?? [];
    // The engraver writes such a length as tied notes.
    if (message.startsWith("Duration not representable")) continue;
    const cause = `invalid ABC: ${message.replace(/ ignored$/, "")}`;
    if (lineNumber > headerLines.length) {
      reader.addProblem(header.length + Number(column) - 1, `${cause} at "${character}"`);
    } else {
      headerProblems.push(`${cause} in "${headerLines[lineNumber - 1] ?? "the header"}"`);
    }
  }
  return { reader, metaText: tune.metaText, headerProblems };
}

function readTextField(value) {
  return collapseWhitespace([value ?? []].flat().join(" "));
}

/** Parses and validates one ABC tune. Returns `{ metadata, score, notices }` or throws a NotationError. */
export function parseAbc(text, options) {
  if (text.length > MAX_TEXT_LENGTH) {
    throw createFileError(
      `the tune has ${text.length} characters; the limit is ${MAX_TEXT_LENGTH}`,
    );
  }
  const { header, voices, customFields, problems, omissions } = splitVoices(text);
  if (voices.length === 0) throw createFileError("the score has no notes");
  assertHandCount(voices.length);
  const parsedVoices = voices.map((music, voiceIndex) => readVoice(header, music, voiceIndex));
  const [{ reader, metaText, headerProblems }] = parsedVoices;
  const custom = readCustomFields(customFields);
  if (metaText.partOrder) problems.push("a part order (P:) is not supported; use repeats");

  return buildScore(
    {
      metadata: {
        title: readTextField(metaText.title),
        composer: readTextField(metaText.composer),
        source: readTextField(metaText.source),
        description: readTextField(metaText.notes),
        ...custom.metadata,
      },
      hands: parsedVoices.map((voice) => voice.reader.bars),
      fifths: reader.fifths,
      tempo: reader.tempo,
      problems: [...problems, ...headerProblems, ...custom.problems],
      omissions,
    },
    options,
  );
}
