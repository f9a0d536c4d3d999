import { fireEvent, screen } from "expo-router/testing-library";
import { createLessonServices } from "@test/fixtures/lessons";
import { renderScreen } from "@test/renderScreen";
import { TechniqueLinks } from "./TechniqueLinks";

async function renderLinks(techniqueIds) {
  const services = await createLessonServices();
  await renderScreen(() => <TechniqueLinks techniqueIds={techniqueIds} />, { services });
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
