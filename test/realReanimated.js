import { cleanup } from "@testing-library/react-native";

// expo-router's testing library replaces Reanimated with a mock that has no frame callback and
// never updates an animated style. Import this module first in a test that needs the real one.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));

// Reanimated unregisters a frame callback on a timer, which the next test's fake clock would drop.
afterEach(() => {
  cleanup();
  jest.runOnlyPendingTimers();
});
