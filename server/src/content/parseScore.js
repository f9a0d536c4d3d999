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

/** Validates a score's input. Returns `{ metadata, score }`; `score` is null for a scan. */
export function parseScore(input) {
  const { values } = parseValues(input.givenTexts);
  if (input.format === "scan") {
    if (values.transposeToKey) throw new ImportError("a scan cannot be transposed");
    return { metadata: resolveMetadata({}, input.givenTexts), score: null };
  }
  if (values.techniqueIds) {
    throw new ImportError("techniques applies only to scans; mark techniques in the notation");
  }
  const { metadata, score } = parseNotation(input, { transposeToKey: values.transposeToKey });
  if (values.key && values.key !== metadata.key) {
    throw new ImportError(
      `key is ${values.key} but the notation is in ${metadata.key}; use --transpose-to to change it`,
    );
  }
  return { metadata: resolveMetadata(metadata, input.givenTexts), score };
}
