import { openAuthSessionAsync } from "expo-web-browser";
import { redirectSystemPath } from "@/app/+native-intent";
import { createAuthSessionService } from "./authSession";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  getRandomValues: (array) => require("node:crypto").randomFillSync(array),
  digestStringAsync: async () => "digest",
}));

function requestAuthorization(getBrowserResult) {
  openAuthSessionAsync.mockImplementation(async (url) =>
    getBrowserResult(new URL(url).searchParams.get("state")),
  );
  return createAuthSessionService().requestAuthorization("https://api.test/auth/authorize");
}

test("returns the code and its verifier from the app's redirect", async () => {
  const authorization = await requestAuthorization((state) => ({
    type: "success",
    url: `yanzhu://oauth?code=abc&state=${state}`,
  }));

  expect(authorization).toEqual({
    code: "abc",
    codeVerifier: expect.stringMatching(/^\w{43,128}$/),
    redirectUri: "yanzhu://oauth",
  });
});

test("rejects a redirect with another request's state", async () => {
  await expect(
    requestAuthorization(() => ({ type: "success", url: "yanzhu://oauth?code=abc&state=other" })),
  ).rejects.toMatchObject({ code: "state_mismatch" });
});

test("returns null when the browser is closed", async () => {
  expect(await requestAuthorization(() => ({ type: "cancel" }))).toBeNull();
});

test("keeps the router from navigating to the redirect, and to no other link", () => {
  expect(redirectSystemPath({ path: "yanzhu://oauth?code=abc", initial: false })).toBeNull();
  expect(redirectSystemPath({ path: "yanzhu://history", initial: false })).toBe("yanzhu://history");
});
