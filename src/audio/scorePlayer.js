import { startAudioTicker } from "./audioTicker.js";
import {
  CLICK_LOOKAHEAD_SEC,
  HISTORY_SEC,
  SCHEDULING_LEAD_SEC,
  findSegmentIndex,
  getBeatAt,
  getBeatPositionAt,
  getTimeAtBeat,
} from "./beatSchedule.js";
import { DEFAULT_CLICK_SETTINGS, mergeClickSettings } from "./clickSettings.js";
import { getClickLevel } from "./clickSounds.js";
import { RING_OUT_SEC, createEventQueue } from "./eventQueue.js";
import { expandNotesToPlucks } from "./notePlucks.js";
import { QUARTERS_EPSILON, planPerformance } from "./scoreSpans.js";
import { getNextTrainerBpm } from "./tempo.js";

const DEFAULT_SETTINGS = { ...DEFAULT_CLICK_SETTINGS, sampler: null };

/** Makes an event that coincides with a change of tempo fall on one side of it. */
const TIME_EPSILON_SEC = 1e-7;

/** Keeps a chord on an accented click from clipping. */
const MELODY_GAIN = 0.8;

const getEndBeat = ({ span }) => (span.offsetQuarters + span.lengthQuarters) / span.beatQuarters;
const getEndTime = (segment) => getTimeAtBeat(segment, getEndBeat(segment));

function buildClickEvents(segment, settings) {
  if (settings.isMuted) return [];
  const { subdivision, sound } = settings;
  const firstIndex = Math.ceil((segment.startBeat - QUARTERS_EPSILON) * subdivision);
  const endIndex = Math.ceil((getEndBeat(segment) - QUARTERS_EPSILON) * subdivision);
  return Array.from({ length: Math.max(0, endIndex - firstIndex) }, (_, index) => ({
    time: getTimeAtBeat(segment, (firstIndex + index) / subdivision),
    click: { sound, level: getClickLevel(firstIndex + index, settings) },
  }));
}

function buildPluckEvents({ span, spanIndex, startTime, beatsPerSecond }, key) {
  const secondsPerQuarter = 1 / (beatsPerSecond * span.beatQuarters);
  const options = { key, secondsPerQuarter, originQuarters: span.startQuarters };
  return expandNotesToPlucks(span.notes, options).map(({ offsetSec, ...pluck }) => ({
    time: startTime + offsetSec,
    spanIndex,
    pluck: { ...pluck, gain: pluck.gain * MELODY_GAIN },
  }));
}

/**
 * Creates a player for an engraved score: a count-in, clicks in the score's own metre, and the
 * melody. Every time is computed on the audio clock, so late ticks cause no drift.
 *
 * Its settings are the metronome's without `beatsPerBar`, plus `sampler` (null for no melody).
 * `speedTrainer.intervalCount` counts passes of the loop.
 *
 * @param {object} options
 * @param {BaseAudioContext} options.audioContext
 * @param {(bpm: number) => void} [options.onTempoChange] Reports each step of the speed trainer.
 * @param {() => void} [options.onEnded] Called after the last bar of a performance with no loop.
 * @param {typeof startAudioTicker} [options.startTicker]
 */
export function createScorePlayer({
  audioContext,
  onTempoChange,
  onEnded,
  startTicker = startAudioTicker,
}) {
  let settings = DEFAULT_SETTINGS;
  let score = null;
  let plan = null;
  let segments = [];
  let stopTicker = null;
  const eventQueue = createEventQueue({ audioContext, getSampler: () => settings.sampler });

  /** `spanIndex` counts spans from the count-in, through every pass. */
  function getSpan(spanIndex) {
    const { firstPass, laterPass } = plan;
    if (spanIndex < firstPass.length) return firstPass[spanIndex];
    return laterPass[(spanIndex - firstPass.length) % laterPass.length];
  }

  function isPassStart(spanIndex) {
    const laterIndex = spanIndex - plan.firstPass.length;
    return laterIndex >= 0 && laterIndex % plan.laterPass.length === 0;
  }

  /** `fields` holds spanIndex, startTime, bpm and completedPassCount, and may hold startBeat. */
  function createSegment(fields) {
    const span = getSpan(fields.spanIndex);
    const beatsPerSecond = (fields.bpm * score.playback.tempoBeatQuarters) / 60 / span.beatQuarters;
    return { startBeat: span.offsetQuarters / span.beatQuarters, ...fields, span, beatsPerSecond };
  }

  function appendSpan(fields) {
    const segment = createSegment(fields);
    segments.push(segment);
    eventQueue.addEvents([
      ...buildClickEvents(segment, settings),
      ...buildPluckEvents(segment, score.key),
    ]);
  }

  function appendSpanAfter(previous) {
    const spanIndex = previous.spanIndex + 1;
    const isPassCounted = settings.speedTrainer && isPassStart(spanIndex);
    const passCount = previous.completedPassCount + (isPassCounted ? 1 : 0);
    const isStep = isPassCounted && passCount >= settings.speedTrainer.intervalCount;
    appendSpan({
      spanIndex,
      startTime: getEndTime(previous),
      bpm: isStep ? getNextTrainerBpm(previous.bpm, settings.speedTrainer) : previous.bpm,
      completedPassCount: isStep ? 0 : passCount,
    });
  }

  function findSegment(time) {
    return segments[Math.max(0, findSegmentIndex(segments, time))];
  }

  function advanceSchedule() {
    if (!plan) return;
    const { currentTime } = audioContext;
    while (
      getSpan(segments.at(-1).spanIndex + 1) &&
      getEndTime(segments.at(-1)) < currentTime + CLICK_LOOKAHEAD_SEC
    ) {
      appendSpanAfter(segments.at(-1));
    }
    segments.splice(0, segments.indexOf(findSegment(currentTime - HISTORY_SEC)));
    eventQueue.dispatchDueEvents();

    const { bpm } = findSegment(currentTime + SCHEDULING_LEAD_SEC);
    if (bpm !== settings.bpm) {
      settings = { ...settings, bpm };
      onTempoChange?.(bpm);
    }
    if (currentTime >= getEndTime(segments.at(-1)) + (settings.sampler ? RING_OUT_SEC : 0)) {
      stopPlayback();
      onEnded?.();
    }
  }

  function stopPlayback() {
    if (!plan) return;
    stopTicker();
    eventQueue.stopAll();
    plan = null;
    segments = [];
  }

  /**
   * @param {object} options The settings, and these fields:
   * @param {{ key: string, playback: object }} options.score
   * @param {number} [options.startOrderIndex] An index into `playback.barOrder`.
   * @param {{ firstBarIndex: number, lastBarIndex: number } | null} [options.loop]
   */
  function startPlayback({ score: nextScore, startOrderIndex, loop, ...nextSettings }) {
    stopPlayback();
    settings = mergeClickSettings(DEFAULT_SETTINGS, nextSettings);
    score = nextScore;
    plan = planPerformance(score.playback, { startOrderIndex, loop });
    const startTime = audioContext.currentTime + SCHEDULING_LEAD_SEC;
    appendSpan({ spanIndex: 0, startTime, bpm: settings.bpm, completedPassCount: 0 });
    stopTicker = startTicker(audioContext, advanceSchedule);
    advanceSchedule();
  }

  /** Applies `changes` at once and keeps the position in the score. Does nothing when stopped. */
  function updateSettings(changes) {
    if (!plan) return;
    const startTime = audioContext.currentTime + SCHEDULING_LEAD_SEC;
    const previous = findSegment(startTime);
    const nextSettings = mergeClickSettings({ ...settings, bpm: previous.bpm }, changes);
    const cancelledEvents = eventQueue.cancelEventsFrom(startTime - TIME_EPSILON_SEC);
    if (!nextSettings.sampler) settings.sampler?.stopAll();
    // While `changes` leaves the tempo alone, advanceSchedule still reports a pending trainer step.
    settings = {
      ...nextSettings,
      bpm: changes.bpm === undefined ? settings.bpm : nextSettings.bpm,
    };

    const segment = createSegment({
      spanIndex: previous.spanIndex,
      startTime,
      startBeat: getBeatAt(previous, startTime),
      bpm: nextSettings.bpm,
      completedPassCount: nextSettings.bpm === previous.bpm ? previous.completedPassCount : 0,
    });
    segments.splice(segments.indexOf(previous) + 1, segments.length, segment);

    // Later spans are built again. The plucks of this and earlier spans move to the new tempo.
    const timeScale = previous.bpm / segment.bpm;
    const pluckEvents = cancelledEvents
      .filter((event) => event.pluck && event.spanIndex <= segment.spanIndex)
      .map((event) => ({ ...event, time: startTime + (event.time - startTime) * timeScale }));
    const clickEvents = buildClickEvents(segment, settings).filter(
      (event) => event.time >= startTime - TIME_EPSILON_SEC,
    );
    eventQueue.addEvents([...clickEvents, ...pluckEvents]);
    advanceSchedule();
  }

  /** Returns beat segments that also hold barIndex, orderIndex, nextBarIndex and isCountIn. */
  function getBeatSchedule() {
    return segments.map((segment) => ({
      startTime: segment.startTime,
      startBeat: segment.startBeat,
      endTime: getEndTime(segment),
      beatsPerSecond: segment.beatsPerSecond,
      beatCount: segment.span.beatCount,
      bpm: segment.bpm,
      barIndex: segment.span.barIndex,
      orderIndex: segment.span.orderIndex,
      nextBarIndex: getSpan(segment.spanIndex + 1)?.barIndex ?? null,
      isCountIn: segment.span.isCountIn,
    }));
  }

  function getBeatPosition() {
    return getBeatPositionAt(getBeatSchedule(), audioContext.currentTime);
  }

  return { startPlayback, updateSettings, stopPlayback, getBeatPosition, getBeatSchedule };
}
