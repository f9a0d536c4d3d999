import { openURL } from "expo-linking";
import { useRef } from "react";
import { WebView } from "react-native-webview";

// The library's default drops an app link unless `canOpenURL` accepts it, which needs each bank's
// scheme in the manifest. `handleLoadRequest` decides instead.
const ALL_ORIGINS = ["*"];
const WEB_URL_PATTERN = /^(https?|about|blob|data):/i;

/** When no app handles `url`, the payment page stays open with its other ways to verify. */
function openExternalUrl(url) {
  openURL(url).catch(() => {});
}

function handleLoadRequest({ url }) {
  const isWebUrl = WEB_URL_PATTERN.test(url);
  if (!isWebUrl) openExternalUrl(url);
  return isWebUrl;
}

/**
 * Shows `url`, and calls `onPageLoad(url)` or `onError(url)` after each page. Its cookies never
 * reach the next payer.
 */
export function PaymentWebView({ url, label, onPageLoad, onError }) {
  // On iOS, the error event of a page that never arrived holds the previous page's address.
  const requestedUrl = useRef(url);
  const reportError = () => onError(requestedUrl.current);
  return (
    <WebView
      accessibilityLabel={label}
      source={{ uri: url }}
      incognito
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleLoadRequest}
      // Without it, iOS replaces the payment form with the linked page and offers no way back.
      onOpenWindow={({ nativeEvent }) => openExternalUrl(nativeEvent.targetUrl)}
      onLoadStart={({ nativeEvent }) => {
        requestedUrl.current = nativeEvent.url;
      }}
      onLoad={({ nativeEvent }) => onPageLoad(nativeEvent.url)}
      onHttpError={({ nativeEvent }) => onError(nativeEvent.url)}
      onError={reportError}
      onContentProcessDidTerminate={reportError}
      onRenderProcessGone={reportError}
    />
  );
}
