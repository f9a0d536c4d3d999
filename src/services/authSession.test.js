import { addEventListener, getLinkingURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import { createFakeAccountServices } from "@test/fakes/accountServices";
import { redirectSystemPath } from "@/app/+native-intent";
import { createAuthSessionService } from "./authSession";

jest.useFakeTimers();
jest.mock("expo-linking", () => ({ addEventListener: jest.fn(), getLinkingURL: jest.fn() }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (array) => require("node:crypto").randomFillSync(array),
  digestStringAsync: async () => "digest",
}));

const EXPECTED_AUTHORIZATION = {
  code: "abc",
  codeVerifier: expect.stringMatching(/^\w{43,128}$/),
  redirectUri: "yanzhu://oauth",
};

/** Starts the service as the app does. `redirectUrl` is the last prompt's successful redirect. */
function startService({ secureStorage } = createFakeAccountServices(), launchUrl = null) {
  getLinkingURL.mockReturnValue(launchUrl);
  const service = createAuthSessionService({ secureStorage });
  const device = {
    secureStorage,
    lateAuthorizations: [],
    requestAuthorization(getBrowserResult) {
      openAuthSessionAsync.mockImplementation(async (url) => {
        device.redirectUrl = `yanzhu://oauth?code=abc&state=${new URL(url).searchParams.get("state")}`;
        return getBrowserResult(device.redirectUrl);
      });
      return service.requestAuthorization("https://api.test/auth/authorize");
    },
    async openUrl(url) {
      addEventListener.mock.lastCall[1]({ url });
      await jest.advanceTimersByTimeAsync(0);
    },
  };
  service.watchLateAuthorizations((authorization) => device.lateAuthorizations.push(authorization));
  return device;
}

test("returns the code and its verifier once, although Android also emits the link", async () => {
  const device = startService();

  const authorization = await device.requestAuthorization(async (url) => {
    await device.openUrl(url);
    return { type: "success", url };
  });
  await device.openUrl(device.redirectUrl);

  expect(authorization).toEqual(EXPECTED_AUTHORIZATION);
  expect(device.lateAuthorizations).toEqual([]);
});

test("rejects a redirect with another request's state", async () => {
  await expect(
    startService().requestAuthorization((url) => ({ type: "success", url: `${url}other` })),
  ).rejects.toMatchObject({ code: "state_mismatch" });
});

test("returns null when the browser is closed", async () => {
  expect(await startService().requestAuthorization(() => ({ type: "cancel" }))).toBeNull();
});

test("reports a redirect that arrives after the prompt was dismissed", async () => {
  const device = startService();
  await device.requestAuthorization(() => ({ type: "dismiss" }));

  await device.openUrl(device.redirectUrl);

  expect(device.lateAuthorizations).toEqual([EXPECTED_AUTHORIZATION]);
});

test("ignores a late redirect with another request's state", async () => {
  const device = startService();
  await device.requestAuthorization(() => ({ type: "dismiss" }));

  await device.openUrl(`${device.redirectUrl}other`);

  expect(device.lateAuthorizations).toEqual([]);
});

test("reports the redirect that relaunches the app after its process was killed", async () => {
  const device = startService();
  await device.requestAuthorization(() => ({ type: "dismiss" }));

  const relaunchedDevice = startService(device, device.redirectUrl);
  await jest.advanceTimersByTimeAsync(0);

  expect(relaunchedDevice.lateAuthorizations).toEqual([EXPECTED_AUTHORIZATION]);
});

test("keeps the router from navigating to the redirect, and to no other link", () => {
  expect(redirectSystemPath({ path: "yanzhu://oauth?code=abc", initial: false })).toBeNull();
  expect(redirectSystemPath({ path: "yanzhu://history", initial: false })).toBe("yanzhu://history");
});
