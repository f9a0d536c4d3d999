import { createFakeAudioContext } from "../../test/fakes/audio.js";
import { startAudioTicker } from "./audioTicker.js";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("ticks on the audio thread's loop event while timers are suspended", () => {
  const audioContext = createFakeAudioContext();
  const onTick = jest.fn();
  startAudioTicker(audioContext, onTick);

  audioContext.sources[0].onLoopEnded();

  expect(onTick).toHaveBeenCalledTimes(1);
});

test("ticks on a timer until it is stopped", () => {
  const onTick = jest.fn();
  const stopTicker = startAudioTicker(createFakeAudioContext(), onTick);

  jest.advanceTimersByTime(1000);
  stopTicker();
  jest.advanceTimersByTime(1000);

  expect(onTick).toHaveBeenCalledTimes(5);
});
