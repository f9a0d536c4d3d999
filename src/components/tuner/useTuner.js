import { useRef, useState } from "react";
import { createPitchSmoother } from "@/audio/pitchSmoother";
import { applyPitchUpdate, compareWithTarget, INITIAL_TUNER_STATE } from "@/audio/tunerState";
import {
  DEFAULT_A4_HZ,
  DEFAULT_KEY,
  getCents,
  getStringFrequencies,
  getStringMidiNotes,
} from "@/audio/tunings";
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useDevicePreference } from "@/hooks/usePreference";
import { useMicrophone } from "./useMicrophone";
import { useReferenceTone } from "./useReferenceTone";

const A4_STRING_INDEX = 13;

/** Holds the tuner's settings, microphone, reading and ticks. */
export function useTuner() {
  const isVisible = useIsScreenVisible();
  const [key, saveKey] = useDevicePreference("tunerKey", DEFAULT_KEY);
  const [a4Hz, saveA4Hz] = useDevicePreference("tunerA4Hz", DEFAULT_A4_HZ);
  const [previousKey, setPreviousKey] = useState(DEFAULT_KEY);
  const [pickedIndex, setPickedIndex] = useState(null);
  const [state, setState] = useState(INITIAL_TUNER_STATE);
  const smootherRef = useRef(null);
  const { soundingIndex, playTone } = useReferenceTone({ isEnabled: isVisible });
  useKeepAwake(isVisible);

  const midiNotes = getStringMidiNotes(key);
  const targetsHz = getStringFrequencies(key, a4Hz);
  const targets = { targetsHz, pickedIndex };

  function handleSamples(samples, sampleRate) {
    // The microphone hears the reference tone, which must not count as the string being in tune.
    const isMuted = soundingIndex !== null;
    smootherRef.current ??= createPitchSmoother();
    const update = smootherRef.current.processBlock(
      isMuted ? new Float32Array(samples.length) : samples,
      sampleRate,
    );
    if (update) setState((current) => applyPitchUpdate(current, update, targets));
  }

  const microphone = useMicrophone({ isEnabled: isVisible, onSamples: handleSamples });
  const hasMicrophone = microphone.status === "starting" || microphone.status === "listening";
  const hasReading =
    microphone.status === "listening" && soundingIndex === null && state.frequencyHz !== null;
  const reading = hasReading ? compareWithTarget(state.frequencyHz, targets) : null;
  const activeIndex = soundingIndex ?? pickedIndex ?? reading?.stringIndex ?? null;
  const referenceIndex = activeIndex ?? state.lastIndex ?? A4_STRING_INDEX;

  function playReference(stringIndex) {
    const midi = midiNotes[stringIndex] + getCents(a4Hz, DEFAULT_A4_HZ) / 100;
    playTone({ stringIndex, midi }, { isSessionActive: hasMicrophone });
  }

  function selectKey(nextKey) {
    if (nextKey === key) return;
    setPreviousKey(key);
    saveKey(nextKey);
  }

  return {
    key,
    previousKey,
    a4Hz,
    midiNotes,
    targetsHz,
    tunedHzByIndex: state.tunedHzByIndex,
    microphone,
    hasMicrophone,
    reading,
    activeIndex,
    pickedIndex,
    referenceIndex,
    isReferenceSounding: soundingIndex !== null,
    selectKey,
    saveA4Hz,
    pickString: setPickedIndex,
    playReference,
  };
}
