import { screen } from "expo-router/testing-library";
import { createFakeServices } from "@test/createFakeServices";
import { pressControl } from "@test/interactions";
import { renderScreen } from "@test/renderScreen";
import { upsertRecord } from "@/database/recordsRepository";
import { HistoryScreen } from "./HistoryScreen";

const JASMINE = { scoreId: "jasmine", scoreTitle: "Jasmine Flower", bpm: 60 };

async function renderHistory(sessions) {
  const services = await createFakeServices();
  services.clock.getNow = () => new Date(2027, 0, 6, 12);
  for (const [index, { userId = null, ...data }] of sessions.entries()) {
    await upsertRecord(services.database, {
      userId,
      type: "practiceSession",
      id: `${index}`,
      data,
    });
  }
  await renderScreen(HistoryScreen, { services });
}

test("shows the empty state when only another user has practised", async () => {
  await renderHistory([{ userId: "other", startedAt: new Date(2027, 0, 5), durationSec: 60 }]);

  expect(screen.getByText("No practice yet")).toBeOnTheScreen();
});

test("sums minutes by week and by score", async () => {
  await renderHistory([
    { ...JASMINE, startedAt: new Date(2027, 0, 5), durationSec: 600 },
    { ...JASMINE, startedAt: new Date(2026, 11, 31), durationSec: 3600 },
    { scoreId: null, startedAt: new Date(2027, 0, 4), durationSec: 300 },
  ]);

  expect(screen.getByLabelText("Week of 4 January: 15 minutes")).toBeOnTheScreen();
  expect(screen.getByLabelText("Week of 28 December: 60 minutes")).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Jasmine Flower, 1 h 10 min, 2 sessions/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Free practice, 5 min, 1 session/)).toBeOnTheScreen();
});

test("pages back to earlier weeks", async () => {
  await renderHistory([{ ...JASMINE, startedAt: new Date(2026, 10, 10), durationSec: 600 }]);

  await pressControl("Earlier weeks");

  expect(screen.getByLabelText("Week of 9 November: 10 minutes")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Earlier weeks" })).toBeDisabled();
});

test("lists a score's sessions", async () => {
  await renderHistory([{ ...JASMINE, startedAt: new Date(2027, 0, 5, 18, 30), durationSec: 600 }]);

  await pressControl(/^Jasmine Flower/);

  expect(screen.getByText("10 min at 60 BPM")).toBeOnTheScreen();
  expect(screen.getByText("Tue 5 Jan 2027, 18:30")).toBeOnTheScreen();
});
