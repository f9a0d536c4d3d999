/** A birth year gives two possible ages; this assumes the younger. */
export function isUnder16(birthYear, now) {
  return now.getUTCFullYear() - birthYear <= 16;
}
