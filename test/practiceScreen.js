import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";
import { ContinuePractisingCard } from "@/components/practice/ContinuePractisingCard";
import { PracticeScreen } from "@/screens/PracticeScreen";
import { buildPlayback } from "./audio/buildPlayback";
import { createFakeServices } from "./createFakeServices";
import { createScore, serveScores } from "./fixtures/scores";
import { advanceTime, renderScreen } from "./renderScreen";

const VIEWPORT = { width: 400, height: 500 };

/** The length of a bar of `buildScore`. */
export const BAR_MS = 1000;

export const buildScore = (barCount) =>
  createScore({
    tempoBpm: 120,
    pages: [{ width: 400, height: 1000 }],
    playback: buildPlayback({ bars: Array(barCount).fill({ beatCount: 2 }) }),
  });

export async function layOutScore() {
  const viewport = screen.queryByTestId("score-viewport");
  if (viewport) fireEvent(viewport, "layout", { nativeEvent: { layout: VIEWPORT } });
  await advanceTime();
}

export async function renderApp({
  score = buildScore(6),
  services,
  HomeScreen = ContinuePractisingCard,
}) {
  const resolvedServices = services ?? (await createFakeServices());
  serveScores(resolvedServices.server, [score]);
  const routes = { "practice/[id]": PracticeScreen };
  return renderScreen(HomeScreen, { routes, services: resolvedServices });
}

export async function navigateToPractice(scoreId = "jasmine-flower") {
  act(() => router.push(`/practice/${scoreId}`));
  await advanceTime();
  await layOutScore();
}

export async function openPractice(options = {}) {
  const view = await renderApp(options);
  await navigateToPractice();
  return view;
}
