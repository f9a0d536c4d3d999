import { startVoice } from "./samplerVoice.js";
import { connectSoftLimiter } from "./softLimiter.js";
import { STRING_COUNT } from "./tunings.js";

/** react-native-audio-api drops an AudioParam's events past 64, and the voice uses three. */
export const MAX_PITCH_CURVE_POINTS = 60;

function findNearestSample(samples, midi) {
  return samples.reduce((nearest, sample) =>
    Math.abs(sample.midi - midi) < Math.abs(nearest.midi - midi) ? sample : nearest,
  );
}

function assertStringIndex(stringIndex) {
  if (!Number.isInteger(stringIndex) || stringIndex < 0 || stringIndex >= STRING_COUNT) {
    throw new RangeError(
      `stringIndex must be an integer from 0 to ${STRING_COUNT - 1}, received ${stringIndex}`,
    );
  }
}

/**
 * Creates a 21-string sampler. Each string sounds one voice at a time: a pluck steals the voice of
 * the string's previous pluck with a short fade. `samples` is `[{ midi, buffer }]`, with buffers at
 * the sample rate of `audioContext`.
 */
export function createSampler({ audioContext, samples }) {
  const outputNode = connectSoftLimiter(audioContext);
  const strings = Array.from({ length: STRING_COUNT }, () => ({ voices: [], bendSemitones: 0 }));

  function disposeVoices(string, shouldDispose) {
    string.voices.filter(shouldDispose).forEach((voice) => voice.disposeNodes());
    string.voices = string.voices.filter((voice) => !shouldDispose(voice));
  }

  // Ended voices are found by the clock: react-native-audio-api never removes an onEnded listener.
  function disposeEndedVoices(now) {
    strings.forEach((string) => disposeVoices(string, (voice) => voice.hasEnded(now)));
  }

  /**
   * Plucks a string at `startTime` on the audio clock. `midi` may be fractional. `pitchCurve` is
   * `[{ offsetSec, semitones }]` in ascending time, relative to the pluck and interpolated linearly.
   * A scheduled pluck holds its nodes from this call on, so schedule only a few seconds ahead.
   */
  function pluckString({ stringIndex, midi, startTime = 0, gain = 1, pitchCurve = [] }) {
    assertStringIndex(stringIndex);
    if (pitchCurve.length > MAX_PITCH_CURVE_POINTS) {
      throw new RangeError(
        `pitchCurve must have at most ${MAX_PITCH_CURVE_POINTS} points, received ${pitchCurve.length}`,
      );
    }
    const now = audioContext.currentTime;
    const string = strings[stringIndex];
    const voice = startVoice({
      audioContext,
      outputNode,
      sample: findNearestSample(samples, midi),
      pluck: { midi, startTime: Math.max(startTime, now), gain, pitchCurve },
      bendSemitones: string.bendSemitones,
    });

    disposeEndedVoices(now);
    disposeVoices(string, (other) => other.startTime === voice.startTime);
    for (const other of string.voices) {
      if (other.startTime < voice.startTime) other.scheduleRelease(voice.startTime);
      else voice.scheduleRelease(other.startTime);
    }
    string.voices.push(voice);
  }

  /** Raises a string by `semitones` (0 or more), for its sounding voice and for later plucks. */
  function bendString(stringIndex, semitones) {
    assertStringIndex(stringIndex);
    const now = audioContext.currentTime;
    const string = strings[stringIndex];
    string.bendSemitones = semitones;
    disposeEndedVoices(now);
    string.voices.forEach((voice) => voice.bendPitch(semitones, now));
  }

  /** Cancels the plucks scheduled at or after `time`. Earlier ones ring on. */
  function cancelPlucksFrom(time) {
    const cancelTime = Math.max(time, audioContext.currentTime);
    for (const string of strings) {
      disposeVoices(string, (voice) => voice.startTime >= cancelTime);
      string.voices.forEach((voice) => voice.cancelReleaseFrom(cancelTime));
    }
  }

  /** Fades out the sounding voices, cancels the scheduled ones and resets every bend. */
  function stopAll() {
    const now = audioContext.currentTime;
    for (const string of strings) {
      string.voices.forEach((voice) => voice.scheduleRelease(now));
      disposeVoices(string, () => true);
      string.bendSemitones = 0;
    }
  }

  return { pluckString, bendString, cancelPlucksFrom, stopAll };
}
