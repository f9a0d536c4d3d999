async function captureFirstLaunch({ createDevice }) {
  const { page, context, openApp, setServerUnreachable, captureScreen } = await createDevice();
  await setServerUnreachable(true);
  await openApp("/learn");
  await page.getByText("Connect to get the lessons").waitFor();
  await captureScreen("lessons-first-launch-offline");

  await setServerUnreachable(false);
  await context.route("**/lessons?*", () => {});
  await openApp("/learn");
  await page.getByLabel("Loading lessons").waitFor();
  await captureScreen("lessons-loading");

  await context.unroute("**/lessons?*");
  await context.route("**/images/*", (route) => route.abort());
  await openApp("/learn");
  await page.getByRole("button", { name: "Try saving again" }).scrollIntoViewIfNeeded();
  await captureScreen("lessons-saving-failed");
  await page.getByRole("button", { name: /^Vibrato/ }).click();
  await page.getByText("Connect to see this picture").first().waitFor();
  await captureScreen("lessons-picture-missing");
  await context.close();
}

export async function captureScreens({ createDevice }) {
  await captureFirstLaunch({ createDevice });

  const { page, openApp, setAirplaneMode, captureScreen } = await createDevice();
  const getButton = (name) => page.getByRole("button", { name });
  await openApp("/learn");
  await page.getByText("All lessons are saved for offline").waitFor();
  await captureScreen("lessons-list");
  await getButton(/^Harmonic/).scrollIntoViewIfNeeded();
  await captureScreen("lessons-list-scrolled");

  await getButton(/^Thumb out/).click();
  await getButton("Next step").click();
  await captureScreen("lessons-step");
  await getButton("Next step").click();
  await getButton("Next step").click();
  await captureScreen("lessons-mistake");
  await getButton("Next step").click();
  await getButton("Mark as learned").click();
  await captureScreen("lessons-learned");
  await page.getByText("Pieces that use it").scrollIntoViewIfNeeded();
  await captureScreen("lessons-scores");

  await setAirplaneMode(true);
  await openApp("/learn");
  await page.getByText("Showing saved lessons").waitFor();
  await captureScreen("lessons-list-offline");
  await openApp("/lessons/no-such-lesson");
  await page.getByText("We can’t find that lesson").waitFor();
  await captureScreen("lessons-not-found");
}
