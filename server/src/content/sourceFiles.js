import { readFile, stat } from "node:fs/promises";
import path from "node:path";
import { ImportError } from "./ImportError.js";

/** Reads a regular file. One that exceeds `maxBytes` is refused without being read. */
export async function readFileWithinLimit(filePath, maxBytes) {
  const fileName = path.basename(filePath);
  const stats = await stat(filePath).catch((error) => {
    throw error.code === "ENOENT" ? new ImportError(`${fileName} does not exist`) : error;
  });
  if (!stats.isFile()) throw new ImportError(`${fileName} is not a regular file`);
  if (stats.size === 0) throw new ImportError(`${fileName} is empty`);
  if (stats.size > maxBytes) {
    throw new ImportError(`${fileName} has ${stats.size} bytes; the limit is ${maxBytes}`);
  }
  return readFile(filePath);
}

/** Decodes UTF-8 and removes a byte-order mark. */
export function decodeUtf8(data, fileName) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(data);
  } catch {
    throw new ImportError(`${fileName} is not UTF-8 text; save it with the UTF-8 encoding`);
  }
}
