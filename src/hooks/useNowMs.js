import { useEffect, useState } from "react";
import { useIsScreenVisible } from "./useIsScreenVisible";
import { useServices } from "./useServices";

const TICK_INTERVAL_MS = 1000;

/** Returns the device's time plus `clockOffsetMs`, updated each second while the screen is visible. */
export function useNowMs(clockOffsetMs = 0) {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const [deviceNowMs, setDeviceNowMs] = useState(() => clock.getNow().getTime());

  useEffect(() => {
    if (!isVisible) return undefined;
    const updateNow = () => setDeviceNowMs(clock.getNow().getTime());
    const intervalId = setInterval(updateNow, TICK_INTERVAL_MS);
    updateNow();
    return () => clearInterval(intervalId);
  }, [clock, isVisible]);

  return deviceNowMs + clockOffsetMs;
}
