import { useEffect, useEffectEvent } from "react";
import { loadSampler } from "./useSampler";
import { useServices } from "./useServices";
import { useToast } from "./useToast";

/**
 * Loads the sampler when `isRequested` becomes true, and calls `onSettled(sampler)`, with null after
 * a failure. Loading opens the audio output and decodes every sample, which would delay a screen's
 * first render.
 */
export function useSamplerRequest(isRequested, onSettled) {
  const { audio } = useServices();
  const showToast = useToast();

  const handleResult = useEffectEvent((sampler) => {
    if (!sampler) showToast("The guzheng sounds didn’t load. Try again in a moment.", "error");
    onSettled(sampler);
  });

  useEffect(() => {
    if (!isRequested) return undefined;
    let isCurrent = true;
    loadSampler(audio)
      .catch(() => null)
      .then((sampler) => isCurrent && handleResult(sampler));
    return () => {
      isCurrent = false;
    };
  }, [audio, isRequested]);
}
