import { useEffect, useEffectEvent } from "react";
import { useSelector } from "react-redux";
import { DEFAULT_CLICK_SETTINGS } from "@/audio/clickSettings";
import { clampBpm } from "@/audio/tempo";
import { useMetronomeSettings } from "@/components/metronome/useMetronomeSettings";
import { useUserPreference } from "@/hooks/usePreference";
import { useStoredSettings } from "@/hooks/useStoredSettings";
import { selectUserScope } from "@/store/preferencesSlice";
import { formatLoop } from "./barLabels";

/** `{ scoreId, title, bpm, loopLabel }` for the score that was last open in Practice, or null. */
export function useLastPractice() {
  return useUserPreference("lastPractice", null);
}

/** Clears the last practice once its score is known to be withdrawn, so that it is not offered again. */
export function useClearLastPractice({ scoreId, isWithdrawn }) {
  const [lastPractice, saveLastPractice] = useLastPractice();
  const shouldClear = isWithdrawn && lastPractice?.scoreId === scoreId;
  const clearLastPractice = useEffectEvent(() => saveLastPractice(null));
  useEffect(() => {
    if (shouldClear) clearLastPractice();
  }, [shouldClear]);
}

/** Returns `[settings, updateSettings]`: the click settings, `loop` and `isMelodyOn` of one score. */
export function usePracticeSettings(score) {
  const [{ sound, visualDelayMs }, updateDeviceSettings] = useMetronomeSettings();
  const [scoreSettings, updateScoreSettings] = useStoredSettings(
    useSelector(selectUserScope),
    `practice/${score.id}`,
    { ...DEFAULT_CLICK_SETTINGS, bpm: clampBpm(score.tempoBpm), loop: null, isMelodyOn: false },
  );
  const [, saveLastPractice] = useLastPractice();

  // A revised score can have fewer bars than the stored loop.
  const bars = score.playback?.bars ?? [];
  const loop = scoreSettings.loop?.lastBarIndex < bars.length ? scoreSettings.loop : null;
  const { bpm } = scoreSettings;
  const loopLabel = loop && formatLoop(loop, bars);

  const recordLastPractice = useEffectEvent(saveLastPractice);
  useEffect(() => {
    recordLastPractice({ scoreId: score.id, title: score.title, bpm, loopLabel });
  }, [score.id, score.title, bpm, loopLabel]);

  function updateSettings(changes) {
    const isDeviceSetting = "sound" in changes || "visualDelayMs" in changes;
    return isDeviceSetting ? updateDeviceSettings(changes) : updateScoreSettings(changes);
  }

  return [{ ...scoreSettings, loop, sound, visualDelayMs }, updateSettings];
}
