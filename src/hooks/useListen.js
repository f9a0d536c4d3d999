import { useEffect } from "react";
import { createMelodyPlayer } from "@/audio/melodyPlayer";
import { useIsScreenVisible } from "./useIsScreenVisible";
import { useSamplerStatus } from "./useSampler";
import { useToast } from "./useToast";
import { useTransport } from "./useTransport";

export const SAMPLER_FAILURE_MESSAGE = "The guzheng sounds didn’t load. Try again in a moment.";

/**
 * Plays the notes of `playback` once, and stops when its screen is no longer visible.
 * `isReady` is false while the samples load.
 */
export function useListen({ key, tempoBpm, playback }) {
  const { sampler, error, retry } = useSamplerStatus();
  const { transport, isPlaying } = useTransport(createMelodyPlayer);
  const isScreenVisible = useIsScreenVisible();
  const showToast = useToast();

  useEffect(() => {
    if (!isScreenVisible) transport.stopPlayback();
  }, [transport, isScreenVisible]);

  function togglePlayback() {
    if (isPlaying) {
      transport.stopPlayback();
    } else if (sampler) {
      transport.startPlayback({ sampler, key, tempoBpm, playback });
    } else if (error) {
      showToast(SAMPLER_FAILURE_MESSAGE, "error");
      retry();
    }
  }

  return { isPlaying, isReady: Boolean(sampler || error), togglePlayback };
}
