import { normaliseSearchText } from "../modules/scores/searchTerms.js";
import { METADATA_FIELDS } from "./metadataFields.js";

const MAX_QUOTED_LENGTH = 60;

/** Converts each value to trimmed text, and omits the blank ones. */
export function cleanValues(values) {
  const entries = Object.entries(values).map(([property, value]) => [
    property,
    String(value ?? "")
      .normalize("NFC")
      .replace(/\s+/g, " ")
      .trim(),
  ]);
  return Object.fromEntries(entries.filter(([, text]) => text !== ""));
}

/** Returns `{ values, messages }`: the parsed `texts`, and a message for each invalid one. */
export function parseValues(texts) {
  const values = {};
  const messages = [];
  for (const [property, { name, description, parseValue }] of Object.entries(METADATA_FIELDS)) {
    const text = texts[property];
    if (text === undefined) continue;
    values[property] = parseValue(text);
    if (values[property] === undefined) {
      const quotedText = JSON.stringify(text.slice(0, MAX_QUOTED_LENGTH));
      messages.push(`${name} must be ${description}, received ${quotedText}`);
    }
  }
  return { values, messages };
}

/** A title that is not wholly in Latin letters gives no id, since part of it would be lost. */
function deriveId(title = "") {
  const text = normaliseSearchText(title);
  if (/(?![a-z])\p{L}/u.test(text)) return undefined;
  return METADATA_FIELDS.id.parseValue(text.match(/[a-z0-9]+/g)?.join("-") ?? "");
}

/**
 * Merges the metadata in a notation file with `givenTexts`, which take precedence, and applies the
 * defaults. Returns `{ metadata, isIdDerived, messages }`, with a message for every invalid value
 * and every missing option.
 */
export function resolveMetadata(embeddedValues, givenTexts) {
  const texts = { ...cleanValues(embeddedValues), ...givenTexts };
  const isIdDerived = texts.id === undefined;
  texts.id ??= deriveId(texts.title) ?? deriveId(texts.titlePinyin);
  const { values, messages } = parseValues(texts);

  const metadata = {};
  for (const [property, { name, description, defaultValue }] of Object.entries(METADATA_FIELDS)) {
    metadata[property] = values[property] ?? defaultValue;
    const isDerivedLater = property === "id" && texts.title === undefined;
    if (texts[property] === undefined && defaultValue === undefined && !isDerivedLater) {
      messages.push(`${name} is missing; pass --${name} <${description}>`);
    }
  }
  return { metadata, isIdDerived, messages };
}
