import { createFakeServices } from "@test/createFakeServices";
import { FakeApiError } from "@test/fakes/server";
import { createScore, serveScores } from "@test/fixtures/scores";
import { createStore } from "./createStore";
import { cancelDownload, downloadScore, removeDownload } from "./downloadThunks";
import { selectDownloads, selectTransfers } from "./savedScoresSlice";
import { loadSavedScores, startSavedScoreRefresh } from "./savedScoreThunks";

const score = createScore();
const updatedScore = createScore({
  updatedAt: "2027-02-01T00:00:00.000Z",
  pageImageUrls: ["/images/revised-1.png", "/images/revised-2.png"],
});
let services;
let store;

beforeEach(async () => {
  services = await createFakeServices();
  serveScores(services.server, [score]);
  store = createStore(services);
  jest.useFakeTimers();
});

afterEach(() => jest.clearAllTimers());

/** Starts a new store on the same storage, lets its refresh finish, and returns the score's download. */
async function restartAndGetDownload() {
  const nextStore = createStore(services);
  await nextStore.dispatch(loadSavedScores());
  const stopRefresh = nextStore.dispatch(startSavedScoreRefresh());
  await jest.advanceTimersByTimeAsync(100);
  stopRefresh();
  return selectDownloads(nextStore.getState())[score.id];
}

function failSecondPage(error) {
  services.files.beforeDownload = async ({ url }) => {
    if (url.endsWith("-2.png")) throw error;
  };
}

function stallUntilAborted() {
  services.files.beforeDownload = ({ signal }) =>
    new Promise((resolve, reject) =>
      signal.addEventListener("abort", () => reject(new Error("aborted"))),
    );
}

const getTransfer = () => selectTransfers(store.getState())[score.id];

test("stores nothing when the connection is lost between pages", async () => {
  failSecondPage(new Error("connection reset"));

  await store.dispatch(downloadScore(score));

  expect(services.files.entries.size).toBe(0);
  expect(await restartAndGetDownload()).toBeUndefined();
});

test("rejects a page whose size differs from the server's", async () => {
  const truncatedPage = { ...score.pages[0], byteSize: 5000 };
  serveScores(services.server, [{ ...score, pages: [truncatedPage, truncatedPage] }]);

  expect(await store.dispatch(downloadScore(score))).toBe("failed");
});

test("reports a full disk before it downloads", async () => {
  services.files.getFreeByteCount = async () => 1000;

  await store.dispatch(downloadScore(score));

  expect(getTransfer().failure).toBe("storage_full");
});

test("reports a disk that fills during the download", async () => {
  services.files.beforeDownload = async () => {
    services.files.getFreeByteCount = async () => 0;
    throw new Error("Le volume est plein");
  };

  await store.dispatch(downloadScore(score));

  expect(getTransfer().failure).toBe("storage_full");
});

test("does not blame the connection for a server error", async () => {
  services.server.setRoute("GET /scores/:id", () => {
    throw new FakeApiError(500, "internal_error");
  });

  await store.dispatch(downloadScore(score));

  expect(getTransfer().failure).toBe("server_error");
});

test("fails a download that receives no data for 15 seconds", async () => {
  stallUntilAborted();

  store.dispatch(downloadScore(score));
  await jest.advanceTimersByTimeAsync(15_100);

  expect(getTransfer().failure).toBe("connection_lost");
});

test("leaves no transfer or download after a cancellation", async () => {
  stallUntilAborted();
  store.dispatch(downloadScore(score));
  await jest.advanceTimersByTimeAsync(100);

  store.dispatch(cancelDownload(score.id));

  expect(getTransfer()).toBeUndefined();
  expect(await restartAndGetDownload()).toBeUndefined();
});

test("stores nothing after a cancellation that precedes the first request", async () => {
  const outcome = store.dispatch(downloadScore(score));

  store.dispatch(cancelDownload(score.id));

  expect(await outcome).toBe("cancelled");
  expect(await restartAndGetDownload()).toBeUndefined();
});

test("completes a download that starts right after a cancellation", async () => {
  stallUntilAborted();
  store.dispatch(downloadScore(score));
  await jest.advanceTimersByTimeAsync(100);
  services.files.beforeDownload = async () => {};

  store.dispatch(cancelDownload(score.id));
  await store.dispatch(downloadScore(score));

  const { localPaths, coverPath } = await restartAndGetDownload();
  expect([...services.files.entries.keys()]).toEqual([...localPaths, coverPath]);
});

test("downloads each file once after a double tap", async () => {
  services.files.beforeDownload = jest.fn();

  await Promise.all([store.dispatch(downloadScore(score)), store.dispatch(downloadScore(score))]);

  expect(services.files.beforeDownload).toHaveBeenCalledTimes(3);
});

test("deletes the files of a download that a killed app left unfinished", async () => {
  services.files.entries.set(`scores/${score.id}/page.png.partial`, { size: 10 });

  await restartAndGetDownload();

  expect(services.files.entries.size).toBe(0);
});

test("replaces a download's files when the score is updated", async () => {
  await store.dispatch(downloadScore(score));
  serveScores(services.server, [updatedScore]);

  const { localPaths, coverPath } = await restartAndGetDownload();

  expect(localPaths[0]).toMatch(/revised-1/);
  expect([...services.files.entries.keys()].sort()).toEqual([...localPaths, coverPath].sort());
});

test("keeps the old copy when an update fails", async () => {
  await store.dispatch(downloadScore(score));
  serveScores(services.server, [updatedScore]);
  failSecondPage(new Error("connection reset"));

  const { localPaths, coverPath, scoreUpdatedAt } = await restartAndGetDownload();

  expect(scoreUpdatedAt).toBe(score.updatedAt);
  expect([...services.files.entries.keys()].sort()).toEqual([...localPaths, coverPath].sort());
});

test("deletes the row and the files of a removed download", async () => {
  await store.dispatch(downloadScore(score));

  await store.dispatch(removeDownload(score.id));

  expect(services.files.entries.size).toBe(0);
  expect(await restartAndGetDownload()).toBeUndefined();
});
