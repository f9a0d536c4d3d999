import { useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";
import { createTransport } from "@/audio/transport";
import { useKeepAwake } from "./useKeepAwake";
import { useServices } from "./useServices";
import { useToast } from "./useToast";

const STOP_MESSAGES = {
  interrupted: "Stopped for a call or another app’s sound.",
  disconnected: "Stopped because your headphones or speaker disconnected.",
  unavailable: "Sound isn’t available right now. End any call and try again.",
};

/**
 * Returns `{ transport, isPlaying }` for the player that `createPlayer` makes. The player follows
 * `settings`, keeps the screen awake, and stops when the component unmounts.
 */
export function useTransport(createPlayer, { settings, onTempoChange, onStop } = {}) {
  const { audio } = useServices();
  const showToast = useToast();
  const [transport] = useState(() => createTransport({ audio, createPlayer }));
  const isPlaying = useSyncExternalStore(transport.subscribe, transport.isPlaying);
  useKeepAwake(isPlaying);

  const handleEvent = useEffectEvent((event) => {
    if (event.type === "tempo") onTempoChange?.(event.bpm);
    if (event.type !== "stop") return;
    if (event.reason in STOP_MESSAGES) showToast(STOP_MESSAGES[event.reason]);
    onStop?.(event);
  });

  useEffect(() => {
    const unsubscribe = transport.subscribe((event) => handleEvent(event));
    return () => {
      unsubscribe();
      transport.stopPlayback();
    };
  }, [transport]);

  useEffect(() => {
    if (settings) transport.updateSettings(settings);
  }, [transport, settings]);

  return { transport, isPlaying };
}
