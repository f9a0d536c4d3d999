import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { buildPlayback } from "@test/audio/buildPlayback";
import { createFakeServices } from "@test/createFakeServices";
import { createScore } from "@test/fixtures/scores";
import { advanceTime, renderScreen } from "@test/renderScreen";
import { ListenButton } from "./ListenButton";

const engravedScore = createScore({ tempoBpm: 240, playback: buildPlayback({ bars: [{}] }) });

async function startListening(services) {
  const view = await renderScreen(() => <ListenButton score={engravedScore} />, { services });
  fireEvent.press(screen.getByRole("button", { name: "Listen" }));
  await advanceTime();
  return view;
}

test("plays the notes, then offers Listen again", async () => {
  const { services } = await startListening();
  expect(screen.getByRole("button", { name: "Stop" })).toBeOnTheScreen();

  await advanceTime(3000);

  const plucks = services.audio.getAudioContext().sources.filter((source) => !source.loop);
  expect(plucks).toHaveLength(4);
  expect(screen.getByRole("button", { name: "Listen" })).toBeOnTheScreen();
});

test("stops when another screen opens", async () => {
  const { services } = await startListening();

  act(() => router.push("/other"));
  await advanceTime();

  expect(services.audio.getSessionState()).toBeNull();
});

test("says so when the samples fail to load", async () => {
  const services = await createFakeServices();
  services.audio.decodeAsset = () => Promise.reject(new Error("decoding failed"));

  await startListening(services);

  expect(screen.getByText(/The guzheng sounds didn’t load/)).toBeOnTheScreen();
});

test("loads no samples until it is pressed", async () => {
  const services = await createFakeServices();
  const decodeAsset = jest.spyOn(services.audio, "decodeAsset");

  await renderScreen(() => <ListenButton score={engravedScore} />, { services });

  expect(decodeAsset).not.toHaveBeenCalled();
});

test("stays silent when the samples arrive after another screen has opened", async () => {
  const services = await createFakeServices();
  const { decodeAsset } = services.audio;
  services.audio.decodeAsset = () =>
    new Promise((resolve) => setTimeout(() => resolve(decodeAsset()), 1000));
  await startListening(services);

  act(() => router.push("/other"));
  await advanceTime(1000);

  expect(services.audio.getAudioContext().sources).toEqual([]);
});

test("is absent for a scan", async () => {
  await renderScreen(() => <ListenButton score={createScore()} />);

  expect(screen.queryByRole("button")).toBeNull();
});
