/** Text and signs that change no note and that a guzheng page has no use for. */
export const OMISSIONS = {
  lyrics: "lyrics",
  chordSymbols: "chord symbols",
  fingerNumbers: "finger numbers",
  otherInstrumentSigns: "signs for other instruments (pedal, bowing, breath, string, fret)",
};

/**
 * Returns one `{ barNumber, message }` per kind of omission, at its first bar, so that nothing is
 * omitted silently. `fileOmissions` belong to no bar.
 */
export function listOmissionNotices(bars, fileOmissions) {
  return Object.values(OMISSIONS).flatMap((omission) => {
    const firstBar = bars.find((bar) => bar.omissions.includes(omission));
    if (!firstBar && !fileOmissions.includes(omission)) return [];
    const scope = firstBar ? "here and in any later bar " : "";
    return { barNumber: firstBar?.number ?? null, message: `${omission} ${scope}are omitted` };
  });
}
