import { useState } from "react";
import { createMetronome } from "@/audio/metronome";
import { useTransport } from "@/hooks/useTransport";
import { useMetronomeSettings } from "./useMetronomeSettings";

/** The Play tab's metronome. `previewBpm(bpm)` changes the tempo during a drag without saving it. */
export function useMetronome() {
  const [storedSettings, updateStoredSettings] = useMetronomeSettings();
  const [draggedBpm, previewBpm] = useState(null);
  const settings = { ...storedSettings, bpm: draggedBpm ?? storedSettings.bpm };
  const { transport, isPlaying } = useTransport(createMetronome, {
    settings,
    onTempoChange: (bpm) => updateStoredSettings({ bpm }),
  });

  function updateSettings(changes) {
    updateStoredSettings(changes);
    previewBpm(null);
  }

  function togglePlayback() {
    if (isPlaying) transport.stopPlayback();
    else transport.startPlayback({ notificationTitle: "Metronome" });
  }

  return { settings, updateSettings, previewBpm, transport, isPlaying, togglePlayback };
}
