import path from "node:path";
import { parse } from "yaml";
import { ImportError } from "./ImportError.js";
import { MAX_METADATA_BYTES, MAX_PAGE_COUNT } from "./limits.js";
import { METADATA_FIELDS } from "./metadataFields.js";
import { decodeUtf8, readFileWithinLimit } from "./sourceFiles.js";

// Every scalar but null stays text, so that the title "1.10" is not read as a number.
const YAML_OPTIONS = { schema: "failsafe", customTags: ["null"], logLevel: "error" };

/** Makes "Title Chinese", "title_chinese" and "titleChinese" equal to "title-chinese". */
function normaliseKey(key) {
  return key
    .toLowerCase()
    .replace(/[\s_-]/g, "")
    .replace("license", "licence");
}

const PROPERTIES_BY_KEY = new Map([
  ["pages", "pages"],
  ...Object.entries(METADATA_FIELDS).flatMap(([property, { name }]) => [
    [normaliseKey(name), property],
    [normaliseKey(property), property],
  ]),
]);

function parseMapping(text, fileName) {
  let document;
  try {
    document = parse(text.replace(/\r\n?/g, "\n"), YAML_OPTIONS);
  } catch (error) {
    throw new ImportError(`${fileName} is not valid YAML: ${error.message.split(":\n")[0]}`);
  }
  if (document?.constructor !== Object) {
    throw new ImportError(`${fileName} must consist of "name: value" lines`);
  }
  return document;
}

function isValidValue(property, value) {
  const isListAllowed = property === "pages" || property === "techniqueIds";
  if (isListAllowed && Array.isArray(value)) return value.every((item) => typeof item === "string");
  return value === null || typeof value === "string";
}

function resolvePagePaths(pageNames, directory) {
  if (pageNames.length > MAX_PAGE_COUNT) {
    throw new ImportError(`pages lists ${pageNames.length} files; the limit is ${MAX_PAGE_COUNT}`);
  }
  return pageNames.map((pageName) => {
    const pagePath = path.resolve(directory, pageName.trim().replaceAll("\\", "/"));
    if (path.relative(directory, pagePath).split(path.sep)[0] === "..") {
      throw new ImportError(`page ${pageName} is outside the metadata file's directory`);
    }
    return pagePath;
  });
}

/** Reads a YAML metadata file. Returns its unvalidated `values` and the paths of its `pages`. */
export async function readMetadataFile(filePath) {
  const fileName = path.basename(filePath);
  const text = decodeUtf8(await readFileWithinLimit(filePath, MAX_METADATA_BYTES), fileName);
  const fields = {};
  const messages = [];
  for (const [key, value] of Object.entries(parseMapping(text, fileName))) {
    const property = PROPERTIES_BY_KEY.get(normaliseKey(key));
    if (!property) {
      const names = Object.values(METADATA_FIELDS).map(({ name }) => name);
      messages.push(`${fileName} has the unknown key "${key}"; use pages, ${names.join(", ")}`);
    } else if (property in fields) {
      messages.push(`${fileName} sets "${key}" twice`);
    } else if (!isValidValue(property, value)) {
      messages.push(`"${key}" in ${fileName} must be text; put the value in quotation marks`);
    } else {
      fields[property] = value;
    }
  }
  if (messages.length > 0) throw new ImportError(...messages);

  const { pages, ...values } = fields;
  return { values, pagePaths: resolvePagePaths([pages ?? []].flat(), path.dirname(filePath)) };
}
