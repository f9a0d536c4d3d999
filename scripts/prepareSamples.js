// Builds assets/samples/ from the recordings in its CREDITS.md, each named <note>-pluck.wav.
// Requires SoX. Usage: node scripts/prepareSamples.js RECORDINGS_DIRECTORY
import { execFileSync } from "node:child_process";
import path from "node:path";
import { fileURLToPath } from "node:url";

import { convertMidiToHz, getNoteName } from "../src/audio/tunings.js";
import { extendTail } from "./samples/extendTail.js";
import { RECORDINGS, REGISTERS, SAMPLES, UNSHIPPED_SAMPLES } from "./samples/recordings.js";

const ASSET_DIRECTORY = fileURLToPath(new URL("../assets/samples/", import.meta.url));
const BENCH_DIRECTORY = fileURLToPath(new URL("../bench/tuner/", import.meta.url));
const SAMPLE_RATE = 32000;
const RAW_FORMAT = ["-t", "f32", "-c", "1", "-r", SAMPLE_RATE];
const MIN_HIGH_PASS_HZ = 60;
const HIGH_PASS_TO_FUNDAMENTAL_RATIO = 0.6;
const NOTCH_WIDTH_HZ = 8;
const ATTACK_THRESHOLD_RATIO = 0.1;
const FADE_IN_SEC = 0.002;
const FADE_OUT_SEC = 0.8;
const LOUDNESS_WINDOW_SEC = 0.4;
const TARGET_RMS = 10 ** (-23 / 20);

function runSox(soxArguments, input) {
  // -R seeds the dither, so that the output is reproducible.
  return execFileSync("sox", ["-R", ...soxArguments.map(String)], { input });
}

/** Decodes the clean part of a recording to mono, filtered and played at `speed`. */
function readRecording(filePath, { measuredHz, cleanDurationSec, notchesHz = [] }, speed) {
  const bytes = runSox([
    ...[filePath, ...RAW_FORMAT, "-"],
    ...["remix", "-", "trim", 0, cleanDurationSec],
    ...["highpass", Math.max(MIN_HIGH_PASS_HZ, HIGH_PASS_TO_FUNDAMENTAL_RATIO * measuredHz)],
    ...notchesHz.flatMap((frequencyHz) => ["bandreject", frequencyHz, NOTCH_WIDTH_HZ]),
    ...["speed", speed, "rate", "-v", SAMPLE_RATE],
  ]);
  return new Float32Array(Uint8Array.from(bytes).buffer);
}

function trimToAttack(samples) {
  const peak = samples.reduce((maximum, value) => Math.max(maximum, Math.abs(value)), 0);
  const attackIndex = samples.findIndex((value) => Math.abs(value) > ATTACK_THRESHOLD_RATIO * peak);
  return samples.subarray(Math.max(0, attackIndex - FADE_IN_SEC * SAMPLE_RATE));
}

/** Cancels the change in decay rate that playing a recording at `speed` causes. */
function restoreDecay(samples, speed, t60Sec) {
  const gainDbPerSample = ((speed - 1) * 60) / t60Sec / SAMPLE_RATE;
  return samples.map((value, index) => value * 10 ** ((gainDbPerSample * index) / 20));
}

function normaliseLoudness(samples) {
  const head = samples.subarray(0, LOUDNESS_WINDOW_SEC * SAMPLE_RATE);
  const rms = Math.sqrt(head.reduce((sum, value) => sum + value ** 2, 0) / head.length);
  return samples.map((value) => (value * TARGET_RMS) / rms);
}

function prepareSample(recordingsDirectory, { midi, recordingName }, outputDirectory) {
  const recording = RECORDINGS[recordingName];
  const { t60Sec, durationSec } = REGISTERS.find(({ maxMidi }) => midi <= maxMidi);
  const fundamentalHz = convertMidiToHz(midi);
  const speed = convertMidiToHz(midi + (recording.trimCents ?? 0) / 100) / recording.measuredHz;

  const inputPath = path.join(recordingsDirectory, `${recordingName}-pluck.wav`);
  const attack = trimToAttack(readRecording(inputPath, recording, speed));
  const samples = normaliseLoudness(
    extendTail(restoreDecay(attack, speed, t60Sec), {
      sampleRate: SAMPLE_RATE,
      fundamentalHz,
      t60Sec,
      durationSec,
    }),
  );

  const outputPath = path.join(outputDirectory, `${getNoteName(midi)}.wav`);
  runSox(
    [...RAW_FORMAT, "-", "-b", 16, outputPath, "fade", "h", FADE_IN_SEC, durationSec, FADE_OUT_SEC],
    new Uint8Array(samples.buffer),
  );
  console.log(outputPath);
}

const [recordingsDirectory] = process.argv.slice(2);
if (!recordingsDirectory) {
  console.error("Usage: node scripts/prepareSamples.js RECORDINGS_DIRECTORY");
  process.exit(2);
}
SAMPLES.forEach((sample) => prepareSample(recordingsDirectory, sample, ASSET_DIRECTORY));
UNSHIPPED_SAMPLES.forEach((sample) => prepareSample(recordingsDirectory, sample, BENCH_DIRECTORY));
