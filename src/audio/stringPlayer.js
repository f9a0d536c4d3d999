import { createStringTouches } from "./stringTouches.js";
import { getStringMidiNotes } from "./tunings.js";

/** Returns the touch handlers that sound `sampler` and then animate the string's overlay. */
export function createStringPlayer({ audio, sampler, output, layout, key, getOverlay }) {
  const midiNotes = getStringMidiNotes(key);
  const audioContext = audio.getAudioContext();
  const getTime = () => audioContext.currentTime;

  function pluckString({ stringIndex, startTime = getTime(), gain }) {
    const midi = midiNotes[stringIndex];
    output.runWhenOpen(() => sampler.pluckString({ stringIndex, midi, startTime, gain }));
    getOverlay(stringIndex)?.showVibration(1000 * Math.max(0, startTime - getTime()));
  }

  function bendString(stringIndex, semitones) {
    sampler.bendString(stringIndex, semitones);
    getOverlay(stringIndex)?.showBend(semitones);
  }

  const touches = createStringTouches({
    layout,
    getTime,
    onPluck: pluckString,
    onBend: bendString,
  });
  return { ...touches, pluckString };
}
