import { useEffect } from "react";
import { useFrameCallback, useSharedValue } from "react-native-reanimated";
import { getBeatPositionAt } from "@/audio/beatSchedule";
import { useServices } from "./useServices";

const SYNC_INTERVAL_MS = 250;

/** The audio clock advances one callback at a time, so smaller differences are not drift. */
const CLOCK_TOLERANCE_SEC = 0.025;

/**
 * Returns a shared value that holds the beat position being heard, or null. The UI thread computes
 * it on every frame from a copy of the beat schedule, so a beat causes no render.
 *
 * `Date.now()` is the clock that both threads share. It only bridges the time between two readings
 * of the audio clock.
 */
export function useBeatPosition(transport, { isEnabled, visualDelayMs }) {
  const { audio } = useServices();
  const schedule = useSharedValue(null);
  const position = useSharedValue(null);

  const frameCallback = useFrameCallback(() => {
    "worklet";
    const { segments = [], clockOffsetSec = 0 } = schedule.get() ?? {};
    position.set(getBeatPositionAt(segments, Date.now() / 1000 + clockOffsetSec));
  }, false);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let clockOffsetSec = Infinity;

    function copySchedule() {
      const offsetSec = audio.getAudioContext().currentTime - (Date.now() + visualDelayMs) / 1000;
      if (Math.abs(offsetSec - clockOffsetSec) > CLOCK_TOLERANCE_SEC) clockOffsetSec = offsetSec;
      schedule.set({ segments: transport.getBeatSchedule(), clockOffsetSec });
    }

    copySchedule();
    const unsubscribe = transport.subscribe(copySchedule);
    const intervalId = setInterval(copySchedule, SYNC_INTERVAL_MS);
    frameCallback.setActive(true);
    return () => {
      unsubscribe();
      clearInterval(intervalId);
      frameCallback.setActive(false);
      schedule.set(null);
      position.set(null);
    };
  }, [audio, transport, isEnabled, visualDelayMs, frameCallback, schedule, position]);

  return position;
}
