import { DEFAULT_KEY } from "@/audio/tunings";
import { useDevicePreference } from "@/hooks/usePreference";

/** Returns `[key, saveKey]`, shared by the Play tab and the full-screen simulator. */
export function useSimulatorKey() {
  return useDevicePreference("simulatorKey", DEFAULT_KEY);
}
