import { openURL } from "expo-linking";

export function createLinkingService() {
  return { openUrl: (url) => openURL(url) };
}
