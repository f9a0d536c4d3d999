import { useEffect, useState } from "react";
import { useIsScreenVisible } from "./useIsScreenVisible";
import { useServices } from "./useServices";

const DEFAULT_INTERVAL_MS = 1000;

/** Returns the device's time plus `clockOffsetMs`, updated every `intervalMs` while visible. */
export function useNowMs(clockOffsetMs = 0, intervalMs = DEFAULT_INTERVAL_MS) {
  const { clock } = useServices();
  const isVisible = useIsScreenVisible();
  const [deviceNowMs, setDeviceNowMs] = useState(() => clock.getNow().getTime());

  useEffect(() => {
    if (!isVisible) return undefined;
    const updateNow = () => setDeviceNowMs(clock.getNow().getTime());
    const intervalId = setInterval(updateNow, intervalMs);
    updateNow();
    return () => clearInterval(intervalId);
  }, [clock, intervalMs, isVisible]);

  return deviceNowMs + clockOffsetMs;
}
