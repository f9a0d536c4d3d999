import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useState } from "react";
import { useDispatch } from "react-redux";
import { startAudioTicker } from "@/audio/audioTicker";
import { navigateBack } from "@/helpers/navigation";
import { createStopwatch } from "@/helpers/stopwatch";
import { useIsAppActive } from "@/hooks/useIsAppActive";
import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { saveRecord } from "@/store/recordsSlice";

export const MIN_SESSION_SEC = 30;
const CHECKPOINT_INTERVAL_SEC = 10;
const CHECKPOINT_POLL_MS = 1000;

/**
 * Times one visit to Practice and saves it as a practiceSession record.
 *
 * `phase` is "practising", "paused", "confirmingExit", "finished" (the summary) or "closing". Time
 * counts while practising, and in the background only while the metronome sounds.
 */
export function usePracticeSession({ score, bpm, isPlaying, transport }) {
  const { audio, clock, createId } = useServices();
  const dispatch = useDispatch();
  const showToast = useToast();
  const isAppActive = useIsAppActive();
  const [stopwatch] = useState(createStopwatch);
  const [record] = useState(() => ({ id: createId(), startedAt: clock.getNow().toISOString() }));
  const [state, setState] = useState({ phase: "practising" });
  const { phase } = state;
  const isTiming = phase === "practising" && (isAppActive || isPlaying);
  useKeepAwake(phase === "practising");

  const getDurationSec = () => Math.floor(stopwatch.getElapsedSec());

  function saveSession() {
    const { id, startedAt } = record;
    const durationSec = getDurationSec();
    const data = { scoreId: score.id, scoreTitle: score.title, startedAt, durationSec, bpm };
    return dispatch(saveRecord({ type: "practiceSession", id, data }));
  }

  // Saving under the same id as time passes keeps the practice when the app is killed.
  const saveCheckpoint = useEffectEvent(saveSession);
  useEffect(() => {
    if (!isTiming) return undefined;
    let nextCheckpointSec = MIN_SESSION_SEC;
    function saveDueCheckpoint() {
      if (stopwatch.getElapsedSec() < nextCheckpointSec) return;
      nextCheckpointSec = stopwatch.getElapsedSec() + CHECKPOINT_INTERVAL_SEC;
      saveCheckpoint();
    }

    stopwatch.startTiming();
    const intervalId = setInterval(saveDueCheckpoint, CHECKPOINT_POLL_MS);
    const stopTicker = !isAppActive && startAudioTicker(audio.getAudioContext(), saveDueCheckpoint);
    return () => {
      clearInterval(intervalId);
      if (stopTicker) stopTicker();
      stopwatch.pauseTiming();
      if (stopwatch.getElapsedSec() >= MIN_SESSION_SEC) saveCheckpoint();
    };
  }, [audio, stopwatch, isTiming, isAppActive]);

  function interruptPractice(nextPhase) {
    transport.stopPlayback();
    stopwatch.pauseTiming();
    setState({ phase: nextPhase, durationSec: getDurationSec() });
  }

  const closeScreen = () => setState({ phase: "closing" });

  function requestExit() {
    if (phase === "finished") closeScreen();
    else interruptPractice("confirmingExit");
  }

  async function finishSession() {
    stopwatch.pauseTiming();
    if (getDurationSec() < MIN_SESSION_SEC) {
      transport.stopPlayback();
      showToast(`Practice under ${MIN_SESSION_SEC} seconds isn’t saved.`);
      closeScreen();
      return;
    }
    // The exit dialog stays open until it becomes the summary: iOS shows one modal at a time.
    if (phase === "practising") interruptPractice("paused");
    if (await saveSession()) interruptPractice("finished");
    // A full disk must not trap the learner on this screen.
    else if (phase === "confirmingExit") closeScreen();
  }

  // Starting the metronome resumes a paused timer.
  useEffect(
    () =>
      transport.subscribe(({ type }) => {
        if (type === "start") setState({ phase: "practising" });
      }),
    [transport],
  );

  usePreventRemove(phase !== "closing", requestExit);
  useEffect(() => {
    if (phase === "closing") navigateBack();
  }, [phase]);

  return {
    phase,
    /** The time practised when the phase last left "practising". */
    durationSec: state.durationSec,
    stopwatch,
    pauseTimer: () => interruptPractice("paused"),
    resumeTimer: () => setState({ phase: "practising" }),
    requestExit,
    finishSession,
    closeScreen,
  };
}
