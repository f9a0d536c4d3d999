import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { createMelodyPlayer } from "@/audio/melodyPlayer";
import { useIsAppActive } from "./useIsAppActive";
import { useSampler } from "./useSampler";
import { useTransport } from "./useTransport";

/** Plays the notes of `playback` once. It stops when its screen or the app is no longer in front. */
export function useListen({ key, tempoBpm, playback }) {
  const sampler = useSampler();
  const { transport, isPlaying } = useTransport(createMelodyPlayer);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isReady = Boolean(sampler && playback);

  useEffect(() => {
    if (!isFocused || !isAppActive) transport.stopPlayback();
  }, [transport, isFocused, isAppActive]);

  function togglePlayback() {
    if (isPlaying) transport.stopPlayback();
    else if (isReady) transport.startPlayback({ sampler, key, tempoBpm, playback });
  }

  return { isPlaying, isReady, togglePlayback };
}
