import { startAudioTicker } from "./audioTicker.js";
import { SCHEDULING_LEAD_SEC } from "./beatSchedule.js";
import { RING_OUT_SEC, createEventQueue } from "./eventQueue.js";
import { expandNotesToPlucks } from "./notePlucks.js";

/** Creates a player that sounds a score's notes once, with no count-in and no clicks. */
export function createMelodyPlayer({ audioContext, onEnded, startTicker = startAudioTicker }) {
  let eventQueue = null;
  let stopTicker = null;

  function stopPlayback() {
    if (!eventQueue) return;
    stopTicker();
    eventQueue.stopAll();
    eventQueue = null;
  }

  /** `playback` needs only `notes` and `tempoBeatQuarters`. */
  function startPlayback({ sampler, key, tempoBpm, playback }) {
    stopPlayback();
    const secondsPerQuarter = 60 / (tempoBpm * playback.tempoBeatQuarters);
    const plucks = expandNotesToPlucks(playback.notes, { key, secondsPerQuarter });
    // An ornament on the first note comes before the score's time 0.
    const earliestOffsetSec = plucks.reduce((min, pluck) => Math.min(min, pluck.offsetSec), 0);
    const endQuarters = playback.notes.reduce(
      (max, note) => Math.max(max, note.startQuarters + note.durationQuarters),
      0,
    );
    const originTime = audioContext.currentTime + SCHEDULING_LEAD_SEC - earliestOffsetSec;
    const endTime = originTime + endQuarters * secondsPerQuarter + RING_OUT_SEC;

    function advanceSchedule() {
      if (!eventQueue) return;
      eventQueue.dispatchDueEvents();
      if (audioContext.currentTime < endTime) return;
      stopPlayback();
      onEnded?.();
    }

    eventQueue = createEventQueue({ audioContext, getSampler: () => sampler });
    eventQueue.addEvents(
      plucks.map(({ offsetSec, ...pluck }) => ({ time: originTime + offsetSec, pluck })),
    );
    stopTicker = startTicker(audioContext, advanceSchedule);
    advanceSchedule();
  }

  return { startPlayback, stopPlayback };
}
