import { readFileSync } from "node:fs";
import { renderPortrait } from "../../server/dev/demoTeachers/portraits.js";
import { suspendTeacher } from "../../server/src/modules/teachers/administration.js";
import {
  addSlot,
  backdateBooking,
  bookSlot,
  createTeacher,
  getInstantInHours,
  holdSlot,
} from "../support/bookings.js";
import { getButton } from "../support/locators.js";
import { createAccount, signIn } from "../support/signIn.js";

const DEMO_TEACHERS = JSON.parse(
  readFileSync(new URL("../../server/dev/demoTeachers/teachers.json", import.meta.url)),
);

async function createLessons(stack, learner, teacher) {
  const bookLesson = async (hourCount, note) =>
    bookSlot(stack, learner, await addSlot(teacher, getInstantInHours(hourCount)), note);
  await bookLesson(0.1, "I’d like help with the tremolo in Fisherman’s Song.");
  const confirmedLesson = await bookLesson(72);
  await teacher.client.post(`/bookings/${confirmedLesson.id}/confirm`);
  const completedLesson = await bookLesson(200);
  await backdateBooking(stack, completedLesson.id, 48);
  await teacher.client.post(`/bookings/${completedLesson.id}/complete`);
  const cancelledLesson = await bookLesson(220);
  await teacher.client.post(`/bookings/${cancelledLesson.id}/cancel`, {
    reason: "I’m playing a concert that evening. Sorry!",
  });
  await backdateBooking(stack, cancelledLesson.id, 120);
  await holdSlot(learner, await addSlot(teacher, getInstantInHours(2)));
  await addSlot(teacher, getInstantInHours(4));
  await addSlot(teacher, getInstantInHours(260));
}

function createSteps({ page, captureScreen }) {
  return {
    openTab: (name) => page.getByRole("tab", { name, exact: true }).click(),
    async captureAfter(text, name) {
      await page.getByText(text).first().scrollIntoViewIfNeeded();
      await captureScreen(name);
    },
  };
}

async function captureLearner(device) {
  const { page, openApp } = device;
  const { openTab, captureAfter } = createSteps(device);
  await openApp("/my-lessons");
  await captureAfter("Shown in", "my-lessons-upcoming");
  await device.setAirplaneMode(true);
  await captureAfter("may be out of date", "my-lessons-offline");
  await device.setAirplaneMode(false);
  await getButton(page, "Cancel").first().click();
  await captureAfter("It’s too late to cancel", "my-lessons-late-cancel");
  await getButton(page, "OK").click();
  await getButton(page, "Cancel").last().click();
  await captureAfter("Cancel this lesson?", "my-lessons-cancel");
  await getButton(page, "Keep lesson").click();
  await openTab("Past");
  await page.getByRole("radio", { name: "4 stars" }).click();
  await captureAfter("Your rating", "my-lessons-past");
  await getButton(page, "Report a problem").first().click();
  await captureAfter("What happened?", "my-lessons-report");
  await openApp("/teachers");
  await captureAfter("Not paid yet", "teachers-pending-booking");
}

async function captureTeacher(device) {
  const { page } = device;
  const { openTab, captureAfter } = createSteps(device);
  await openTab("Teacher");
  await captureAfter("Shown in", "teaching-calendar");
  await page
    .getByRole("radio", { name: /\d times?$/ })
    .last()
    .click();
  await page
    .getByRole("button", { name: /^Delete the/ })
    .first()
    .click();
  await captureAfter("Delete this slot?", "teaching-delete-slot");
  await getButton(page, "Keep slot").click();
  await getButton(page, "Add a slot").click();
  await page
    .getByLabel("Date", { exact: true })
    .fill(getInstantInHours(-24).toISOString().slice(0, 10));
  await page.getByLabel("Start time").fill("10:00");
  await getButton(page, "Add slot").click();
  await captureAfter("already passed", "teaching-add-slot");
  await getButton(page, "Close").click();
  await openTab("Bookings");
  await captureAfter("New booking", "teaching-bookings");
  await getButton(page, "Cancel").first().click();
  await getButton(page, "Cancel and refund").click();
  await captureAfter("Tell the learner why", "teaching-cancel");
  await getButton(page, "Close").click();
  await getButton(page, "Edit teacher profile").click();
  await captureAfter("Add a photo", "teaching-profile");
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    getButton(page, "Add a photo").click(),
  ]);
  const buffer = await renderPortrait(DEMO_TEACHERS[1].appearance);
  await fileChooser.setFiles({ name: "photo.png", mimeType: "image/png", buffer });
  await captureAfter("Change photo", "teaching-profile-photo");
  await page.getByLabel("Price for").fill("5000");
  await page.getByText("Photo saved").waitFor({ state: "hidden" });
  await getButton(page, "Save profile").click();
  await captureAfter("Currency", "teaching-profile-invalid");
}

async function captureSuspension(device) {
  const { openTab, captureAfter } = createSteps(device);
  await device.openApp("/teachers");
  await openTab("Bookings");
  await device.page.getByText("no longer available").first().waitFor();
  await captureAfter("Your profile is suspended", "teaching-suspended");
}

export async function captureScreens({ stack, createDevice }) {
  const learner = await createAccount(stack, { displayName: "Amelia Hart" });
  const teacher = await createTeacher(stack);
  const learnerDevice = await createDevice();
  await signIn(learnerDevice, learner);
  await getButton(learnerDevice.page, "My lessons").click();
  await createSteps(learnerDevice).captureAfter("No lessons booked", "my-lessons-empty");
  await createLessons(stack, learner, teacher);
  await captureLearner(learnerDevice);

  const teacherDevice = await createDevice();
  await signIn(teacherDevice, teacher);
  await captureTeacher(teacherDevice);
  await suspendTeacher(stack.app, teacher.email);
  await captureSuspension(teacherDevice);

  const newTeacherDevice = await createDevice();
  const { openTab, captureAfter } = createSteps(newTeacherDevice);
  await signIn(
    newTeacherDevice,
    await createAccount(stack, { role: "teacher", displayName: "Zhou Min" }),
  );
  await openTab("Teacher");
  await captureAfter("Approval is pending", "teaching-pending");
}
