import { useEffect, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { createSharedOutput } from "@/audio/sharedOutput";
import { createStringPlayer } from "@/audio/stringPlayer";
import { getStringMidiNotes } from "@/audio/tunings";
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useServices } from "@/hooks/useServices";
import { StringOverlay } from "./StringOverlay";

/**
 * Uses only the pan's raw touches, which arrive whether or not it activates. Give it no activation
 * criteria: on iOS they make each new finger raise the recognizer's minimum touch count to 20, even
 * while another finger is pressing a string.
 */
function createStringGesture(player) {
  return Gesture.Pan()
    .withTestId("strings")
    .runOnJS(true)
    .onTouchesDown(({ changedTouches }) => changedTouches.forEach(player.startTouch))
    .onTouchesMove(({ allTouches }) => allTouches.forEach(player.moveTouch))
    .onTouchesUp(({ changedTouches }) => changedTouches.forEach(player.endTouch))
    .onTouchesCancelled(() => player.endAllTouches())
    .onFinalize(() => player.endAllTouches());
}

/** The touch surface over the soundboard. No React render lies between a touch and its sound. */
export function PlayableStrings({ sampler, layout, tuningKey }) {
  const { audio } = useServices();
  const isVisible = useIsScreenVisible();
  const [overlays] = useState(() => new Map());
  const output = useMemo(
    () => createSharedOutput({ audio, onClosed: sampler.stopAll }),
    [audio, sampler],
  );
  const player = useMemo(() => {
    const getOverlay = (stringIndex) => overlays.get(stringIndex);
    return createStringPlayer({ audio, sampler, output, layout, key: tuningKey, getOverlay });
  }, [audio, sampler, output, layout, tuningKey, overlays]);
  const gesture = useMemo(() => createStringGesture(player), [player]);
  useKeepAwake(isVisible);

  // The output opens ahead of the first touch, which would otherwise wait for the audio session.
  useEffect(() => {
    if (!isVisible) return undefined;
    output.openOutput();
    return output.closeOutput;
  }, [output, isVisible]);

  useEffect(() => (isVisible ? player.endAllTouches : undefined), [player, isVisible]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {getStringMidiNotes(tuningKey).map((midi, stringIndex) => (
          <StringOverlay
            key={stringIndex}
            ref={(overlay) => void overlays.set(stringIndex, overlay)}
            stringIndex={stringIndex}
            midi={midi}
            layout={layout}
            onActivate={() => player.pluckString({ stringIndex })}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
