import { DEFAULT_CLICK_SETTINGS } from "@/audio/clickSettings";
import { useDevicePreference } from "@/hooks/usePreference";
import { useStoredSettings } from "@/hooks/useStoredSettings";
import { DEVICE_SCOPE } from "@/store/preferencesSlice";

const DEFAULT_SETTINGS = { ...DEFAULT_CLICK_SETTINGS, visualDelayMs: 0 };

/** The Play tab's metronome settings. Practice shares `sound` and `visualDelayMs`. */
export function useMetronomeSettings() {
  return useStoredSettings(DEVICE_SCOPE, "metronome", DEFAULT_SETTINGS);
}

/** The Play tab's selected tool: "simulator", "tuner" or "metronome". */
export function usePlayTool() {
  return useDevicePreference("playTool", "metronome");
}
