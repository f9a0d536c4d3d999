import createAppConfig from "../../app.config";
import { getApiBaseUrl } from "./apiBaseUrl";

afterEach(() => jest.restoreAllMocks());

test("uses the computer that serves the bundle in development", () => {
  expect(getApiBaseUrl({ extra: { apiPort: "3000" }, hostUri: "studio.local:8081" })).toBe(
    "http://studio.local:3000",
  );
});

test("prefers the configured address", () => {
  const expoConfig = {
    extra: { apiUrl: "https://api.example.com/" },
    hostUri: "studio.local:8081",
  };

  expect(getApiBaseUrl(expoConfig)).toBe("https://api.example.com");
});

test("refuses a production build whose API address is not HTTPS", () => {
  jest.replaceProperty(process, "env", {
    APP_VARIANT: "production",
    API_URL: "http://api.example.com",
  });

  expect(createAppConfig).toThrow("API_URL must start with https://");
});
