import { openURL } from "expo-linking";
import { WebView } from "react-native-webview";

// The library's default drops an app link unless `canOpenURL` accepts it, which needs each bank's
// scheme in the manifest. `handleLoadRequest` decides instead.
const ALL_ORIGINS = ["*"];
const WEB_URL_PATTERN = /^(https?|about|blob|data):/i;

function handleLoadRequest({ url }) {
  if (WEB_URL_PATTERN.test(url)) return true;
  // When the bank's app is not installed, the page stays open with its other ways to verify.
  openURL(url).catch(() => {});
  return false;
}

/** Shows `url`, and calls `onPageLoad(url)` after each page. Its cookies never reach the next payer. */
export function PaymentWebView({ url, label, onPageLoad, onError }) {
  return (
    <WebView
      aria-label={label}
      source={{ uri: url }}
      incognito
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleLoadRequest}
      onLoad={(event) => onPageLoad(event.nativeEvent.url)}
      onError={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
