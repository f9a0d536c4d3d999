import { getClickLevel, getClickSamples } from "./clickSounds.js";
import { disposeSourceAfter } from "./sourceDisposal.js";

/**
 * Renders one bar of clicks and loops it on the audio thread. The click at `clickIndex`, which
 * counts subdivisions from the bar line, sounds at `startTime`.
 */
export function startBarLoop(audioContext, { settings, clickIndex, startTime }) {
  const { sampleRate } = audioContext;
  const clickCount = settings.beatsPerBar * settings.subdivision;
  const exactFrameCount = (settings.beatsPerBar * 60 * sampleRate) / settings.bpm;
  const frameCount = Math.round(exactFrameCount);
  const getClickFrame = (index) => Math.round((index * frameCount) / clickCount);

  const buffer = audioContext.createBuffer(1, frameCount, sampleRate);
  for (let index = 0; index < clickCount; index++) {
    const samples = getClickSamples(settings.sound, getClickLevel(index, settings), sampleRate);
    buffer.copyToChannel(samples, 0, getClickFrame(index));
  }

  const source = audioContext.createBufferSource();
  source.buffer = buffer;
  source.loop = true;
  // react-native-audio-api truncates loopEnd * sampleRate, which can shorten every bar by a frame.
  // A loopEnd past the end of the buffer is clamped to the exact length.
  source.loopEnd = (frameCount + 1) / sampleRate;
  // The rate cancels the rounding of the bar to whole frames.
  source.playbackRate.value = frameCount / exactFrameCount;
  const gainNode = audioContext.createGain();
  source.connect(gainNode);
  gainNode.connect(audioContext.destination);
  source.start(startTime, getClickFrame(clickIndex % clickCount) / sampleRate);

  let isStopScheduled = false;
  return {
    /** Silences the loop from `time`, and leaves `stopAt` free to end it earlier. */
    muteFrom: (time) => gainNode.gain.setValueAtTime(0, time),

    /** Ends the loop at `time` and frees it. Later calls do nothing. */
    stopAt(time) {
      if (isStopScheduled) return;
      isStopScheduled = true;
      source.stop(time);
      disposeSourceAfter(audioContext, Math.max(time, startTime), source, [gainNode]);
    },
  };
}
