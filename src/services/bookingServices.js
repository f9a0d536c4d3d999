import { WebView } from "react-native-webview";

export function createBookingServices() {
  return { WebView };
}
