import { fireEvent, screen } from "expo-router/testing-library";
import { advanceTime, renderScreen } from "@test/renderScreen";
import { SimulatorScreen } from "./SimulatorScreen";

test("locks to landscape until it is left for the Play tab", async () => {
  const { services } = await renderScreen(SimulatorScreen, { route: "simulator" });
  expect(services.orientation.isLockedToLandscape).toBe(true);

  fireEvent.press(screen.getByRole("button", { name: "Leave full screen" }));
  await advanceTime();

  expect(screen).toHavePathname("/play");
  expect(services.orientation.isLockedToLandscape).toBe(false);
});

test("changes the key", async () => {
  await renderScreen(SimulatorScreen, { route: "simulator" });

  fireEvent.press(screen.getByRole("radio", { name: "Key of A" }));
  await advanceTime();

  expect(screen.getByRole("radio", { name: "Key of A" })).toBeChecked();
});
