// Each parser returns the value to store, or throws a FieldError whose message users see.
const EARLIEST_BIRTH_YEAR = 1900;
const MAX_EMAIL_LENGTH = 254;
// Excludes the separators that would make a mail header hold several addresses.
const EMAIL_PATTERN = /^[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@(?:[\p{L}\p{N}-]+\.)+[\p{L}\p{N}-]{2,}$/u;
const USERNAME_PATTERN = /^[\p{L}\p{N}_-]{3,30}$/u;

class FieldError extends Error {}

function hasLengthBetween(text, minLength, maxLength) {
  const codePointCount = [...text].length;
  return codePointCount >= minLength && codePointCount <= maxLength;
}

/** Folds case, full-width characters and surrounding spaces in an e-mail address or username. */
export function normalizeLogin(text) {
  return text.normalize("NFKC").trim().toLowerCase();
}

export function parseEmail(text) {
  const email = normalizeLogin(text);
  if (email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email)) return email;
  throw new FieldError("Enter an e-mail address, like name@example.com.");
}

export function parseUsername(text) {
  const username = normalizeLogin(text);
  if (USERNAME_PATTERN.test(username)) return username;
  throw new FieldError("Use 3 to 30 letters or numbers, with no spaces. You can also use - and _.");
}

export function parsePassword(password) {
  if (hasLengthBetween(password, 8, 128)) return password;
  throw new FieldError("Use 8 to 128 characters.");
}

export function parseDisplayName(text) {
  const displayName = text.replace(/[\s\p{Cc}]+/gu, " ").trim();
  if (hasLengthBetween(displayName, 1, 40)) return displayName;
  throw new FieldError("Enter a name of 1 to 40 characters.");
}

export function parseBirthYear(value, now) {
  const digits = String(value).normalize("NFKC").trim();
  const birthYear = Number(digits);
  const currentYear = now.getUTCFullYear();
  if (/^\d{4}$/.test(digits) && birthYear >= EARLIEST_BIRTH_YEAR && birthYear <= currentYear) {
    return birthYear;
  }
  throw new FieldError(`Enter a year from ${EARLIEST_BIRTH_YEAR} to ${currentYear}.`);
}

/** Parses the fields that `input` has. Returns `{ values }`, or `{ errors }` by field name. */
export function parseFields(parsers, input) {
  const values = {};
  const errors = {};
  for (const [fieldName, parseField] of Object.entries(parsers)) {
    if (input[fieldName] === undefined) continue;
    try {
      values[fieldName] = parseField(input[fieldName]);
    } catch (error) {
      if (!(error instanceof FieldError)) throw error;
      errors[fieldName] = error.message;
    }
  }
  return Object.keys(errors).length > 0 ? { errors } : { values };
}
