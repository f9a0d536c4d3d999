const ACTION_TIMEOUT_MS = 30_000;

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** A phone carries its own bundle, so the preview's files stay available in airplane mode. */
async function serveFromNode(route) {
  const response = await fetch(route.request().url());
  await route.fulfill({
    status: response.status,
    contentType: response.headers.get("content-type"),
    body: Buffer.from(await response.arrayBuffer()),
  });
}

/**
 * Returns a simulated phone with a fresh install. `contextOptions` are Playwright's, such as
 * `viewport`, `timezoneId` and `permissions`. Nothing is loaded until `openApp(path)`.
 */
export async function createDevice(stack, contextOptions) {
  const context = await stack.browser.newContext({
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: "en-GB",
    timezoneId: "Europe/London",
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await context.addInitScript((apiUrl) => (globalThis.YANZHU_API_URL = apiUrl), stack.publicUrl);
  const page = await context.newPage();
  const pageErrors = [];
  page.on("pageerror", (error) => pageErrors.push(error));

  const isPreviewUrl = (url) => url.origin === stack.previewOrigin;
  const isApiUrl = (url) => url.origin === stack.publicUrl;
  const abortRequest = (route) => route.abort();

  return {
    context,
    page,
    pageErrors,
    /** Starts the app at `path`. A second call is a restart that keeps the stored data. */
    openApp: (path = "/") => page.goto(stack.previewOrigin + path),
    async setAirplaneMode(isEnabled) {
      if (isEnabled) await context.route(isPreviewUrl, serveFromNode);
      else await context.unroute(isPreviewUrl);
      await context.setOffline(isEnabled);
    },
    /** Fails the API's requests while the device keeps its network. */
    setServerUnreachable: (isUnreachable) =>
      isUnreachable ? context.route(isApiUrl, abortRequest) : context.unroute(isApiUrl),
  };
}

/** Opens the app on a new device that is closed after the test, which fails on any uncaught page error. */
export async function openTestDevice(t, stack, { path, ...contextOptions } = {}) {
  const device = await createDevice(stack, contextOptions);
  t.after(async () => {
    await device.context.close();
    if (device.pageErrors.length > 0) throw device.pageErrors[0];
  });
  await device.openApp(path);
  return device;
}
