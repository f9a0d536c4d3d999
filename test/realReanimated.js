// expo-router's testing library replaces Reanimated with a mock that has no frame callback and
// never updates an animated style. Import this module first in a test that needs the real one.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
