import { createFakeAudio } from "../../test/fakes/audio.js";
import { createTransport } from "./transport.js";

function createTestTransport() {
  const player = { startPlayback: jest.fn(), updateSettings: jest.fn(), stopPlayback: jest.fn() };
  const createPlayer = (callbacks) => Object.assign(player, callbacks);
  return { player, transport: createTransport({ audio: createFakeAudio(), createPlayer }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("applies the first change of a drag at once and coalesces the rest", async () => {
  const { player, transport } = createTestTransport();
  await transport.startPlayback();

  [61, 62, 63, 64].forEach((bpm) => transport.updateSettings({ bpm }));
  jest.advanceTimersByTime(1000);

  expect(player.updateSettings.mock.calls).toEqual([[{ bpm: 61 }], [{ bpm: 64 }]]);
});

test("does not send a speed trainer's tempo back to the player", async () => {
  const { player, transport } = createTestTransport();
  await transport.startPlayback();

  player.onTempoChange(70);
  transport.updateSettings({ bpm: 70 });

  expect(player.updateSettings).not.toHaveBeenCalled();
});

test("stays silent when it is stopped before the session is active", async () => {
  const { player, transport } = createTestTransport();

  const starting = transport.startPlayback();
  transport.stopPlayback();
  await starting;

  expect(player.startPlayback).not.toHaveBeenCalled();
});
