import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import { setAppState } from "@test/appState";
import { createNetworkService } from "./network";

jest.mock("expo-network", () => ({
  ...jest.requireActual("expo-network"),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
  getNetworkStateAsync: jest.fn(),
}));

const NO_NETWORK = { type: "NONE", isConnected: false };
const WIFI = { type: "WIFI", isConnected: true };

async function watchConnection(initialState) {
  const listener = jest.fn();
  getNetworkStateAsync.mockResolvedValue(initialState);
  createNetworkService().watchConnection(listener);
  await Promise.resolve();
  return listener;
}

test("reports the loss of the network", async () => {
  const listener = await watchConnection(WIFI);

  addNetworkStateListener.mock.lastCall[0](NO_NETWORK);

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test("treats a network of unknown type as connected", async () => {
  const listener = await watchConnection({ type: "UNKNOWN", isConnected: false });

  expect(listener).toHaveBeenLastCalledWith(true);
});

test("reads the state again when the app returns to the foreground", async () => {
  const listener = await watchConnection(NO_NETWORK);
  getNetworkStateAsync.mockResolvedValue(WIFI);

  setAppState("active");
  await Promise.resolve();

  expect(listener).toHaveBeenLastCalledWith(true);
});
