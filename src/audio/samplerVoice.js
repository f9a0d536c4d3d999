import { disposeSourceAfter } from "./sourceDisposal.js";

const RELEASE_DURATION_SEC = 0.04;
const BEND_TIME_CONSTANT_SEC = 0.015;

/** Starts one pluck of `sample`: a buffer source and its gain node, connected to `outputNode`. */
export function startVoice({ audioContext, outputNode, sample, pluck, bendSemitones }) {
  const { midi, startTime, gain, pitchCurve } = pluck;
  const getPlaybackRate = (semitones) => 2 ** ((midi + semitones - sample.midi) / 12);

  const sourceNode = audioContext.createBufferSource();
  sourceNode.buffer = sample.buffer;
  sourceNode.detune.value = 100 * bendSemitones;
  const initialRate = getPlaybackRate(pitchCurve[0]?.offsetSec === 0 ? pitchCurve[0].semitones : 0);
  sourceNode.playbackRate.value = initialRate;
  if (pitchCurve.length > 0) sourceNode.playbackRate.setValueAtTime(initialRate, startTime);
  for (const { offsetSec, semitones } of pitchCurve.filter((point) => point.offsetSec > 0)) {
    sourceNode.playbackRate.linearRampToValueAtTime(
      getPlaybackRate(semitones),
      startTime + offsetSec,
    );
  }

  const gainNode = audioContext.createGain();
  gainNode.gain.value = gain;
  sourceNode.connect(gainNode);
  gainNode.connect(outputNode);
  sourceNode.start(startTime);

  const lowestRate = getPlaybackRate(Math.min(0, ...pitchCurve.map((point) => point.semitones)));
  const naturalEndTime = startTime + sample.buffer.duration / lowestRate;
  let releaseTime = Infinity;
  const getEndTime = () => Math.min(naturalEndTime, releaseTime + RELEASE_DURATION_SEC);

  return {
    startTime,

    hasEnded: (time) => time >= getEndTime(),

    bendPitch(semitones, time) {
      sourceNode.detune.setTargetAtTime(100 * semitones, time, BEND_TIME_CONSTANT_SEC);
    },

    /** Fades the voice out from `time`, unless an earlier fade is scheduled. */
    scheduleRelease(time) {
      if (time >= releaseTime) return;
      releaseTime = time;
      gainNode.gain.cancelScheduledValues(time);
      gainNode.gain.setValueAtTime(gain, time);
      gainNode.gain.linearRampToValueAtTime(0, time + RELEASE_DURATION_SEC);
    },

    /** Cancels a fade that starts at or after `time`. */
    cancelReleaseFrom(time) {
      if (releaseTime < time) return;
      releaseTime = Infinity;
      gainNode.gain.cancelScheduledValues(time);
    },

    /** Stops a voice that has not started, or lets one that has finish its fade. Call it once. */
    disposeNodes() {
      const { currentTime } = audioContext;
      const stopTime = startTime >= currentTime ? currentTime : Math.max(currentTime, getEndTime());
      sourceNode.stop(stopTime);
      disposeSourceAfter(audioContext, Math.max(startTime, stopTime), sourceNode, [gainNode]);
    },
  };
}
