import { useEffect, useMemo, useState } from "react";
import { createSharedOutput } from "@/audio/sharedOutput";
import { useSampler } from "@/hooks/useSampler";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";

const TONE_DURATION_MS = 2200;
// Covers the output latency and the room's reverberation.
const ECHO_DURATION_MS = 400;

/**
 * Plays a string's reference tone. `soundingIndex` is that string until its echo has died away, and
 * null otherwise.
 */
export function useReferenceTone({ isEnabled }) {
  const { audio } = useServices();
  const { sampler, error, retry } = useSampler();
  const showToast = useToast();
  const [tone, setTone] = useState(null);
  const output = useMemo(
    () => createSharedOutput({ audio, onClosed: () => sampler?.stopAll() }),
    [audio, sampler],
  );

  useEffect(() => {
    if (!tone) return undefined;
    const playPluck = () => sampler.pluckString(tone.pluck);
    if (tone.isSessionActive) playPluck();
    else output.runWhenOpen(playPluck);
    const timers = [
      setTimeout(sampler.stopAll, TONE_DURATION_MS),
      setTimeout(() => setTone(null), TONE_DURATION_MS + ECHO_DURATION_MS),
    ];
    return () => {
      timers.forEach(clearTimeout);
      sampler.stopAll();
    };
  }, [tone, sampler, output]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    return () => {
      setTone(null);
      output.closeOutput();
    };
  }, [output, isEnabled]);

  /** `isSessionActive` is true while the microphone's claim already keeps the output running. */
  function playTone(pluck, { isSessionActive }) {
    if (error) {
      showToast("The reference tones didn’t load. Try again.", "error");
      retry();
    } else if (sampler) {
      setTone({ pluck, isSessionActive });
    }
  }

  return { soundingIndex: tone?.pluck.stringIndex ?? null, playTone };
}
