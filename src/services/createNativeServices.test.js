import { createFakeServices } from "@test/createFakeServices";
import { createPreviewServices } from "../../dev/createPreviewServices";
import { createNativeServices } from "./createNativeServices";

// Each library's own JavaScript runs. Only the native modules that jest-expo lacks are replaced.
jest.mock("react-native/Libraries/TurboModule/TurboModuleRegistry", () => {
  const registry = jest.requireActual("react-native/Libraries/TurboModule/TurboModuleRegistry");
  const modules = {
    RNCDatePicker: {},
    RNCTimePicker: {},
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCWebViewModule: {},
    AudioAPIModule: {
      install() {
        globalThis.AudioEventEmitter = { addAudioEventListener: () => "subscription" };
      },
    },
  };
  return {
    get: (name) => modules[name] ?? registry.get(name),
    getEnforcing: (name) => modules[name] ?? registry.getEnforcing(name),
  };
});
jest.mock("expo-audio/build/AudioModule", () => ({
  AudioPlayer: class {},
  AudioRecorder: class {},
}));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: { extra: { apiUrl: "https://api.test" } } },
}));

// The preview's stand-ins need these parts of a browser when they are created.
jest.mock("sql.js/dist/sql-wasm-browser.wasm", () => 1);
globalThis.caches = { open: async () => ({ keys: async () => [] }) };
globalThis.location = { origin: "http://localhost" };

/** Returns "audio.claimSession: function" and the like, for each member of each service. */
function listMembers(services) {
  return Object.entries(services)
    .flatMap(([serviceName, service]) =>
      typeof service === "object"
        ? Object.entries(service).map(([name, value]) => `${serviceName}.${name}: ${typeof value}`)
        : `${serviceName}: ${typeof service}`,
    )
    .sort();
}

test("the native services are created for the configured API address", () => {
  const { httpClient } = createNativeServices();

  expect(httpClient.defaults.baseURL).toBe("https://api.test");
});

test("the preview's stand-ins have the same members as the native services", async () => {
  const standIns = await createPreviewServices({ apiBaseUrl: "https://api.test" });

  expect(listMembers(standIns)).toEqual(listMembers(createNativeServices()));
});

test("the fakes have every member of the native services", async () => {
  const fakeMembers = listMembers(await createFakeServices());

  const missingMembers = listMembers(createNativeServices()).filter(
    (member) => !fakeMembers.includes(member),
  );

  expect(missingMembers).toEqual([]);
});
