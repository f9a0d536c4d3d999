const SCORE_LIST_URL = /:\d+\/scores(\?|$)/;
const IMAGE_URL = /\/images\/[0-9a-f]{64}/;

function holdRequest() {}

async function captureLibrary({ page, openApp, captureScreen }) {
  await openApp("/");
  await page.getByRole("button", { name: "Add Jasmine Flower to favourites", exact: true }).click();
  await page.getByRole("button", { name: "Remove Jasmine Flower from favourites" }).waitFor();
  await captureScreen("scores-list");

  await page.getByRole("button", { name: "Level", exact: true }).click();
  await page.getByRole("checkbox", { name: "Level 3" }).click();
  await page.getByRole("checkbox", { name: "Level 4" }).click();
  await captureScreen("scores-level-filter");
  await page.getByRole("button", { name: "Show scores" }).click();
  await Promise.all([page.waitForResponse(/q=spring/), page.getByRole("searchbox").fill("spring")]);
  await captureScreen("scores-search");

  await page.getByRole("searchbox").fill("autumn thunder");
  await page.getByText("No scores match").waitFor();
  await captureScreen("scores-no-match");
}

async function captureDetail({ page, context, openApp, captureScreen }) {
  await openApp("/downloads");
  await page.getByText("No downloads yet").waitFor();
  await captureScreen("downloads-empty");

  await openApp("/scores/jasmine-flower-concert");
  await page.getByText("Page 1 of").waitFor();
  await captureScreen("score-detail");

  await context.route(IMAGE_URL, holdRequest);
  await page.getByRole("button", { name: "Download for offline" }).click();
  await captureScreen("score-downloading");
  await page.getByRole("button", { name: "Cancel download" }).click();
  await context.route(IMAGE_URL, (route) => route.abort());
  await page.getByRole("button", { name: "Download for offline" }).click();
  await page.getByText("The download stopped").waitFor();
  await captureScreen("score-download-failed");
  await context.unroute(IMAGE_URL);
  await page.getByRole("button", { name: "Retry download" }).click();
  await page.getByText("is ready offline").waitFor();
  await page.getByText("Licence:").scrollIntoViewIfNeeded();
  await captureScreen("score-detail-end");

  await openApp("/scores/jasmine-flower-concert/pages");
  await page.getByRole("button", { name: "Next page" }).click();
  await captureScreen("score-pages");

  await context.route(IMAGE_URL, (route) => route.abort());
  await openApp("/scores/jasmine-flower/pages");
  await page.getByText("This page didn’t load").waitFor();
  await captureScreen("score-pages-failed");
  await context.unroute(IMAGE_URL);
  await page.getByRole("button", { name: "Try again" }).click();
  await page.getByRole("img", { name: /^Jasmine Flower, page 1/ }).waitFor();

  await openApp("/downloads");
  await page.getByText("On this phone").waitFor();
  await captureScreen("downloads");
  await page.getByRole("button", { name: /^Remove the download/ }).click();
  await captureScreen("downloads-remove");

  await context.route(SCORE_LIST_URL, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await openApp("/downloads");
  await page.getByRole("button", { name: /^Remove the download/ }).click();
  await page.getByText("has left the library").waitFor();
  await captureScreen("downloads-remove-withdrawn");
  await context.unroute(SCORE_LIST_URL);

  await openApp("/favourites");
  await page.getByRole("button", { name: /^Jasmine Flower,/ }).waitFor();
  await captureScreen("favourites");

  await openApp("/scores/withdrawn");
  await page.getByText("This score isn’t in the library").waitFor();
  await captureScreen("score-withdrawn");
}

async function captureOffline({ page, openApp, setAirplaneMode, captureScreen }) {
  await setAirplaneMode(true);
  await openApp("/");
  await page.getByText("You’re offline").waitFor();
  await captureScreen("scores-offline");

  await page.getByRole("button", { name: /^Jasmine Flower,/ }).click();
  await page.getByText("The pages aren’t downloaded").waitFor();
  await captureScreen("score-offline-favourite");
}

async function captureFirstLaunch({ page, context, openApp, setServerUnreachable, captureScreen }) {
  await openApp("/favourites");
  await page.getByText("No favourites yet").waitFor();
  await captureScreen("favourites-empty");

  await context.route(SCORE_LIST_URL, holdRequest);
  await openApp("/");
  await page.getByRole("progressbar").waitFor();
  await captureScreen("scores-loading");

  await context.route(SCORE_LIST_URL, (route) =>
    route.fulfill({ status: 500, json: { code: "internal_error" } }),
  );
  await openApp("/");
  await page.getByText("That didn’t load").waitFor();
  await captureScreen("scores-error");

  await setServerUnreachable(true);
  await openApp("/");
  await page.getByText("No downloads yet").waitFor();
  await captureScreen("scores-offline-empty");
}

export async function captureScreens({ createDevice }) {
  const device = await createDevice();
  await captureLibrary(device);
  await captureDetail(device);
  await captureOffline(device);
  await captureFirstLaunch(await createDevice());
}
