export async function captureScreens({ createDevice }) {
  const { page, openApp, captureScreen } = await createDevice();
  await openApp("/no-such-page");
  await page.getByText("We can’t find that page").waitFor();
  await captureScreen("not-found");
  await openApp("/");
  await page.getByRole("tab", { name: "Scores" }).waitFor();
  await captureScreen("scores");
}
