import { screen } from "expo-router/testing-library";
import { createFakeServices } from "@test/createFakeServices";
import { FakeApiError } from "@test/fakes/server";
import { createScore, serveScores } from "@test/fixtures/scores";
import { pressControl } from "@test/interactions";
import { renderScreen } from "@test/renderScreen";
import { DownloadsScreen } from "./DownloadsScreen";
import { FavouritesScreen } from "./FavouritesScreen";
import { ScoreDetailScreen } from "./ScoreDetailScreen";

const score = createScore({ tempoBpm: 72 });

async function renderDetail(existingServices) {
  const services = existingServices ?? (await createFakeServices());
  if (!existingServices) serveScores(services.server, [score]);
  return renderScreen(ScoreDetailScreen, {
    route: "scores/[id]/index",
    url: `/scores/${score.id}`,
    services,
  });
}

/** Presses `buttonName` on Score detail, closes the app, and returns the phone's services. */
async function pressAndCloseApp(buttonName) {
  const { services, unmount } = await renderDetail();
  await pressControl(buttonName);
  unmount();
  return services;
}

const getPageUri = (pageNumber) =>
  screen.getByLabelText(`Jasmine Flower, page ${pageNumber} of 2`).props.source[0].uri;

test("opens Practice for the score", async () => {
  await renderDetail();

  await pressControl("Practise");

  expect(screen).toHavePathname("/practice/jasmine-flower");
});

test("turns to the next page", async () => {
  await renderDetail();

  await pressControl("Next page");

  expect(getPageUri(2)).toBe("https://api.test/images/jasmine-flower-2.png");
});

test("shows a downloaded score from its files when offline", async () => {
  const services = await pressAndCloseApp("Download for offline");
  services.network.setIsConnected(false);

  await renderDetail(services);

  expect(getPageUri(1)).toMatch(/^file:/);
});

test("keeps a downloaded score readable after it is withdrawn", async () => {
  const services = await pressAndCloseApp("Download for offline");
  serveScores(services.server, []);

  await renderDetail(services);

  expect(getPageUri(1)).toMatch(/^file:/);
});

test("shows an offline favourite's details and says why it has no pages", async () => {
  const services = await pressAndCloseApp("Add Jasmine Flower to favourites");
  services.network.setIsConnected(false);

  await renderDetail(services);

  expect(screen.getByText("72")).toBeOnTheScreen();
  expect(screen.getByText("The pages aren’t downloaded")).toBeOnTheScreen();
});

test("says so at once when the server is known to be unreachable", async () => {
  const services = await pressAndCloseApp("Add Jasmine Flower to favourites");
  services.server.setRoute("GET /scores/:id", () => new Promise(() => {}));
  services.server.setRoute("GET /scores", () => {
    throw new FakeApiError(503, "service_unavailable");
  });

  await renderDetail(services);

  expect(screen.getByText("The pages aren’t downloaded")).toBeOnTheScreen();
});

test("completes a failed download on retry", async () => {
  const { services } = await renderDetail();
  services.files.beforeDownload = jest.fn().mockRejectedValueOnce(new Error("connection reset"));
  await pressControl("Download for offline");

  await pressControl("Retry download");

  expect(screen.getByRole("button", { name: "Remove download" })).toBeOnTheScreen();
});

test("lists a download with its size on the Downloads screen", async () => {
  const services = await pressAndCloseApp("Download for offline");

  await renderScreen(DownloadsScreen, { route: "downloads", services });

  expect(screen.getByText("2 pages · 3 KB")).toBeOnTheScreen();
});

test("removes a download from the Downloads screen after confirmation", async () => {
  const services = await pressAndCloseApp("Download for offline");
  await renderScreen(DownloadsScreen, { route: "downloads", services });

  await pressControl("Remove the download of Jasmine Flower");
  await pressControl("Remove");

  expect(screen.getByText("No downloads yet")).toBeOnTheScreen();
});

test("warns that a withdrawn score cannot be downloaded again before removing it", async () => {
  const services = await pressAndCloseApp("Download for offline");
  serveScores(services.server, []);
  await renderDetail(services);

  await pressControl("Remove download");

  expect(await screen.findByText(/you can’t download it again/)).toBeOnTheScreen();
});

test("lists a favourite on the Favourites screen", async () => {
  const services = await pressAndCloseApp("Add Jasmine Flower to favourites");

  await renderScreen(FavouritesScreen, { route: "favourites", services });

  expect(screen.getByText("Jasmine Flower")).toBeOnTheScreen();
});
