import { useIsFocused } from "expo-router";
import { useIsAppActive } from "./useIsAppActive";

/** Returns true while the calling screen has focus and the app is in the foreground. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}
