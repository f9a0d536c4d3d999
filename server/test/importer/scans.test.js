import assert from "node:assert/strict";
import { after, test } from "node:test";
import { crc32 } from "node:zlib";
import sharp from "sharp";
import { createTestApp } from "../support/createTestApp.js";
import { getStatuses, importFiles, listProblems, REQUIRED_YAML } from "./support.js";

const app = await createTestApp({ after });
const { pool } = app;

function createImage(width, height, options = { background: "white" }) {
  return sharp({ create: { width, height, channels: 3, ...options } });
}

function createScanFiles(title, pagesByName) {
  const pageList = JSON.stringify(Object.keys(pagesByName));
  return {
    "scan.yaml": `${REQUIRED_YAML}title: ${title}\nkey: G\ntechniques: [摇指, tuo]\npages: ${pageList}`,
    ...pagesByName,
  };
}

async function importPage(t, id, data) {
  await importFiles(t, createScanFiles(id, { "page.jpg": data }), { pool });
  const score = (await app.inject(`/scores/${id}`)).json();
  return (await app.inject(score.pageImageUrls[0])).rawPayload;
}

/** Rewrites the dimensions in a PNG's header, without the cost of encoding that many pixels. */
function setPngDimensions(png, width, height) {
  const data = Buffer.from(png);
  data.writeUInt32BE(width, 16);
  data.writeUInt32BE(height, 20);
  data.writeUInt32BE(crc32(data.subarray(12, 29)), 29);
  return data;
}

const PNG = await createImage(30, 40).png().toBuffer();

test("a scan has its pages in the listed order and no playback", async (t) => {
  const files = createScanFiles("Scan", {
    "第 2 页.PNG": PNG,
    "images/1.jpeg": await createImage(50, 60).jpeg().toBuffer(),
  });

  assert.deepEqual(getStatuses(await importFiles(t, files, { pool })), ["created"]);

  const score = (await app.inject("/scores/scan")).json();
  assert.deepEqual(
    score.pages.map((page) => page.width),
    [30, 50],
  );
  assert.deepEqual([score.playback, score.techniqueIds], [null, ["tuo", "yao-zhi"]]);
});

test("a phone photo is turned upright and loses its metadata", async (t) => {
  const photo = createImage(400, 300)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } });

  const page = await importPage(t, "photo", await photo.jpeg().toBuffer());

  const { width, height, exif, icc, xmp } = await sharp(page).metadata();
  assert.deepEqual([width, height], [300, 400]);
  assert.equal(exif ?? icc ?? xmp, undefined);
});

test("a transparent background becomes white", async (t) => {
  const image = createImage(8, 8, { channels: 4, background: "#00000000" });

  const page = await importPage(t, "transparent", await image.png().toBuffer());

  assert.equal((await sharp(page).stats()).channels[0].min, 255);
});

test("a noisy photo is stored in at most 500 KB", async (t) => {
  const noise = { type: "gaussian", mean: 160, sigma: 40 };
  const photo = await createImage(1100, 1500, { noise }).jpeg({ quality: 95 }).toBuffer();

  const page = await importPage(t, "noisy", photo);

  assert.ok(photo.length > 500_000);
  assert.ok(page.length <= 500_000, `${page.length} bytes`);
});

test("a changed page updates the score", async (t) => {
  await importFiles(t, createScanFiles("Changed", { "1.png": PNG }), { pool });
  const files = createScanFiles("Changed", { "1.png": await createImage(9, 9).png().toBuffer() });

  assert.deepEqual(getStatuses(await importFiles(t, files, { pool })), ["updated"]);
});

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
const JPEG = await createImage(400, 400).jpeg().toBuffer();

const REFUSALS = [
  ["an image that no file lists", { "1.png": PNG }, /no metadata file lists this image/],
  ["a metadata file without pages", { "a.yaml": "title: A" }, /pages is missing/],
  ["a missing page", { "a.yaml": "pages: [1.png]" }, /1\.png does not exist/],
  ["a page in a parent directory", { "a.yaml": "pages: [../1.png]" }, /outside/],
  ["41 pages", { "a.yaml": `pages: [${"1.png,".repeat(41)}]` }, /41 files; the limit is 40/],
  ["another image format", createScanFiles("A", { "1.png": SVG }), /1\.png is not a readable PNG/],
  [
    "a truncated image",
    createScanFiles("A", { "1.jpg": JPEG.subarray(0, -300) }),
    /1\.jpg is not a readable/,
  ],
  [
    "too many pixels",
    createScanFiles("A", { "1.png": setPngDimensions(PNG, 9000, 9000) }),
    /9000x9000 pixels; the limit/,
  ],
];

for (const [description, files, expectedProblem] of REFUSALS) {
  test(`refuses ${description}`, async (t) => {
    assert.match(await listProblems(t, files), expectedProblem);
  });
}
