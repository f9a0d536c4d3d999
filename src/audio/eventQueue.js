import { CLICK_LOOKAHEAD_SEC } from "./beatSchedule.js";
import { CLICK_DURATION_SEC, getClickSamples } from "./clickSounds.js";
import { disposeSourceAfter } from "./sourceDisposal.js";

/** It exceeds a 1 s stall, and is short because each scheduled pluck holds a copy of its sample. */
const PLUCK_LOOKAHEAD_SEC = 1.5;

/** The last note rings this long past the final bar line. */
export const RING_OUT_SEC = 1.2;

/**
 * Holds timed events, and hands each to the audio thread once it is within its look-ahead.
 * An event is `{ time, click: { sound, level } }` or `{ time, pluck }`; other fields are kept.
 *
 * `getSampler()` returns the sampler for plucks, or null to leave them silent.
 */
export function createEventQueue({ audioContext, getSampler }) {
  const clickBuffers = new Map();
  let events = [];

  function getClickBuffer({ sound, level }) {
    const samples = getClickSamples(sound, level, audioContext.sampleRate);
    if (!clickBuffers.has(samples)) {
      const buffer = audioContext.createBuffer(1, samples.length, audioContext.sampleRate);
      buffer.copyToChannel(samples, 0, 0);
      clickBuffers.set(samples, buffer);
    }
    return clickBuffers.get(samples);
  }

  function dispatchEvent(event) {
    event.isDispatched = true;
    if (event.pluck) {
      getSampler()?.pluckString({ ...event.pluck, startTime: event.time });
      return;
    }
    event.source = audioContext.createBufferSource();
    event.source.buffer = getClickBuffer(event.click);
    event.source.connect(audioContext.destination);
    event.source.start(event.time);
  }

  function releaseSource({ source, time }) {
    if (!source) return;
    source.stop();
    disposeSourceAfter(audioContext, time, source);
  }

  function removeEvents(shouldRemove) {
    const removedEvents = events.filter(shouldRemove);
    events = events.filter((event) => !shouldRemove(event));
    removedEvents.forEach(releaseSource);
    return removedEvents;
  }

  function addEvents(newEvents) {
    events = [...events, ...newEvents].sort((first, second) => first.time - second.time);
  }

  /** An event whose time has passed during a long stall is skipped, never played late. */
  function dispatchDueEvents() {
    const { currentTime } = audioContext;
    removeEvents((event) => event.time + CLICK_DURATION_SEC < currentTime);
    for (const event of events) {
      const lookaheadSec = event.pluck ? PLUCK_LOOKAHEAD_SEC : CLICK_LOOKAHEAD_SEC;
      const isDue = event.time >= currentTime && event.time < currentTime + lookaheadSec;
      if (isDue && !event.isDispatched) dispatchEvent(event);
    }
  }

  /** Cancels the events at or after `time`, and returns them in a form that can be added again. */
  function cancelEventsFrom(time) {
    getSampler()?.cancelPlucksFrom(time);
    return removeEvents((event) => event.time >= time).map(
      ({ source, isDispatched, ...event }) => event,
    );
  }

  function stopAll() {
    removeEvents(() => true);
    getSampler()?.stopAll();
  }

  return { addEvents, dispatchDueEvents, cancelEventsFrom, stopAll };
}
