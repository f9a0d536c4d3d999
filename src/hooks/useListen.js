import { useEffect, useState } from "react";
import { createMelodyPlayer } from "@/audio/melodyPlayer";
import { useIsScreenVisible } from "./useIsScreenVisible";
import { useSamplerRequest } from "./useSamplerRequest";
import { useTransport } from "./useTransport";

/**
 * Plays the notes of `playback` once, and stops when its screen is no longer visible.
 * `isReady` is false from a press until the samples have loaded.
 */
export function useListen({ key, tempoBpm, playback }) {
  const { transport, isPlaying } = useTransport(createMelodyPlayer);
  const isScreenVisible = useIsScreenVisible();
  const [isLoading, setIsLoading] = useState(false);

  useSamplerRequest(isLoading, (sampler) => {
    setIsLoading(false);
    if (sampler && isScreenVisible) transport.startPlayback({ sampler, key, tempoBpm, playback });
  });

  useEffect(() => {
    if (!isScreenVisible) transport.stopPlayback();
  }, [transport, isScreenVisible]);

  return {
    isPlaying,
    isReady: !isLoading,
    togglePlayback: () => (isPlaying ? transport.stopPlayback() : setIsLoading(true)),
  };
}
