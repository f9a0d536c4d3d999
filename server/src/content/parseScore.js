import { decodeBuffer } from "musicxml-io";
import { parseAbc, parseMusicXml } from "../notation/index.js";
import { ImportError } from "./ImportError.js";
import { parseValues, resolveMetadata } from "./metadata.js";
import { decodeUtf8 } from "./sourceFiles.js";
import { unpackMxl } from "./unpackMxl.js";

function parseNotation({ format, fileName, data }, options) {
  if (format === "abc") return parseAbc(decodeUtf8(data, fileName), options);
  return parseMusicXml(decodeBuffer(format === "mxl" ? unpackMxl(data) : data), options);
}

/** Adds the metadata's problems to those of the music, so that one run lists both. */
function addMetadataProblems(error, givenTexts) {
  if (!error.metadata) return error;
  // Notation always supplies the key, once its other problems are fixed.
  const { messages } = resolveMetadata({ ...error.metadata, key: "D" }, givenTexts);
  error.problems.push(...new ImportError(...messages).problems);
  return error;
}

function parseMusic(input) {
  const { key, techniqueIds, transposeToKey } = parseValues(input.givenTexts).values;
  if (input.format === "scan") {
    if (transposeToKey) throw new ImportError("a scan cannot be transposed");
    return { metadata: {}, score: null, notices: [] };
  }
  if (techniqueIds) {
    throw new ImportError("techniques applies only to scans; mark techniques in the notation");
  }
  let music;
  try {
    music = parseNotation(input, { transposeToKey });
  } catch (error) {
    throw addMetadataProblems(error, input.givenTexts);
  }
  if (key && key !== music.metadata.key) {
    throw new ImportError(
      `key is ${key} but the notation is in ${music.metadata.key}; use --transpose-to to change it`,
    );
  }
  return music;
}

/** Validates a score's input. Returns `{ metadata, isIdDerived, score, notices }`; a scan has no score. */
export function parseScore(input) {
  const { metadata: embeddedValues, score, notices } = parseMusic(input);
  const { metadata, isIdDerived, messages } = resolveMetadata(embeddedValues, input.givenTexts);
  if (messages.length > 0) throw new ImportError(...messages);
  return { metadata, isIdDerived, score, notices };
}
