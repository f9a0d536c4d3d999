import { strFromU8, unzipSync } from "fflate";
import { ImportError } from "./ImportError.js";
import { MAX_METADATA_BYTES, MAX_MUSIC_XML_BYTES } from "./limits.js";

const CONTAINER_PATH = "META-INF/container.xml";
const ROOT_FILE_PATTERN = /<rootfile\s[^>]*?full-path\s*=\s*(["'])(.*?)\1/;
const XML_ENTITIES = { amp: "&", apos: "'", quot: '"', lt: "<", gt: ">" };

/** fflate allocates an entry's declared size and never more, so that size bounds the memory. */
function extractEntry(archive, entryPath, maxBytes) {
  let isFound = false;
  function isRequestedEntry({ name, originalSize }) {
    if (isFound || name !== entryPath) return false;
    if (originalSize > maxBytes) {
      throw new ImportError(`${name} unpacks to ${originalSize} bytes; the limit is ${maxBytes}`);
    }
    isFound = true;
    return true;
  }

  let entries;
  try {
    entries = unzipSync(archive, { filter: isRequestedEntry });
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError(`the file is not a valid .mxl archive: ${error.message}`);
  }
  if (!isFound) throw new ImportError(`the archive has no ${entryPath}`);
  return entries[entryPath];
}

/** Returns the bytes of the score in a compressed MusicXML file. No other entry is unpacked. */
export function unpackMxl(archive) {
  const container = strFromU8(extractEntry(archive, CONTAINER_PATH, MAX_METADATA_BYTES));
  const rootPath = ROOT_FILE_PATTERN.exec(container)?.[2];
  if (!rootPath) throw new ImportError(`${CONTAINER_PATH} names no root file`);
  const entryPath = rootPath.replace(/&(\w+);/g, (entity, name) => XML_ENTITIES[name] ?? entity);
  return Buffer.from(extractEntry(archive, entryPath, MAX_MUSIC_XML_BYTES));
}
