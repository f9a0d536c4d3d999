import { startAudioTicker } from "./audioTicker.js";
import { startBarLoop } from "./barLoop.js";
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
import { CLICK_DURATION_SEC } from "./clickSounds.js";
import { getNextTrainerBpm } from "./tempo.js";

/** A loop never stops closer than this to the start of one of its clicks. */
const ONSET_MARGIN_SEC = 0.002;

/**
 * Creates a metronome that loops one rendered bar on the audio thread, so a steady tempo needs no
 * JavaScript. Each change of settings starts a new segment with its own loop.
 *
 * @param {object} options
 * @param {BaseAudioContext} options.audioContext
 * @param {(bpm: number) => void} [options.onTempoChange] Reports each step of the speed trainer.
 * @param {typeof startAudioTicker} [options.startTicker]
 */
export function createMetronome({ audioContext, onTempoChange, startTicker = startAudioTicker }) {
  const segments = [];
  let stopTicker = null;

  /** `completedBarCount` is the number of bars already played towards the next trainer step. */
  function appendSegment({ settings, startTime, startBeat, completedBarCount, isTrainerStep }) {
    const segment = {
      settings,
      startTime,
      startBeat,
      completedBarCount,
      beatsPerSecond: settings.bpm / 60,
      isStepUnreported: isTrainerStep,
      loop: null,
    };
    if (!settings.isMuted) {
      // Starting at a click's onset, not at startBeat, avoids replaying the tail of the last one.
      const clickIndex = Math.ceil(startBeat * settings.subdivision);
      const clickTime = getTimeAtBeat(segment, clickIndex / settings.subdivision);
      segment.loop = startBarLoop(audioContext, { settings, clickIndex, startTime: clickTime });
    }
    segments.push(segment);
  }

  function stopLoop(segment) {
    segment.loop?.stopAt(audioContext.currentTime);
  }

  function removeSegmentsFrom(index) {
    segments.splice(index).forEach(stopLoop);
  }

  function removeFinishedSegments() {
    const { currentTime } = audioContext;
    segments.slice(0, segments.indexOf(findSegment(currentTime))).forEach(stopLoop);
    segments.splice(0, segments.indexOf(findSegment(currentTime - HISTORY_SEC)));
  }

  function findSegment(time) {
    return segments[Math.max(0, findSegmentIndex(segments, time))];
  }

  /** Returns the earliest time that can be scheduled and that falls between two clicks. */
  function getChangeTime() {
    const time = audioContext.currentTime + SCHEDULING_LEAD_SEC;
    const segment = findSegment(time + ONSET_MARGIN_SEC);
    const { subdivision } = segment.settings;
    const clickIndex = Math.floor(getBeatAt(segment, time + ONSET_MARGIN_SEC) * subdivision);
    const clickEndTime = getTimeAtBeat(segment, clickIndex / subdivision) + CLICK_DURATION_SEC;
    return Math.max(time, clickEndTime, segment.startTime);
  }

  /** Appends the speed trainer's next step when it is due within the look-ahead. */
  function scheduleTrainerStep() {
    const segment = segments.at(-1);
    const { bpm, beatsPerBar, speedTrainer } = segment.settings;
    const nextBpm = getNextTrainerBpm(bpm, speedTrainer);
    if (nextBpm === bpm) return false;

    // A step that a stall has made late moves to the next bar line.
    const earliestBeat = getBeatAt(segment, audioContext.currentTime + SCHEDULING_LEAD_SEC);
    const barCount = Math.max(
      1,
      speedTrainer.intervalCount - segment.completedBarCount,
      Math.ceil(earliestBeat / beatsPerBar),
    );
    const startTime = getTimeAtBeat(segment, barCount * beatsPerBar);
    if (startTime > audioContext.currentTime + CLICK_LOOKAHEAD_SEC) return false;

    segment.loop?.muteFrom(startTime - ONSET_MARGIN_SEC);
    const settings = { ...segment.settings, bpm: nextBpm };
    appendSegment({ settings, startTime, startBeat: 0, completedBarCount: 0, isTrainerStep: true });
    return true;
  }

  function advanceSchedule() {
    if (segments.length === 0) return;
    while (scheduleTrainerStep());
    removeFinishedSegments();
    const segment = findSegment(audioContext.currentTime);
    if (segment.isStepUnreported) {
      segment.isStepUnreported = false;
      onTempoChange?.(segment.settings.bpm);
    }
  }

  /** Runs the ticker only while the speed trainer is on. */
  function updateTicker() {
    if (segments.at(-1)?.settings.speedTrainer) {
      stopTicker ??= startTicker(audioContext, advanceSchedule);
    } else {
      stopTicker?.();
      stopTicker = null;
    }
  }

  function stopPlayback() {
    removeSegmentsFrom(0);
    updateTicker();
  }

  /** Starts on beat 1. Omitted fields of `settings` take their DEFAULT_CLICK_SETTINGS value. */
  function startPlayback(settings) {
    const mergedSettings = mergeClickSettings(DEFAULT_CLICK_SETTINGS, settings);
    stopPlayback();
    const startTime = audioContext.currentTime + SCHEDULING_LEAD_SEC;
    appendSegment({ settings: mergedSettings, startTime, startBeat: 0, completedBarCount: 0 });
    updateTicker();
    advanceSchedule();
  }

  /** Applies `changes` at once and keeps the position in the beat. Does nothing when stopped. */
  function updateSettings(changes) {
    if (segments.length === 0) return;
    const startTime = getChangeTime();
    const previous = findSegment(startTime);
    const settings = mergeClickSettings(previous.settings, changes);
    const beat = getBeatAt(previous, startTime);
    const beatInBar = beat % previous.settings.beatsPerBar;
    const elapsedBarCount = Math.floor(beat / previous.settings.beatsPerBar);
    const isIntervalContinued =
      previous.settings.speedTrainer && settings.bpm === previous.settings.bpm;

    removeSegmentsFrom(segments.indexOf(previous) + 1);
    previous.loop?.stopAt(startTime);
    appendSegment({
      settings,
      startTime,
      // A beat past the end of a shortened bar becomes its last beat.
      startBeat: Math.min(beatInBar, settings.beatsPerBar - 1 + (beatInBar % 1)),
      completedBarCount: isIntervalContinued ? previous.completedBarCount + elapsedBarCount : 0,
      isTrainerStep: previous.isStepUnreported,
    });
    previous.isStepUnreported = false;
    updateTicker();
    advanceSchedule();
  }

  /** @returns {import("./beatSchedule.js").BeatSegment[]} */
  function getBeatSchedule() {
    return segments.map(({ startTime, startBeat, beatsPerSecond, settings }) => ({
      startTime,
      startBeat,
      beatsPerSecond,
      beatCount: settings.beatsPerBar,
      bpm: settings.bpm,
    }));
  }

  /** Returns `{ beatIndex, beatFraction, beatCount, bpm }` on the audio clock, or null. */
  function getBeatPosition() {
    return getBeatPositionAt(getBeatSchedule(), audioContext.currentTime);
  }

  return { startPlayback, updateSettings, stopPlayback, getBeatPosition, getBeatSchedule };
}
