import { useEffect, useState } from "react";
import { createMetronome } from "@/audio/metronome";
import { createScorePlayer } from "@/audio/scorePlayer";
import { useSamplerRequest } from "@/hooks/useSamplerRequest";
import { useServices } from "@/hooks/useServices";
import { useTransport } from "@/hooks/useTransport";

const isInLoop = (barIndex, loop) =>
  !loop || (barIndex >= loop.firstBarIndex && barIndex <= loop.lastBarIndex);

/**
 * Drives Practice's sound: the score player for an engraved score, the metronome for a scan.
 * `loopSelection` is null, or `{ anchorBarIndex }` while the learner is choosing a loop's bars.
 */
export function usePracticePlayback({ score, settings, updateSettings }) {
  const { playback, title } = score;
  const { loop, isMelodyOn, visualDelayMs, ...clickSettings } = settings;
  const { audio } = useServices();
  const [sampler, setSampler] = useState(null);
  const [resumeOrderIndex, setResumeOrderIndex] = useState(0);
  const [loopSelection, setLoopSelection] = useState(null);

  const { transport, isPlaying } = useTransport(playback ? createScorePlayer : createMetronome, {
    settings: { ...clickSettings, sampler: isMelodyOn ? sampler : null },
    onTempoChange: (bpm) => updateSettings({ bpm }),
    onStop({ reason, position }) {
      if (reason === "ended") setResumeOrderIndex(0);
      else if (position) setResumeOrderIndex(position.orderIndex);
    },
  });

  useSamplerRequest(isMelodyOn, (loadedSampler) => {
    setSampler(loadedSampler);
    if (!loadedSampler) updateSettings({ isMelodyOn: false });
  });

  // Stops the Play tab's metronome, which the dock could not otherwise silence.
  useEffect(() => {
    audio.claimSession({ onRevoked() {} }).release();
  }, [audio]);

  const resumeBarIndex = playback?.barOrder[resumeOrderIndex] ?? 0;

  function startAt(startOrderIndex, nextLoop) {
    setLoopSelection(null);
    setResumeOrderIndex(startOrderIndex);
    transport.startPlayback({ notificationTitle: title, score, startOrderIndex, loop: nextLoop });
  }

  /** A running performance restarts from `startOrderIndex` with a count-in. */
  function changeLoop(nextLoop, startOrderIndex) {
    updateSettings(nextLoop ? { loop: nextLoop } : { loop: null, speedTrainer: null });
    setLoopSelection(null);
    setResumeOrderIndex(startOrderIndex);
    if (transport.isPlaying()) startAt(startOrderIndex, nextLoop);
  }

  function selectLoopBar(barIndex) {
    const { anchorBarIndex } = loopSelection;
    if (anchorBarIndex === null) {
      setLoopSelection({ anchorBarIndex: barIndex });
      return;
    }
    const firstBarIndex = Math.min(anchorBarIndex, barIndex);
    const lastBarIndex = Math.max(anchorBarIndex, barIndex);
    changeLoop({ firstBarIndex, lastBarIndex }, playback.barOrder.indexOf(firstBarIndex));
  }

  function pressBar(barIndex) {
    const orderIndex = playback.barOrder.indexOf(barIndex);
    if (loopSelection) {
      selectLoopBar(barIndex);
    } else if (isInLoop(barIndex, loop)) {
      startAt(orderIndex, loop);
    } else {
      updateSettings({ loop: null, speedTrainer: null });
      startAt(orderIndex, null);
    }
  }

  function toggleLoop() {
    if (loopSelection) {
      setLoopSelection(null);
    } else if (loop) {
      changeLoop(null, transport.getBeatPosition()?.orderIndex ?? resumeOrderIndex);
    } else {
      transport.stopPlayback();
      setLoopSelection({ anchorBarIndex: null });
    }
  }

  /** The trainer steps between passes, so with no loop it loops the whole piece. */
  function updateSpeedTrainer({ speedTrainer }) {
    updateSettings({ speedTrainer });
    if (speedTrainer && playback && !loop) {
      changeLoop({ firstBarIndex: 0, lastBarIndex: playback.bars.length - 1 }, 0);
    }
  }

  return {
    transport,
    isPlaying,
    loopSelection,
    startBarIndex: isInLoop(resumeBarIndex, loop) ? resumeBarIndex : loop.firstBarIndex,
    togglePlayback: () => (isPlaying ? transport.stopPlayback() : startAt(resumeOrderIndex, loop)),
    pressBar,
    toggleLoop,
    updateSpeedTrainer,
  };
}
