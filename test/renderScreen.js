import { Stack } from "expo-router";
import { act, renderRouter } from "expo-router/testing-library";
import { useEffect } from "react";
import { AppProviders } from "@/components/AppProviders";
import { ToastHost } from "@/components/ToastHost";
import { createStore } from "@/store/createStore";
import { setUser } from "@/store/sessionSlice";
import { loadStoredState, startBackgroundTasks } from "@/store/startup";
import { createFakeServices } from "./createFakeServices";

// Lets RTK Query's batched notifications and the resulting renders finish.
const SETTLE_MS = 100;

/** Advances the fake timers, and applies the state updates that follow. */
export function advanceTime(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders `ScreenComponent` at `route` in the real router and store, with Jest's fake timers.
 * Other links lead to an empty screen, so a test can assert `expect(screen).toHavePathname(...)`.
 * Rendering again with the same `services` simulates a restart.
 */
export async function renderScreen(
  ScreenComponent,
  { route = "index", url = route === "index" ? "/" : `/${route}`, routes, services, user } = {},
) {
  const resolvedServices = services ?? (await createFakeServices());
  const store = createStore(resolvedServices);
  await store.dispatch(loadStoredState());
  if (user) store.dispatch(setUser(user));

  function TestLayout() {
    useEffect(() => store.dispatch(startBackgroundTasks()), []);
    return (
      <AppProviders services={resolvedServices} store={store}>
        <Stack screenOptions={{ headerShown: false }} />
        <ToastHost />
      </AppProviders>
    );
  }

  const EmptyScreen = () => null;
  const view = renderRouter(
    {
      _layout: TestLayout,
      index: EmptyScreen,
      "[...path]": EmptyScreen,
      ...routes,
      [route]: ScreenComponent,
    },
    { initialUrl: url },
  );
  await advanceTime();
  return { services: resolvedServices, store, unmount: view.unmount };
}
