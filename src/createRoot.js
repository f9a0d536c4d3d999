import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { AppProviders } from "@/components/AppProviders";
import { createStore } from "@/store/createStore";

const routeContext = require.context("./app", true, /\.js$/);

/** Returns the root component. `services` holds the app's only access to native capabilities. */
export function createRoot(services) {
  const store = createStore(services);
  SplashScreen.preventAutoHideAsync();

  return function Root() {
    return (
      <AppProviders services={services} store={store}>
        <ExpoRoot context={routeContext} />
      </AppProviders>
    );
  };
}
