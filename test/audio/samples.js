import path from "node:path";
import { readFile } from "node:fs/promises";

import { OfflineAudioContext } from "node-web-audio-api";

import { RECORDINGS, SAMPLES, UNSHIPPED_SAMPLES } from "../../scripts/samples/recordings.js";
import { createPitchDetector } from "../../src/audio/pitchDetector.js";
import { createSampler } from "../../src/audio/sampler.js";
import { convertMidiToHz, getNoteName } from "../../src/audio/tunings.js";
import { renderAudio } from "./renderAudio.js";
import { collectReadings, measurePeak, SAMPLE_RATE } from "./signals.js";

/**
 * `filePath` is relative to the repository root. `referenceHz` is the pitch by
 * the recording's original measurement, which is independent of the pitch detector.
 */
function listSampleFiles(samples, directory) {
  return samples.map(({ midi, recordingName }) => ({
    midi,
    referenceHz: convertMidiToHz(midi + (RECORDINGS[recordingName].trimCents ?? 0) / 100),
    filePath: path.join(directory, `${getNoteName(midi)}.wav`),
  }));
}

export const SAMPLE_FILES = listSampleFiles(SAMPLES, "assets/samples");
export const UNSHIPPED_SAMPLE_FILES = listSampleFiles(UNSHIPPED_SAMPLES, "bench/tuner");

/** Decodes `sampleFiles` at SAMPLE_RATE, as `[{ midi, referenceHz, buffer }]`. */
export function loadSamples(sampleFiles = SAMPLE_FILES) {
  const audioContext = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  return Promise.all(
    sampleFiles.map(async ({ filePath, ...sample }) => {
      const bytes = Uint8Array.from(await readFile(filePath));
      return { ...sample, buffer: await audioContext.decodeAudioData(bytes.buffer) };
    }),
  );
}

/** Renders what `play(sampler, runAt)` schedules, and returns the output's samples. */
export async function renderSampler({ samples, durationSec }, play) {
  const rendering = await renderAudio(
    { durationSec, sampleRate: SAMPLE_RATE, tickIntervalSec: null },
    ({ audioContext, runAt }) => play(createSampler({ audioContext, samples }), runAt),
  );
  return Float32Array.from(rendering.samples);
}

/** Returns the median of the detector's readings from 0.3 s on, in Hz. */
export function measurePitch(samples) {
  const readingsHz = collectReadings(createPitchDetector({ sampleRate: SAMPLE_RATE }), samples)
    .filter(({ timeSec, frequencyHz }) => timeSec >= 0.3 && frequencyHz !== null)
    .map(({ frequencyHz }) => frequencyHz)
    .sort((first, second) => first - second);
  return readingsHz[Math.floor(readingsHz.length / 2)];
}

/** Returns the time before the signal first reaches a tenth of its peak. */
export function measureLeadingSilenceSec(samples) {
  const threshold = measurePeak(samples) / 10;
  return samples.findIndex((value) => Math.abs(value) >= threshold) / SAMPLE_RATE;
}
