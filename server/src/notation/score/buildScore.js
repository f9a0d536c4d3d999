import { NotationError } from "../notationError.js";
import { checkBarLengths, numberBars } from "./barLengths.js";
import { checkEvents } from "./eventChecks.js";
import { resolveKey } from "./keys.js";
import { assertBarCounts, MAX_DIRECTIONS_PER_BAR, MAX_EVENTS_PER_BAR } from "./limits.js";
import { formatMetre, getBeatQuarters, isSupportedMetre } from "./metres.js";
import { isRest } from "./model.js";
import { listOmissionNotices } from "./omissions.js";
import { checkRepeats, getBarOrder, markEndings } from "./repeats.js";

function assertHasNotes(hands) {
  if (!hands.flat().some((bar) => !bar.events.every(isRest))) {
    const problems = [...hands.flat().flatMap((bar) => bar.problems), "the score has no notes"];
    throw new NotationError(problems.map((message) => ({ barNumber: null, message })));
  }
}

function normalizeEvent(event, semitones) {
  return {
    ...event,
    pitches: event.pitches
      .map((pitch) => ({ ...pitch, midi: pitch.midi + semitones }))
      .sort((first, second) => first.midi - second.midi),
    graceMidis: event.graceMidis.map((midi) => midi + semitones),
    techniqueIds: [...new Set(event.techniqueIds)],
    articulations: [...new Set(event.articulations)],
  };
}

/** A repeat sign or ending that is written in either hand applies to both. */
function mergeHands(hands, semitones) {
  return hands[0].map(({ metre }, barIndex) => {
    const handBars = hands.map((bars) => bars[barIndex]);
    return {
      metre,
      hands: handBars.map((bar) => bar.events.map((event) => normalizeEvent(event, semitones))),
      isRepeatStart: handBars.some((bar) => bar.isRepeatStart),
      playCount: Math.max(...handBars.map((bar) => bar.playCount)),
      endingNumbers: handBars.find((bar) => bar.endingNumbers.length > 0)?.endingNumbers ?? [],
      hasDoubleBarline: handBars.some((bar) => bar.hasDoubleBarline),
      problems: handBars.flatMap((bar) => bar.problems),
      omissions: handBars.flatMap((bar) => bar.omissions),
    };
  });
}

/** Returns why the other checks cannot run on `bar`, or undefined. */
function getStructuralProblem({ metre, hands }) {
  if (!metre) return "the bar has no metre; free metre is not supported, so add a time signature";
  if (!isSupportedMetre(metre)) return `metre ${formatMetre(metre)} is not supported`;
  if (hands.some((events) => events.length > MAX_EVENTS_PER_BAR)) {
    return `the bar has more than ${MAX_EVENTS_PER_BAR} notes in one hand`;
  }
  if (hands.flat().flatMap((event) => event.directions).length > MAX_DIRECTIONS_PER_BAR) {
    return `the bar has more than ${MAX_DIRECTIONS_PER_BAR} dynamics and words`;
  }
}

/** Restates `tempo` in a beat of `metre`, so that the metronome's BPM counts its clicks. */
function resolveTempo(tempo, metre) {
  const tempoBeatQuarters = metre ? getBeatQuarters(metre, tempo?.beatQuarters) : 1;
  const tempoBpm = tempo && Math.round((tempo.bpm * tempo.beatQuarters) / tempoBeatQuarters);
  return { tempoBeatQuarters, tempoBpm };
}

function omitBlankValues(values) {
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== undefined && value !== ""),
  );
}

function buildCheckedScore({ hands, problems, tempoBeatQuarters, ...keyOptions }) {
  assertHasNotes(hands);
  assertBarCounts(hands.map((bars) => bars.length));
  const { key, tonicMidi, semitones } = resolveKey(keyOptions);
  const bars = mergeHands(hands, semitones);

  const malformedIndex = bars.findIndex(getStructuralProblem);
  if (malformedIndex !== -1) {
    numberBars(bars.slice(0, malformedIndex));
    const barNumber = (bars[malformedIndex - 1]?.number ?? 0) + 1;
    throw new NotationError([{ barNumber, message: getStructuralProblem(bars[malformedIndex]) }]);
  }

  numberBars(bars);
  markEndings(bars);
  const score = { key, tonicMidi, tempoBeatQuarters, bars, barOrder: getBarOrder(bars) };
  checkBarLengths(bars);
  checkRepeats(bars, score.barOrder);
  checkEvents(score);

  const allProblems = [
    ...problems.map((message) => ({ barNumber: null, message })),
    ...bars.flatMap((bar) => bar.problems.map((message) => ({ barNumber: bar.number, message }))),
  ];
  if (allProblems.length > 0) throw new NotationError(allProblems);
  return score;
}

/**
 * Validates a parser's output and returns `{ metadata, score, notices }`, or throws a NotationError
 * that carries `metadata`. `hands` is SourceBar[][]; `tempo` is `{ bpm, beatQuarters }`; `problems`
 * and `omissions` concern the whole file.
 */
export function buildScore(parsedFile, { transposeToKey } = {}) {
  const { hands, fifths, tempo, problems, omissions = [] } = parsedFile;
  const { tonic, ...fileMetadata } = parsedFile.metadata;
  const { tempoBeatQuarters, tempoBpm } = resolveTempo(tempo, hands[0][0]?.metre);
  const metadata = omitBlankValues({ ...fileMetadata, tempoBpm });
  let score;
  try {
    score = buildCheckedScore({
      hands,
      problems,
      tempoBeatQuarters,
      fifths,
      tonic,
      transposeToKey,
    });
  } catch (error) {
    if (error instanceof NotationError) error.metadata = metadata;
    throw error;
  }
  const notices = listOmissionNotices(score.bars, omissions);
  return { metadata: { ...metadata, key: score.key }, score, notices };
}
