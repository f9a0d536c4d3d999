import { runInTransaction } from "../../database/pool.js";
import { ApiError } from "../../http/ApiError.js";
import { normalizeRequiredText } from "../../http/input.js";
import { deleteImage, storeImage } from "../images/repository.js";
import { formatPrice, getCurrency } from "../payments/currencies.js";
import { resizePhoto } from "./photos.js";
import {
  findOrCreateTeacher,
  isPhotoInUse,
  lockTeacherByUserId,
  updateTeacher,
} from "./repository.js";

/** Returns the signed-in user's teacher record, or refuses a user without the role. */
export async function loadOwnTeacher(app, user) {
  if (user.role !== "teacher") throw new ApiError(403, "forbidden", "Only teachers can do this");
  return findOrCreateTeacher(app.pool, user.id);
}

/** To learners, a teacher who is not approved does not exist. */
export function assertApproved(teacher) {
  if (teacher?.status !== "approved") {
    throw new ApiError(404, "teacher_not_found", "This teacher is not available");
  }
}

export function createProfileView(profile) {
  return {
    approved: profile.status === "approved",
    currencyDigits: getCurrency(profile.currency).digits,
    ...profile,
  };
}

function assertPriceInRange(priceMinor, currency) {
  const { minPriceMinor, maxPriceMinor } = getCurrency(currency);
  if (priceMinor < minPriceMinor || priceMinor > maxPriceMinor) {
    const range = `${formatPrice(minPriceMinor, currency)} to ${formatPrice(maxPriceMinor, currency)}`;
    throw new ApiError(422, "price_out_of_range", `Choose a price from ${range}`);
  }
}

function runWithLockedTeacher(app, teacher, callback) {
  return runInTransaction(app.pool, async (client) => {
    const lockedTeacher = await lockTeacherByUserId(client, teacher.userId);
    if (!lockedTeacher) throw new ApiError(401, "unauthenticated", "The account no longer exists");
    await callback(client, lockedTeacher);
  });
}

export function saveProfile(app, teacher, { school, bio, specialities, priceMinor, currency }) {
  assertPriceInRange(priceMinor, currency);
  const changes = {
    school: normalizeRequiredText("school", school).replace(/\s+/g, " "),
    bio: normalizeRequiredText("bio", bio),
    specialities,
    priceMinor,
    currency,
  };
  return runWithLockedTeacher(app, teacher, (client) => updateTeacher(client, teacher.id, changes));
}

async function replacePhoto(client, teacher, photoUrl) {
  await updateTeacher(client, teacher.id, { photoUrl });
  // Images are stored by content, so two teachers can share one.
  if (teacher.photoUrl && !(await isPhotoInUse(client, teacher.photoUrl))) {
    await deleteImage(client, teacher.photoUrl);
  }
}

export async function savePhoto(app, teacher, photoData) {
  const data = await resizePhoto(photoData);
  await runWithLockedTeacher(app, teacher, async (client, lockedTeacher) => {
    await replacePhoto(client, lockedTeacher, await storeImage(client, { data, extension: "jpg" }));
  });
}

/** Leaves an empty record for the teacher's past bookings to refer to. */
export async function eraseProfile(client, teacher) {
  await replacePhoto(client, teacher, null);
  await updateTeacher(client, teacher.id, {
    status: "closed",
    userId: null,
    school: "",
    bio: "",
    specialities: [],
    timeZone: "UTC",
  });
}
