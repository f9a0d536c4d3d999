// musicxml-io discards these elements without an error. Programs export custom symbols as them.
const UNREAD_NAMES = "other-notation|other-articulation|other-ornament|symbol|pf|sfzp|n";
const TAG_PATTERN = new RegExp(
  `<!--[^]*?(?:-->|$)|<(part|measure|other-direction(?=\\s[^<>]*smufl=)|${UNREAD_NAMES})[\\s/>]`,
  "g",
);

/** Returns `{ measureIndex, name }` for each sign in `xmlText` that the parsed document lacks. */
export function listUnreadSigns(xmlText) {
  const signs = [];
  let measureIndex = 0;
  for (const [, name] of xmlText.matchAll(TAG_PATTERN)) {
    if (name === "part") measureIndex = -1;
    else if (name === "measure") measureIndex += 1;
    else if (name) signs.push({ measureIndex, name });
  }
  return signs;
}
