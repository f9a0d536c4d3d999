import { readdir, stat } from "node:fs/promises";
import path from "node:path";
import { readMetadataFile } from "./metadataFile.js";

/**
 * @typedef {object} Source One score or lesson to import.
 * @property {"abc" | "musicXml" | "mxl" | "scan" | "lesson" | "image" | "other" | "missing"} format
 * @property {string} filePath For a scan, its metadata file.
 * @property {string} [metadataPath]
 * @property {boolean} [isExplicit] The caller named this file, not its directory.
 */

const FORMAT_PATTERNS = {
  lesson: /\.lesson\.yaml$/i,
  scan: /\.ya?ml$/i,
  abc: /\.abc$/i,
  musicXml: /\.(musicxml|xml)$/i,
  mxl: /\.mxl$/i,
  image: /\.(png|jpe?g)$/i,
};
const NOTATION_FORMATS = ["abc", "musicXml", "mxl"];

function getFormat(filePath) {
  const formats = Object.keys(FORMAT_PATTERNS);
  return formats.find((format) => FORMAT_PATTERNS[format].test(filePath)) ?? "other";
}

function removeExtension(filePath) {
  return filePath.slice(0, filePath.length - path.extname(filePath).length);
}

/** Lists the files and subdirectories of `directory` by name, without the hidden ones. */
async function listDirectory(directory) {
  const entries = (await readdir(directory, { withFileTypes: true })).filter(
    (entry) => !entry.name.startsWith("."),
  );
  const getPaths = (isDirectory) =>
    entries
      .filter((entry) => entry.isDirectory() === isDirectory)
      .map((entry) => path.join(directory, entry.name))
      .sort();
  return { filePaths: getPaths(false), subdirectories: getPaths(true) };
}

/** A YAML file with the name of a notation file is its metadata; any other describes a scan. */
function createSources(filePaths) {
  const files = filePaths.map((filePath) => ({ format: getFormat(filePath), filePath }));
  const yamlPaths = new Map(
    files
      .filter(({ format }) => format === "scan")
      .map(({ filePath }) => [removeExtension(filePath), filePath]),
  );
  const sources = files.map((file) =>
    NOTATION_FORMATS.includes(file.format)
      ? { ...file, metadataPath: yamlPaths.get(removeExtension(file.filePath)) }
      : file,
  );
  const pairedPaths = new Set(sources.map(({ metadataPath }) => metadataPath));
  return sources
    .filter(({ filePath }) => !pairedPaths.has(filePath))
    .map((source) =>
      source.format === "scan" ? { ...source, metadataPath: source.filePath } : source,
    );
}

async function findInDirectory(directory) {
  const { filePaths, subdirectories } = await listDirectory(directory);
  const sources = createSources(filePaths);
  for (const subdirectory of subdirectories) sources.push(...(await findInDirectory(subdirectory)));
  return sources;
}

async function findAtPath(inputPath) {
  const stats = await stat(inputPath).catch(() => null);
  if (stats?.isDirectory()) return findInDirectory(inputPath);
  if (!stats) return [{ format: "missing", filePath: inputPath }];
  const { filePaths } = await listDirectory(path.dirname(inputPath));
  return createSources([...new Set([inputPath, ...filePaths])])
    .filter(({ filePath, metadataPath }) => filePath === inputPath || metadataPath === inputPath)
    .map((source) => ({ ...source, isExplicit: true }));
}

/** Removes the images that a scan lists, and those beside a scan whose metadata is unreadable. */
async function removeScanPages(sources) {
  const pagePaths = new Set();
  const failedDirectories = new Set();
  for (const { filePath } of sources.filter(({ format }) => format === "scan")) {
    try {
      for (const pagePath of (await readMetadataFile(filePath)).pagePaths) pagePaths.add(pagePath);
    } catch {
      // The import of this scan reports the error.
      failedDirectories.add(path.dirname(filePath));
    }
  }
  return sources.filter(
    ({ format, filePath }) =>
      format !== "image" ||
      !(pagePaths.has(filePath) || failedDirectories.has(path.dirname(filePath))),
  );
}

/** Returns each Source among the files and directory trees in `inputPaths`, once. */
export async function findSources(inputPaths) {
  const sourcesByPath = new Map();
  for (const inputPath of inputPaths) {
    for (const source of await findAtPath(path.resolve(inputPath))) {
      sourcesByPath.set(source.filePath, source);
    }
  }
  return removeScanPages([...sourcesByPath.values()]);
}
