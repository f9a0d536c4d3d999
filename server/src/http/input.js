import { ApiError } from "./ApiError.js";
import { createObjectSchema, UUID_SCHEMA } from "./schemas.js";

export const ID_PARAMS_SCHEMA = createObjectSchema({ id: UUID_SCHEMA });
export const INSTANT_SCHEMA = { type: "string", format: "date-time", maxLength: 40 };
/** An instant in a cursor, up to the year 2286. */
export const EPOCH_MS_SCHEMA = { type: "integer", minimum: 0, maximum: 1e13 };
export const TIME_ZONE_SCHEMA = {
  type: "string",
  maxLength: 64,
  description: "The device's IANA time zone, for times in e-mails. An unknown name means UTC.",
};

/** Trims `text`, converts its line ends to LF and replaces unpaired surrogates. */
export function normalizeText(text) {
  return text.toWellFormed().replace(/\r\n?/g, "\n").trim();
}

/** Like `normalizeText`, but refuses text that is only white space. */
export function normalizeRequiredText(fieldName, text) {
  const normalizedText = normalizeText(text);
  if (!normalizedText) throw new ApiError(400, "invalid_request", `${fieldName} must not be blank`);
  return normalizedText;
}

/** The "date-time" format admits values that Date rejects, such as leap seconds. */
export function parseInstant(fieldName, text) {
  const instant = new Date(text);
  if (Number.isNaN(instant.getTime())) {
    const message = `${fieldName} must have the form 2027-03-01T09:00:00Z, received ${text}`;
    throw new ApiError(400, "invalid_request", message);
  }
  return instant;
}

/** Returns the canonical name of `timeZone`, or "UTC" when this runtime does not know it. */
export function resolveTimeZone(timeZone = "UTC") {
  try {
    return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  } catch {
    return "UTC";
  }
}
