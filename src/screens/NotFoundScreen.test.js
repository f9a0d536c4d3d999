import { fireEvent, screen } from "expo-router/testing-library";
import { renderScreen } from "@test/renderScreen";
import { NotFoundScreen } from "./NotFoundScreen";

test("leads back to the Scores tab", async () => {
  await renderScreen(NotFoundScreen, { route: "missing" });

  fireEvent.press(screen.getByRole("button", { name: "Go to Scores" }));

  expect(screen).toHavePathname("/");
});
