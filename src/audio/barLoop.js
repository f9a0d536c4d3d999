import { getClickLevel, getClickSamples } from "./clickSounds.js";

/**
 * Renders one bar of clicks and loops it on the audio thread. The click at `clickIndex`, which
 * counts subdivisions from the bar line, sounds at `startTime`. Returns the started source.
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
  source.connect(audioContext.destination);
  source.start(startTime, getClickFrame(clickIndex % clickCount) / sampleRate);
  return source;
}
