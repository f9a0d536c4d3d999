import Constants from "expo-constants";

/**
 * Returns the configured API address. A development build without one uses the computer that serves
 * its bundle, so a phone on the same network needs no setting.
 */
export function getApiBaseUrl({ extra, hostUri } = Constants.expoConfig) {
  if (extra.apiUrl) return extra.apiUrl.replace(/\/+$/, "");
  if (!hostUri)
    throw new Error("API_URL must be set when the app is built without a development server");
  return `http://${hostUri.replace(/:\d+$/, "")}:${extra.apiPort}`;
}
