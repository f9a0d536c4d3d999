import { createHash } from "node:crypto";
import path from "node:path";
import { ENGRAVER_VERSION } from "../notation/version.js";
import { ImportError } from "./ImportError.js";
import { MAX_ABC_BYTES, MAX_MUSIC_XML_BYTES, MAX_MXL_BYTES, MAX_SCAN_BYTES } from "./limits.js";
import { cleanValues } from "./metadata.js";
import { readMetadataFile } from "./metadataFile.js";
import { readFileWithinLimit } from "./sourceFiles.js";

/** Increment when unchanged files must be imported again, as after a change to searchText. */
const IMPORTER_VERSION = 1;

const MAX_BYTES_BY_FORMAT = {
  abc: MAX_ABC_BYTES,
  musicXml: MAX_MUSIC_XML_BYTES,
  mxl: MAX_MXL_BYTES,
};

const REFUSALS_BY_FORMAT = {
  missing: "no such file or directory",
  image: 'no metadata file lists this image; add it to "pages" in a .yaml file and import that',
  lesson: "the file is a lesson, not a score",
  other: "unsupported file type; expected .abc, .musicxml, .xml, .mxl or .yaml",
};

function assertPagesMatchFormat(format, pagePaths) {
  if (format === "scan" && pagePaths.length === 0) {
    throw new ImportError(
      'pages is missing; list the scanned images under "pages", or give this file the name of the notation file that it describes',
    );
  }
  if (format !== "scan" && pagePaths.length > 0) {
    throw new ImportError("the metadata file of a notation file must not list pages");
  }
}

/**
 * Reads a score's files without parsing the music. `givenTexts` is the metadata file's values with
 * `overrides` applied. `inputHash` changes whenever the result of an import can change.
 */
export async function readScoreInput({ format, filePath, metadataPath }, overrides = {}) {
  if (format in REFUSALS_BY_FORMAT) throw new ImportError(REFUSALS_BY_FORMAT[format]);
  const { values = {}, pagePaths = [] } = metadataPath ? await readMetadataFile(metadataPath) : {};
  assertPagesMatchFormat(format, pagePaths);

  const fileName = path.basename(filePath).normalize("NFC");
  const givenTexts = { ...cleanValues(values), ...cleanValues(overrides) };
  const hash = createHash("sha256");
  hash.update(JSON.stringify([IMPORTER_VERSION, ENGRAVER_VERSION, fileName, givenTexts]));

  const data =
    format === "scan" ? null : await readFileWithinLimit(filePath, MAX_BYTES_BY_FORMAT[format]);
  if (data) hash.update(data);
  for (const pagePath of pagePaths) {
    hash.update(await readFileWithinLimit(pagePath, MAX_SCAN_BYTES));
  }
  return { format, filePath, fileName, data, pagePaths, givenTexts, inputHash: hash.digest("hex") };
}
