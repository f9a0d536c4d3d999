import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import {
  engraveScore,
  renderCover,
  renderExcerpt,
  renderTechniqueSample,
  TECHNIQUE_IDS,
} from "../../src/notation/index.js";
import { matchProblem, parseMusic } from "./fixtures.js";

function engraveMusic(music, options) {
  return engraveScore(parseMusic(music, options));
}

function engraveTitle(titleChinese) {
  return engraveMusic("D8|]", { header: `%%yanzhu:title-chinese ${titleChinese}` });
}

test("keeps dense pages within 100 KB and reports their pixel size", async () => {
  const beat = '"^tuo"d/"^mo"B,/"^gou"f/"^tuo"A/';
  const { pages } = await engraveMusic(`${beat.repeat(4)}|`.repeat(12));

  assert.ok(pages.length > 1);
  for (const { data, width, height } of pages) {
    const image = await sharp(data).metadata();
    assert.deepEqual([image.format, image.width, image.height], ["png", width, height]);
    assert.ok(data.length <= 100_000, `the page has ${data.length} bytes`);
  }
});

test("crops the last page to its content", async () => {
  const [{ width, height }] = (await engraveMusic("D8|]")).pages;

  assert.ok(height < width / 2, `the page is ${width} by ${height} pixels`);
});

test("describes a pickup and a metre change for the metronome", async () => {
  const { playback } = await engraveMusic("A2|D8|[M:6/8] D6|]");

  assert.deepEqual(
    playback.bars.map((bar) => [bar.number, bar.beatCount, bar.beatQuarters, bar.offsetQuarters]),
    [
      [0, 4, 1, 3],
      [1, 4, 1, 0],
      [2, 2, 1.5, 0],
    ],
  );
});

test("counts repeats in the duration", async () => {
  assert.equal((await engraveMusic("|:D8|E8:|", { tempo: "1/2=60" })).durationSec, 8);
});

test("lists an-yin for a pressed note that has no mark", async () => {
  assert.deepEqual((await engraveMusic('"^tuo"G8|]')).techniqueIds, ["tuo", "an-yin"]);
});

test("draws a traditional title with simplified characters", async () => {
  const [traditional, simplified] = await Promise.all(["彩雲追月", "彩云追月"].map(engraveTitle));

  assert.ok(traditional.pages[0].data.equals(simplified.pages[0].data));
});

test("names a title character that no font has", async () => {
  await assert.rejects(engraveTitle("아"), matchProblem(null, /U\+C544.*titleChinese/));
});

test("draws a square cover from the first two Chinese characters", async () => {
  const [first, second, other] = await Promise.all(
    ["茉莉花", "茉莉芬芳", "紫竹调"].map((titleChinese) =>
      renderCover({ id: "tune", title: "Tune", titleChinese }),
    ),
  );
  const { width, height } = await sharp(first).metadata();

  assert.deepEqual(
    [width === height, first.equals(second), first.equals(other)],
    [true, true, false],
  );
});

test("draws the initial on a cover without a Chinese title", async () => {
  const [first, second] = await Promise.all(
    ["The Ash Grove", "The Water Is Wide"].map((title) =>
      renderCover({ id: "tune", title, titleChinese: null }),
    ),
  );

  assert.ok(!first.equals(second));
});

test("draws a different sample for every technique", () => {
  assert.equal(new Set(TECHNIQUE_IDS.map(renderTechniqueSample)).size, TECHNIQUE_IDS.length);
});

test("draws an excerpt on one line", async () => {
  const svg = renderExcerpt(parseMusic("DEFA BdBA|".repeat(6)).score);
  const { width, height } = await sharp(Buffer.from(svg)).metadata();

  assert.ok(width > 20 * height, `the excerpt is ${width} by ${height} points`);
});
