const NUMBERS_BELOW_TWENTY = (
  "zero one two three four five six seven eight nine ten " +
  "eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen"
).split(" ");
const TENS = "zero ten twenty thirty forty fifty sixty seventy eighty ninety".split(" ");

function spellBelowHundred(value) {
  if (value < 20) return NUMBERS_BELOW_TWENTY[value];
  const tens = TENS[Math.floor(value / 10)];
  return value % 10 === 0 ? tens : `${tens}-${NUMBERS_BELOW_TWENTY[value % 10]}`;
}

/** Spells an integer from 100 to 999: "four hundred and twenty-seven". */
export function spellThreeDigitNumber(value) {
  const hundreds = `${NUMBERS_BELOW_TWENTY[Math.floor(value / 100)]} hundred`;
  return value % 100 === 0 ? hundreds : `${hundreds} and ${spellBelowHundred(value % 100)}`;
}
