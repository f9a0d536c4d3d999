import assert from "node:assert/strict";
import { after, test } from "node:test";
import { getNoteName } from "../src/audio/tunings.js";
import { measurePitch } from "../test/audio/samples.js";
import { SAMPLE_RATE } from "../test/audio/signals.js";
import { findAccessibilityViolations } from "./support/accessibility.js";
import { openTestDevice, PHONE_VIEWPORT } from "./support/device.js";
import { startStack } from "./support/stack.js";
import { createTouchDispatcher, getStringPoint } from "./support/strings.js";

const stack = await startStack();
after(stack.stopStack);

/** Runs in the page: records every source that starts. */
function recordSources() {
  const { start } = AudioBufferSourceNode.prototype;
  globalThis.startedSources = [];
  AudioBufferSourceNode.prototype.start = function startAndRecord(startTime) {
    const rate = this.playbackRate.value * 2 ** (this.detune.value / 1200);
    globalThis.startedSources.push({ startTime, rate, buffer: this.buffer });
    start.call(this, startTime);
  };
}

/** Runs in the page: renders the start of each recorded source on its own. */
function renderSources(sampleRate) {
  return Promise.all(
    globalThis.startedSources.splice(0).map(async ({ startTime, rate, buffer }) => {
      const context = new OfflineAudioContext(1, sampleRate / 2, sampleRate);
      const source = new AudioBufferSourceNode(context, { buffer, playbackRate: rate });
      source.connect(context.destination);
      AudioScheduledSourceNode.prototype.start.call(source);
      const samples = (await context.startRendering()).getChannelData(0);
      return { startTime, samples };
    }),
  );
}

async function openSimulator(t) {
  const device = await openTestDevice(t, stack, { path: "/play" });
  const { page } = device;
  await page.evaluate(recordSources);
  await page.getByRole("tab", { name: "Simulator" }).click();

  /** Waits for `count` plucks, and names the pitch measured in each one's audio. */
  async function takeNotes(count) {
    await page.waitForFunction((minimum) => globalThis.startedSources.length >= minimum, count);
    return (await page.evaluate(renderSources, SAMPLE_RATE)).map(({ startTime, samples }) => ({
      startTime,
      name: getNoteName(Math.round(69 + 12 * Math.log2(measurePitch(samples) / 440))),
    }));
  }
  return { page, takeNotes, dispatchTouch: await createTouchDispatcher(device) };
}

const listNames = (notes) => notes.map(({ name }) => name);

test("acceptance check 7: a drag across five strings sounds five distinct notes, in order", async (t) => {
  const { page, takeNotes, dispatchTouch } = await openSimulator(t);
  const start = await getStringPoint(page, "String 11, D4");
  const end = await getStringPoint(page, "String 7, B4");

  await dispatchTouch("touchStart", [start]);
  await dispatchTouch("touchMove", [end]);
  await dispatchTouch("touchEnd");

  const notes = await takeNotes(5);
  assert.deepEqual(listNames(notes), ["D4", "E4", "F♯4", "A4", "B4"]);
  assert.ok(notes.slice(1).every((note, index) => note.startTime > notes[index].startTime));
  assert.deepEqual(await findAccessibilityViolations(page), []);
});

test("full screen, one finger presses a string while another plucks it", async (t) => {
  const { page, takeNotes, dispatchTouch } = await openSimulator(t);
  await page.getByRole("button", { name: "Play full screen" }).click();
  await page.setViewportSize({ width: 844, height: 390 });
  await page.getByRole("button", { name: "Leave full screen" }).waitFor();
  await page.getByRole("radio", { name: "Key of G" }).click();
  const pluckPoint = await getStringPoint(page, "String 10, E4");
  const pressPoint = { x: pluckPoint.bridgeX - 100, y: pluckPoint.y };
  const draggedPoint = { ...pressPoint, y: pressPoint.y + 50 };

  await dispatchTouch("touchStart", [pressPoint]);
  await dispatchTouch("touchMove", [draggedPoint]);
  await page.getByText("+2 · F♯4").waitFor();
  await dispatchTouch("touchStart", [draggedPoint, pluckPoint]);
  await dispatchTouch("touchCancel");
  await dispatchTouch("touchStart", [pluckPoint]);
  await dispatchTouch("touchEnd");

  assert.deepEqual(listNames(await takeNotes(2)), ["F♯4", "E4"]);
  assert.deepEqual(await findAccessibilityViolations(page), []);
  await page.getByRole("button", { name: "Leave full screen" }).click();
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.getByRole("button", { name: "String 9, G4" }).waitFor();
});
