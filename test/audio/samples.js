import path from "node:path";
import { readFile } from "node:fs/promises";

import { OfflineAudioContext } from "node-web-audio-api";

import { SAMPLES } from "../../scripts/samples/recordings.js";
import { createSampler } from "../../src/audio/sampler.js";
import { getNoteName } from "../../src/audio/tunings.js";
import { SAMPLE_RATE } from "./signals.js";

/** The bundled samples' paths, relative to the repository root. */
export const SAMPLE_FILES = SAMPLES.map(({ midi }) => ({
  midi,
  filePath: path.join("assets", "samples", `${getNoteName(midi)}.wav`),
}));

/** Decodes the bundled samples at SAMPLE_RATE, as `[{ midi, buffer }]`. */
export function loadSamples() {
  const audioContext = new OfflineAudioContext(1, 1, SAMPLE_RATE);
  return Promise.all(
    SAMPLE_FILES.map(async ({ midi, filePath }) => {
      const bytes = Uint8Array.from(await readFile(filePath));
      return { midi, buffer: await audioContext.decodeAudioData(bytes.buffer) };
    }),
  );
}

/** Renders what `play(sampler)` schedules, and returns the output's samples. */
export async function renderSampler({ samples, durationSec }, play) {
  const audioContext = new OfflineAudioContext(1, durationSec * SAMPLE_RATE, SAMPLE_RATE);
  play(createSampler({ audioContext, samples }));
  return Float32Array.from((await audioContext.startRendering()).getChannelData(0));
}
