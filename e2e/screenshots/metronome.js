async function savePreset(page, name) {
  await page.getByRole("button", { name: "Save preset" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await page.getByRole("radio", { name }).waitFor();
}

export async function captureScreens({ createDevice, viewport }) {
  const { page, openApp, captureScreen } = await createDevice();
  const clickButton = (name, options) =>
    page.getByRole("button", { name, exact: true }).click(options);

  await openApp("/presets");
  await page.getByText("No presets yet").waitFor();
  await captureScreen("presets-empty");
  await clickButton("Open the metronome");
  await page.getByRole("slider", { name: "Tempo" }).waitFor();
  await captureScreen("metronome-stopped");
  await page.setViewportSize({ width: viewport.height, height: viewport.width });
  await captureScreen("metronome-landscape");
  await page.setViewportSize(viewport);

  await clickButton("Save preset");
  await page.getByRole("textbox", { name: "Name" }).fill("A name that is far too long");
  await clickButton("Save");
  await captureScreen("metronome-preset-invalid");
  await clickButton("Cancel");
  await savePreset(page, "Warm-up");
  await clickButton("Faster", { delay: 2800 });
  await page.getByRole("radio", { name: "3 clicks" }).click();
  await savePreset(page, "Tremolo, second page");
  await clickButton("Start");
  await page.getByRole("slider", { name: "Tempo" }).scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, -2000);
  await captureScreen("metronome-running");

  await page.getByRole("switch", { name: "Speed trainer" }).click();
  await page.getByRole("switch", { name: "Lights only" }).click();
  await page.mouse.wheel(0, 2000);
  await captureScreen("metronome-settings");
  await page.getByRole("radio", { name: "6 beats" }).click();
  await page.mouse.wheel(0, -2000);
  await captureScreen("metronome-lights-only");

  await page.getByRole("tab", { name: "Simulator" }).click();
  await captureScreen("metronome-with-simulator");

  await openApp("/presets");
  await page.getByText("Warm-up").waitFor();
  await captureScreen("presets");
  await clickButton("Rename Warm-up");
  await captureScreen("presets-rename");
  await clickButton("Cancel");
  await clickButton("Delete Warm-up");
  await captureScreen("presets-delete");
}
