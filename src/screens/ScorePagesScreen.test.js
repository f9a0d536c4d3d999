import { fireEvent, screen } from "expo-router/testing-library";
import { createFakeServices } from "@test/createFakeServices";
import { createScore, serveScores } from "@test/fixtures/scores";
import { pressControl } from "@test/interactions";
import { renderScreen } from "@test/renderScreen";
import { ScorePagesScreen } from "./ScorePagesScreen";

const FIRST_PAGE = "Jasmine Flower, page 1 of 2";

async function renderPages(search = "") {
  const services = await createFakeServices();
  serveScores(services.server, [createScore()]);
  const url = `/scores/jasmine-flower/pages${search}`;
  return renderScreen(ScorePagesScreen, { route: "scores/[id]/pages", url, services });
}

test("opens at the page of its link", async () => {
  await renderPages("?pageIndex=1");

  expect(screen.getByText("Page 2 of 2")).toBeOnTheScreen();
});

test("opens at the first page when the link's page does not exist", async () => {
  await renderPages("?pageIndex=7");

  expect(screen.getByText("Page 1 of 2")).toBeOnTheScreen();
});

test("exposes only the current page to screen readers", async () => {
  await renderPages();

  expect(screen.getAllByLabelText(/^Jasmine Flower, page/)).toEqual([
    screen.getByLabelText(FIRST_PAGE),
  ]);
});

test("loads a failed page again on retry", async () => {
  await renderPages();
  fireEvent(screen.getByLabelText(FIRST_PAGE), "error", { nativeEvent: { error: "timeout" } });

  await pressControl("Try again");

  expect(screen.getByLabelText(FIRST_PAGE)).toBeOnTheScreen();
});
