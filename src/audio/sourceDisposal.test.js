import { createFakeAudioContext } from "../../test/fakes/audio.js";
import { disposeSourceAfter } from "./sourceDisposal.js";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ["keeps a source connected until the audio thread has passed its end", 1050, true],
  ["disconnects a source after its end", 1200, false],
])("%s", (_name, elapsedMs, isConnected) => {
  const audioContext = createFakeAudioContext();
  const source = audioContext.createBufferSource();
  source.connect(audioContext.destination);
  disposeSourceAfter(audioContext, 1, source);

  jest.advanceTimersByTime(elapsedMs);
  disposeSourceAfter(audioContext, 5, audioContext.createBufferSource());

  expect(source.isConnected).toBe(isConnected);
});
