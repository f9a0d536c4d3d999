import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { after, test } from "node:test";
import sharp from "sharp";
import { MAX_PHOTO_BYTES } from "../../src/modules/teachers/photos.js";
import {
  assertRefusal,
  createOpenSlot,
  createSharedBookingApp,
  createTeacherClient,
  PROFILE,
  readJson,
} from "../bookings/support.js";
import { createUserClient } from "../support/clients.js";

const app = await createSharedBookingApp({ after });

function createImage(width, height, background = "red") {
  return sharp({ create: { width, height, channels: 3, background } });
}

function uploadPhoto(client, data) {
  return client.put("/teaching/photo", { data: data.toString("base64") });
}

async function listTeacherIds(query) {
  return readJson(await app.inject(`/teachers?${query}`)).items.map(({ id }) => id);
}

test("lists only approved teachers, filtered by speciality in any case", async () => {
  const specialities = ["Tremolo", "Children"];
  const approved = await createTeacherClient(app, { specialities });
  await createTeacherClient(app, { specialities: ["Children"] });
  const pending = await createUserClient(app, { role: "teacher" });
  await pending.put("/teaching/profile", { ...PROFILE, specialities });

  assert.deepEqual(await listTeacherIds("speciality=%20tremolo"), [approved.teacherId]);
});

test("offers as filters only the specialities of approved teachers", async () => {
  await createTeacherClient(app, { specialities: ["Performance"] });
  const pending = await createUserClient(app, { role: "teacher" });
  await pending.put("/teaching/profile", { ...PROFILE, specialities: ["Improvisation"] });

  const { items } = readJson(await app.inject("/specialities"));

  assert.deepEqual([items.includes("Performance"), items.includes("Improvisation")], [true, false]);
});

test("pages through teachers", async () => {
  await createTeacherClient(app, { specialities: ["Adults"] });
  const second = await createTeacherClient(app, { specialities: ["Adults"] });

  const { nextCursor } = readJson(await app.inject("/teachers?speciality=Adults&limit=1"));

  const remainingIds = await listTeacherIds(`speciality=Adults&cursor=${nextCursor}`);
  assert.deepEqual(remainingIds, [second.teacherId]);
});

test("shows a new teacher with no rating, their next open slot and no address", async () => {
  const { slot } = await createOpenSlot(app);

  const response = await app.inject(`/teachers/${slot.teacherId}`);

  const { ratingCount, nextSlotAt } = readJson(response);
  assert.deepEqual([ratingCount, nextSlotAt], [0, slot.startAt]);
  assert.doesNotMatch(response.body, /@/);
});

test("shows a teacher who is not approved as pending to themselves only", async () => {
  const client = await createUserClient(app, { role: "teacher" });

  const { id, status } = readJson(await client.get("/teaching/profile"));

  assert.equal(status, "pending");
  assertRefusal(await app.inject(`/teachers/${id}`), 404, "teacher_not_found");
});

test("a teacher cannot approve themselves", async () => {
  const client = await createUserClient(app, { role: "teacher" });

  const body = { ...PROFILE, status: "approved", approved: true };

  assert.equal(readJson(await client.put("/teaching/profile", body)).status, "pending");
});

test("refuses the profile routes to guests and learners", async () => {
  const learnerClient = await createUserClient(app);

  assertRefusal(await app.inject("/teaching/profile"), 401, "unauthenticated");
  assertRefusal(await learnerClient.put("/teaching/profile", PROFILE), 403, "forbidden");
});

test("refuses a price outside its currency's range, and names the range", async () => {
  const client = await createTeacherClient(app);

  const body = { ...PROFILE, priceMinor: 650_000, currency: "JPY" };

  assert.deepEqual(readJson(await client.put("/teaching/profile", body), 422), {
    code: "price_out_of_range",
    message: "Choose a price from JP¥200 to JP¥150,000",
  });
});

test("refuses an unlisted currency, a fractional price and blank text", async () => {
  const client = await createTeacherClient(app);

  for (const change of [{ currency: "KWD" }, { priceMinor: 45.5 }, { school: " " }]) {
    const response = await client.put("/teaching/profile", { ...PROFILE, ...change });
    assertRefusal(response, 400, "invalid_request");
  }
});

test("stores a photo upright, 512 pixels square and without metadata", async () => {
  const blueHalf = await createImage(450, 900, "blue").png().toBuffer();
  const photo = await createImage(900, 900)
    .composite([{ input: blueHalf, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .jpeg()
    .toBuffer();

  const { photoUrl } = readJson(await uploadPhoto(await createTeacherClient(app), photo));

  const storedImage = sharp((await app.inject(photoUrl)).rawPayload);
  const { width, height, exif, icc, xmp } = await storedImage.metadata();
  assert.deepEqual([width, height, exif ?? icc ?? xmp], [512, 512, undefined]);
  const topRightPixel = storedImage.extract({ left: 500, top: 10, width: 1, height: 1 });
  const [red, , blue] = await topRightPixel.raw().toBuffer();
  assert.ok(blue > 200 && red < 50, `expected blue, received red=${red} blue=${blue}`);
});

test("deletes a replaced photo unless another teacher uses it", async () => {
  const clients = [await createTeacherClient(app), await createTeacherClient(app)];
  const sharedPhoto = await createImage(8, 8, "green").png().toBuffer();
  const newPhoto = await createImage(8, 8, "yellow").png().toBuffer();
  await uploadPhoto(clients[0], sharedPhoto);
  const { photoUrl } = readJson(await uploadPhoto(clients[1], sharedPhoto));

  await uploadPhoto(clients[0], newPhoto);
  assert.equal((await app.inject(photoUrl)).statusCode, 200);
  await uploadPhoto(clients[1], newPhoto);

  assert.equal((await app.inject(photoUrl)).statusCode, 404);
});

test("refuses empty, truncated, SVG and random data as a photo", async () => {
  const client = await createTeacherClient(app);
  const truncated = (await createImage(600, 600).jpeg().toBuffer()).subarray(0, 600);
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

  for (const data of [Buffer.alloc(0), truncated, svg, randomBytes(MAX_PHOTO_BYTES)]) {
    assertRefusal(await uploadPhoto(client, data), 422, "photo_unreadable");
  }
});

test("refuses a photo past the byte limit", async () => {
  const data = Buffer.alloc(MAX_PHOTO_BYTES + 2048);

  assertRefusal(await uploadPhoto(await createTeacherClient(app), data), 413, "body_too_large");
});

test("refuses a photo past the pixel limit before decoding it", async () => {
  const data = await createImage(8, 8).jpeg().toBuffer();
  const frameHeaderOffset = data.indexOf(Buffer.from([0xff, 0xc0]));
  data.writeUInt16BE(20_000, frameHeaderOffset + 5);
  data.writeUInt16BE(20_000, frameHeaderOffset + 7);

  assertRefusal(await uploadPhoto(await createTeacherClient(app), data), 422, "photo_too_large");
});
