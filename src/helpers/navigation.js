import { router } from "expo-router";

/** Goes back, or to the first tab when a link opened the current screen directly. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
