import { fireEvent, screen } from "expo-router/testing-library";
import { downloadLessonImages } from "@/helpers/lessonImages";
import { createLessonServices, LESSONS } from "@test/fixtures/lessons";
import { advanceTime, renderScreen } from "@test/renderScreen";
import { TechniqueLinks } from "./TechniqueLinks";

let services;
beforeEach(async () => {
  services = await createLessonServices();
});

function renderLinks(techniqueIds) {
  return renderScreen(() => <TechniqueLinks techniqueIds={techniqueIds} />, { services });
}

test("lists the techniques that have a lesson, in teaching order", async () => {
  await renderLinks(["pi", "gou", "tuo"]);

  const labels = screen.getAllByRole("button").map((button) => button.props.accessibilityLabel);

  expect(labels).toEqual(["Thumb out, 托 Tuō", "Thumb in, 劈 Pī"]);
});

test("opens a technique's lesson", async () => {
  await renderLinks(["tuo"]);

  fireEvent.press(screen.getByRole("button", { name: /Thumb out/ }));

  expect(screen).toHavePathname("/lessons/tuo");
});

test("renders nothing for a score without techniques", async () => {
  await renderLinks([]);

  expect(screen.queryByText("Techniques in this piece")).toBeNull();
});

test("downloads no image before a lesson screen has been opened", async () => {
  await renderLinks(["tuo"]);

  expect(await services.files.listDirectory("lessons")).toEqual([]);
});

test("downloads the images of new lessons when earlier ones are stored", async () => {
  await downloadLessonImages(services, LESSONS.slice(0, 1));

  await renderLinks(["tuo"]);

  expect(await services.files.listDirectory("lessons")).toContain("pi-1.webp");
});

test("lists the stored lessons after a restart without a connection", async () => {
  (await renderLinks(["tuo"])).unmount();
  services.server.isReachable = false;

  await renderLinks(["tuo"]);
  await advanceTime(2000);

  expect(screen.getByRole("button", { name: /Thumb out/ })).toBeOnTheScreen();
});
