import { getDay } from "@/helpers/lessonTimes";
import { useNowMs } from "@/hooks/useNowMs";

/** Returns the device's date, which changes at midnight while the screen is open. */
export function useToday() {
  return getDay(useNowMs());
}
