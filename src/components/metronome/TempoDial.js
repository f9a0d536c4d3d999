import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import Svg, { Circle, G, Path } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";
import { clampBpm, getTempoName, MAX_BPM, MIN_BPM } from "@/audio/tempo";
import { Text } from "@/components/Text";
import { colors } from "@/theme";
import {
  buildTicksPath,
  buildTrackPath,
  continueDialTurn,
  getDialPoint,
  isOnDialRing,
  startDialTurn,
  TRACK_RADIUS,
} from "./dialGeometry";

const ACCESSIBILITY_STEPS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS).map((name) => ({ name }));

/** Below a scroll view's threshold, so that a drag on the ring turns the dial. */
const ACTIVATION_DISTANCE = 2;

const MIN_ONE_LINE_CAPTION_SIZE = 240;

function DialFace({ bpm, size }) {
  const knob = getDialPoint(bpm, TRACK_RADIUS, size);
  const trackWidth = size * 0.06;
  return (
    <Svg aria-hidden width={size} height={size} style={styles.face}>
      <G fill="none" strokeLinecap="round">
        <Path
          d={buildTicksPath(MAX_BPM, size)}
          stroke={colors.bannerTextSecondary}
          strokeOpacity={0.35}
          strokeWidth={2}
        />
        <Path d={buildTicksPath(bpm, size)} stroke={colors.accent.fill} strokeWidth={2.5} />
        <Path
          d={buildTrackPath(MAX_BPM, size)}
          stroke={colors.bannerBorder}
          strokeWidth={trackWidth}
        />
        <Path d={buildTrackPath(bpm, size)} stroke={colors.accent.fill} strokeWidth={trackWidth} />
      </G>
      <Circle
        cx={knob.x}
        cy={knob.y}
        r={trackWidth}
        fill={colors.bannerText}
        stroke={colors.accent.border}
        strokeWidth={3.5}
      />
    </Svg>
  );
}

/** A rotary tempo control. A drag calls `onPreview(bpm)` as it moves and `onChange(bpm)` at its end. */
export function TempoDial({ bpm, size, hasTempoName = true, onPreview, onChange }) {
  const isCompact = size < MIN_ONE_LINE_CAPTION_SIZE;
  const turn = useSharedValue(null);
  const gesture = Gesture.Pan()
    .withTestId("tempo-dial")
    .minDistance(ACTIVATION_DISTANCE)
    .maxPointers(1)
    .onTouchesDown((event, stateManager) => {
      "worklet";
      if (!isOnDialRing(event.changedTouches[0], size)) stateManager.fail();
    })
    .onBegin((event) => {
      "worklet";
      turn.set(startDialTurn(bpm, event, size));
    })
    .onUpdate((event) => {
      "worklet";
      const nextTurn = continueDialTurn(turn.get(), event, size);
      if (nextTurn.bpm !== turn.get().bpm) scheduleOnRN(onPreview, nextTurn.bpm);
      turn.set(nextTurn);
    })
    .onEnd(() => {
      "worklet";
      scheduleOnRN(onChange, turn.get().bpm);
    });

  function handleAccessibilityAction({ nativeEvent }) {
    const step = ACCESSIBILITY_STEPS[nativeEvent.actionName];
    if (step) onChange(clampBpm(bpm + step));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Tempo"
        aria-valuemin={MIN_BPM}
        aria-valuemax={MAX_BPM}
        aria-valuenow={bpm}
        aria-valuetext={`${bpm} beats per minute, ${getTempoName(bpm)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        style={[styles.dial, { width: size, height: size }]}
      >
        <DialFace bpm={bpm} size={size} />
        <Text
          variant="display"
          color={colors.bannerText}
          maxFontSizeMultiplier={1}
          style={{ fontSize: size * 0.27, lineHeight: size * 0.32 }}
        >
          {bpm}
        </Text>
        <Text
          variant={isCompact ? "captionBold" : "label"}
          align="center"
          color={colors.bannerTextSecondary}
          maxFontSizeMultiplier={1.15}
        >
          {hasTempoName ? ["BPM", getTempoName(bpm)].join(isCompact ? "\n" : " · ") : "BPM"}
        </Text>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: "center", justifyContent: "center", userSelect: "none" },
  face: { position: "absolute", top: 0, left: 0 },
});
