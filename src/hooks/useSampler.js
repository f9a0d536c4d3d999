import { useEffect, useState } from "react";
import { SAMPLE_ASSETS } from "@/audio/sampleAssets";
import { createSampler } from "@/audio/sampler";
import { useServices } from "./useServices";

const samplerPromises = new WeakMap();

async function decodeSampler(audio) {
  const samples = await Promise.all(
    SAMPLE_ASSETS.map(async ({ midi, assetModule }) => ({
      midi,
      buffer: await audio.decodeAsset(assetModule),
    })),
  );
  return createSampler({ audioContext: audio.getAudioContext(), samples });
}

/** Decodes the samples once per audio service. A failure is not cached. */
export function loadSampler(audio) {
  if (!samplerPromises.has(audio)) {
    const samplerPromise = decodeSampler(audio);
    samplerPromise.catch(() => samplerPromises.delete(audio));
    samplerPromises.set(audio, samplerPromise);
  }
  return samplerPromises.get(audio);
}

/** Returns `{ sampler, error, retry }`. `sampler` and `error` are both null while it loads. */
export function useSampler() {
  const { audio } = useServices();
  const [sampler, setSampler] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (!error) loadSampler(audio).then(setSampler, setError);
  }, [audio, error]);

  return { sampler, error, retry: () => setError(null) };
}
