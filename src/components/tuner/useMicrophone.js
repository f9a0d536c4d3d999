import { useEffect, useEffectEvent, useRef, useState } from "react";
import { startMicrophoneCapture } from "@/audio/microphoneCapture";
import { useServices } from "@/hooks/useServices";

/**
 * Asks for the permission and captures while `isEnabled` is true. `status` is "starting", "asking",
 * "denied", "listening", "busy" or "failed".
 */
export function useMicrophone({ isEnabled, onSamples }) {
  const { audio, microphone } = useServices();
  const [status, setStatus] = useState("starting");
  const [attemptCount, setAttemptCount] = useState(0);
  // Android's prompt sends the app to the background and back, which must not prompt again.
  const promptRef = useRef(null);
  const handleSamples = useEffectEvent(onSamples);

  function restartCapture() {
    setStatus("starting");
    setAttemptCount((count) => count + 1);
  }
  const handleStatus = useEffectEvent((captureStatus) => {
    if (captureStatus === "rerouted") restartCapture();
    else setStatus(captureStatus);
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    let isCancelled = false;
    let stopCapture = null;

    async function resolvePermission() {
      const permission = await microphone.getPermission();
      if (permission !== "undetermined" || isCancelled) return permission;
      if (!promptRef.current) {
        setStatus("asking");
        promptRef.current = microphone.requestPermission();
      }
      return promptRef.current;
    }

    function handlePermission(permission) {
      if (isCancelled) return;
      setStatus(permission === "granted" ? "starting" : "denied");
      if (permission !== "granted") return;
      stopCapture = startMicrophoneCapture({
        microphone,
        audio,
        onSamples: (samples, sampleRate) => handleSamples(samples, sampleRate),
        onStatus: (captureStatus) => handleStatus(captureStatus),
      });
    }

    resolvePermission().then(handlePermission, () => {
      promptRef.current = null;
      setStatus("failed");
    });
    return () => {
      isCancelled = true;
      stopCapture?.();
    };
  }, [audio, microphone, isEnabled, attemptCount]);

  return { status, restartCapture, openSettings: () => microphone.openSettings() };
}
