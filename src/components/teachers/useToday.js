import { getDay } from "@/helpers/lessonTimes";
import { useNowMs } from "@/hooks/useNowMs";

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the device's date, which changes at midnight while the screen is open. */
export function useToday() {
  return getDay(useNowMs(0, UPDATE_INTERVAL_MS));
}
