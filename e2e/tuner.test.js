import assert from "node:assert/strict";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { instrumentColors } from "../src/theme/instrument.js";
import { createTone, SAMPLE_RATE } from "../test/audio/signals.js";
import { findAccessibilityViolations } from "./support/accessibility.js";
import { openTestDevice } from "./support/device.js";
import { startStack } from "./support/stack.js";

/** Encodes mono samples as a 16-bit PCM WAV file. */
function encodeWav(samples) {
  const data = Buffer.from(Int16Array.from(samples, (value) => value * 0x7fff).buffer);
  const header = Buffer.from("RIFF....WAVEfmt ....................data....");
  header.writeUInt32LE(36 + data.length, 4);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(2 * SAMPLE_RATE, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

function formatCssColor(hexColor) {
  return `rgb(${[...Buffer.from(hexColor.slice(1), "hex")].join(", ")})`;
}

const toneDirectory = await mkdtemp(path.join(tmpdir(), "yanzhu-tone-"));
const tonePath = path.join(toneDirectory, "442.wav");
await writeFile(tonePath, encodeWav(createTone({ frequencyHz: 442, durationSec: 10 })));

const stack = await startStack({
  browserArguments: [
    "--use-fake-device-for-media-stream",
    `--use-file-for-fake-audio-capture=${tonePath}`,
  ],
});
after(() => Promise.all([stack.stopStack(), rm(toneDirectory, { recursive: true })]));

async function openTuner(t, permissions) {
  const device = await openTestDevice(t, stack, { path: "/play", permissions });
  await device.page.evaluate(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    globalThis.microphoneStreams = [];
    mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      globalThis.microphoneStreams.push(stream);
      return stream;
    };
  });
  await device.page.getByRole("tab", { name: "Tuner" }).click();
  return device;
}

test("acceptance check 3: a 442 Hz tone shows A4 at +8 cents, and the needle is not green", async (t) => {
  const { page } = await openTuner(t, ["microphone"]);
  const getNeedleColor = () =>
    page.getByTestId("tuner-needle").evaluate((node) => getComputedStyle(node).backgroundColor);

  await page.getByText("String 8 · 442.0 Hz · +8 cents").waitFor();

  await page.getByRole("heading", { name: "A4" }).waitFor();
  assert.notEqual(await getNeedleColor(), formatCssColor(instrumentColors.inTune));
  assert.deepEqual(await findAccessibilityViolations(page), []);
});

test("the same tone turns the needle green once A4 is set to 442 Hz", async (t) => {
  const { page } = await openTuner(t, ["microphone"]);

  await page.getByRole("button", { name: "Raise A4 by 1 Hz" }).click({ clickCount: 2, delay: 50 });

  await page.getByText("1 of 21 in tune").waitFor();
  await page.waitForFunction(
    (color) =>
      getComputedStyle(document.querySelector("[data-testid=tuner-needle]")).backgroundColor ===
      color,
    formatCssColor(instrumentColors.inTune),
  );
  assert.equal(await page.getByRole("button", { name: "String 8, A4, in tune" }).count(), 1);
});

test("the microphone is released on leaving the tab", async (t) => {
  const { page } = await openTuner(t, ["microphone"]);
  await page.getByRole("heading", { name: "A4" }).waitFor();

  await page.getByRole("tab", { name: "Scores" }).click();

  await page.waitForFunction(() => globalThis.microphoneStreams.every(({ active }) => !active));
  assert.equal(await page.evaluate(() => globalThis.microphoneStreams.length), 1);
});

test("the metronome plays on under the simulator, and yields to the tuner", async (t) => {
  const { page } = await openTuner(t, ["microphone"]);
  const selectTool = (name) => page.getByRole("tab", { name }).click();
  const stopButton = page.getByRole("button", { name: "Stop metronome" });
  await page.getByRole("heading", { name: "A4" }).waitFor();

  await selectTool("Metronome");
  await page.getByRole("button", { name: "Start" }).click();
  await selectTool("Simulator");
  await page.getByRole("button", { name: "String 11, D4" }).click();
  assert.ok(await stopButton.isVisible());

  await selectTool("Tuner");
  await page.getByRole("heading", { name: "A4" }).waitFor();
  assert.equal(await stopButton.count(), 0);
});

test("acceptance check 4: a denied microphone shows the explanation and Open settings", async (t) => {
  const { page } = await openTuner(t, []);

  await page.getByRole("button", { name: "Open settings" }).waitFor();

  assert.ok(await page.getByText("The tuner needs the microphone").isVisible());
  assert.deepEqual(await findAccessibilityViolations(page), []);
});
