import { OfflineAudioContext } from "node-web-audio-api";

import { TICK_INTERVAL_SEC } from "../../src/audio/audioTicker.js";

const RENDER_QUANTUM_FRAMES = 128;

/**
 * Renders mono audio offline, with the JavaScript thread simulated on the audio clock.
 *
 * `start({ audioContext, startTicker, runAt })` runs at time 0. `runAt(timeSec, action)` pauses the
 * render to run `action`. A ticker from `startTicker` ticks every `tickIntervalSec` (null for
 * never), except during `stalls`, which are `[startSec, endSec]` pairs.
 */
export async function renderAudio(options, start) {
  const { durationSec, sampleRate = 24_000, stalls = [] } = options;
  const { tickIntervalSec = TICK_INTERVAL_SEC } = options;
  const audioContext = new OfflineAudioContext(1, Math.round(durationSec * sampleRate), sampleRate);
  const actionsByQuantum = new Map();
  const tickListeners = new Set();

  function runAt(timeSec, action) {
    const quantum = Math.ceil((timeSec * sampleRate) / RENDER_QUANTUM_FRAMES);
    actionsByQuantum.set(quantum, [...(actionsByQuantum.get(quantum) ?? []), action]);
  }

  function startTicker(_audioContext, onTick) {
    tickListeners.add(onTick);
    return () => tickListeners.delete(onTick);
  }

  const runTick = () => tickListeners.forEach((listener) => listener());
  for (let index = 1; tickIntervalSec && (index + 1) * tickIntervalSec < durationSec; index++) {
    const timeSec = index * tickIntervalSec;
    const stall = stalls.find(([startSec, endSec]) => timeSec >= startSec && timeSec < endSec);
    runAt(stall ? stall[1] : timeSec, runTick);
  }
  start({ audioContext, startTicker, runAt });

  const suspensions = [...actionsByQuantum].map(async ([quantum, actions]) => {
    await audioContext.suspend(((quantum - 0.5) * RENDER_QUANTUM_FRAMES) / sampleRate);
    try {
      actions.forEach((action) => action());
    } finally {
      await audioContext.resume();
    }
  });
  // node-web-audio-api registers each suspension on a worker thread, and reports nothing when done.
  await new Promise((resolve) => setTimeout(resolve, 50 + actionsByQuantum.size / 10));
  const [buffer] = await Promise.all([audioContext.startRendering(), ...suspensions]);
  return { samples: buffer.getChannelData(0), sampleRate };
}

/**
 * Returns `{ time, peak, durationSec }` for each sound that follows 5 ms of silence. `time` is that
 * of the last silent frame before it, which is where a click's waveform starts.
 */
export function findOnsets({ samples, sampleRate }) {
  // Reading a global is slow in Jest's sandbox, and this loop visits millions of frames.
  const { abs, max } = Math;
  const silenceThreshold = 1e-4;
  const gapFrameCount = 0.005 * sampleRate;
  const onsets = [];
  let lastSoundFrame = -Infinity;
  let onset = null;
  for (let frame = 0; frame < samples.length; frame++) {
    const magnitude = abs(samples[frame]);
    if (magnitude < silenceThreshold) continue;
    if (frame - lastSoundFrame > gapFrameCount) {
      onset = { time: (frame - 1) / sampleRate, peak: 0 };
      onsets.push(onset);
    }
    lastSoundFrame = frame;
    onset.peak = max(onset.peak, magnitude);
    onset.durationSec = frame / sampleRate - onset.time;
  }
  return onsets;
}

/** Returns "A" for each accent, "b" for each beat and "." for each subdivision. */
export function formatClickLevels(onsets) {
  return onsets.map(({ peak }) => (peak > 0.68 ? "A" : peak > 0.4 ? "b" : ".")).join("");
}

/** Returns the largest difference in milliseconds, or Infinity when the counts differ. */
export function getLargestErrorMs(onsets, expectedTimes) {
  if (onsets.length !== expectedTimes.length) return Infinity;
  return 1000 * Math.max(...onsets.map(({ time }, index) => Math.abs(time - expectedTimes[index])));
}
