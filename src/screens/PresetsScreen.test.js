import "@test/realReanimated";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { saveRecord } from "@/store/recordsSlice";
import { pressControl } from "@test/interactions";
import { advanceTime, renderScreen } from "@test/renderScreen";
import { PlayScreen } from "./PlayScreen";
import { PresetsScreen } from "./PresetsScreen";

async function renderPreset(fields) {
  const view = await renderScreen(PresetsScreen, {
    route: "presets",
    routes: { play: PlayScreen },
  });
  const data = { name: "Tremolo", bpm: 96, beatsPerBar: 3, accentFirst: true, ...fields };
  const id = view.services.createId();
  await act(() => view.store.dispatch(saveRecord({ type: "metronomePreset", id, data })));
  await advanceTime();
}

test("opens the metronome with the chosen preset", async () => {
  await renderPreset();

  await pressControl(/^Use Tremolo/);

  expect(screen).toHavePathname("/play");
  expect(screen.getByRole("radio", { name: "Tremolo · 96" })).toBeChecked();
});

test("uses the default sound for a preset whose sound this version lacks", async () => {
  await renderPreset({ sound: "cowbell" });

  await pressControl(/^Use Tremolo/);

  expect(screen.getByRole("radio", { name: "Woodblock" })).toBeChecked();
});

test("renames a preset and keeps its settings", async () => {
  await renderPreset();

  await pressControl("Rename Tremolo");
  fireEvent.changeText(screen.getByLabelText("Name"), "摇指");
  await pressControl("Save");

  expect(screen.getByRole("button", { name: "Use 摇指, 96 BPM · 3 beats" })).toBeOnTheScreen();
  expect(screen.queryByText("Tremolo")).toBeNull();
});

test("deletes a preset after asking", async () => {
  await renderPreset();

  await pressControl("Delete Tremolo");
  await pressControl("Delete");

  expect(screen.getByText("No presets yet")).toBeOnTheScreen();
});
