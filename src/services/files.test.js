import { File, Paths } from "expo-file-system";
import { createFilesService } from "./files";

const DOWNLOAD = { url: "https://api.test/images/page.png", path: "scores/jasmine/page.png" };
const files = createFilesService();

afterEach(async () => {
  jest.restoreAllMocks();
  await files.deleteDirectory("scores");
});

test("moves a finished download to its path", async () => {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (url, file) => file.write("page"));

  await files.downloadFile(DOWNLOAD);

  expect(await files.listDirectory("scores/jasmine")).toEqual(["page.png"]);
});

test("leaves no file at the path of an interrupted download", async () => {
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (url, file) => {
    file.write("pa");
    throw new Error("connection reset");
  });

  await expect(files.downloadFile(DOWNLOAD)).rejects.toThrow("connection reset");

  expect(await files.getFileSize(DOWNLOAD.path)).toBeNull();
});

test("resolves a path against the current document directory", () => {
  expect(files.getUri(DOWNLOAD.path)).toBe(
    new File(Paths.document, "scores", "jasmine", "page.png").uri,
  );
});

test("lists a missing directory as empty", async () => {
  expect(await files.listDirectory("missing")).toEqual([]);
});
