import { createContext, useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

export const TAB_BAR_HEIGHT = 62;
export const PLAY_BUTTON_RISE = 30;
export const TAB_BAR_CLEARANCE = TAB_BAR_HEIGHT + PLAY_BUTTON_RISE;

export const HasTabBarContext = createContext(false);

/** Returns the height that the home bar and, within a tab, the tab bar cover. */
export function useBottomInset() {
  const hasTabBar = useContext(HasTabBarContext);
  return useSafeAreaInsets().bottom + (hasTabBar ? TAB_BAR_CLEARANCE : 0);
}
