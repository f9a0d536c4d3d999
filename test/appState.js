import { act } from "expo-router/testing-library";
import { AppState } from "react-native";

/** Moves the app to "background" or "active", through Jest's mock of AppState. */
export function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}
