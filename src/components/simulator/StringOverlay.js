import { useImperativeHandle, useState } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { getNoteName, getStringNumber } from "@/audio/tunings";
import { colors, radii, spacing } from "@/theme";
import { Text } from "../Text";
import { getStringColor } from "./Soundboard";

const VIBRATION_DURATION_MS = 1600;
const VIBRATION_CYCLE_COUNT = 18;
const VIBRATION_TIMING = { duration: VIBRATION_DURATION_MS, easing: Easing.linear };
// The envelope of a vibrating string, in a 100 by 20 box.
const ENVELOPE_PATH = "M0 10Q50 -8 100 10Q50 28 0 10Z";
const ACCESSIBILITY_ACTIONS = [{ name: "activate" }];

function describeBend(midi, semitones) {
  if (!Number.isInteger(semitones)) return `+${semitones.toFixed(1)}`;
  return `+${semitones} · ${getNoteName(midi + semitones)}`;
}

/**
 * The moving parts of one string, and its element for screen readers. `ref` exposes
 * `showVibration(delayMs)`, which causes no render, and `showBend(semitones)`.
 */
export function StringOverlay({ ref, stringIndex, midi, layout, onActivate }) {
  const [bendSemitones, setBendSemitones] = useState(0);
  const remainingFraction = useSharedValue(0);
  const vibrationStyle = useAnimatedStyle(() => {
    const remaining = remainingFraction.get();
    const swing = 0.75 + 0.25 * Math.cos(2 * Math.PI * VIBRATION_CYCLE_COUNT * remaining);
    return {
      opacity: Math.min(1, 3 * remaining),
      transform: [{ scaleY: 0.1 + 0.9 * remaining * remaining * swing }],
    };
  });

  useImperativeHandle(ref, () => ({
    showVibration(delayMs) {
      const decay = withSequence(withTiming(1, { duration: 0 }), withTiming(0, VIBRATION_TIMING));
      remainingFraction.set(withDelay(delayMs, decay));
    },
    showBend: (semitones) => setBendSemitones(Math.round(10 * semitones) / 10),
  }));

  const bridgeX = layout.getBridgeX(stringIndex);
  const height = layout.stringSpacing;
  const color = getStringColor(stringIndex);
  const laneStyle = { top: layout.getStringY(stringIndex) - height / 2, height };

  return (
    <View style={[styles.lane, laneStyle, bendSemitones > 0 && styles.pressedLane]}>
      <View
        style={[styles.pressedSegment, { width: bridgeX, opacity: bendSemitones > 0 ? 1 : 0 }]}
      />
      <View
        accessible
        role="button"
        aria-label={`String ${getStringNumber(stringIndex)}, ${getNoteName(midi)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onActivate(stringIndex)}
        style={styles.soundingSegment}
      >
        <Animated.View testID={`vibration-${stringIndex}`} style={vibrationStyle}>
          <Svg
            width={layout.width - bridgeX}
            height={height}
            viewBox="0 0 100 20"
            preserveAspectRatio="none"
          >
            <Path d={ENVELOPE_PATH} fill={color} fillOpacity={0.6} />
          </Svg>
        </Animated.View>
      </View>
      {bendSemitones > 0 && (
        <View style={[styles.badge, { left: bridgeX + spacing.lg }]}>
          <Text variant="captionBold" color={colors.bannerText} maxFontSizeMultiplier={1.3}>
            {describeBend(midi, bendSemitones)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { position: "absolute", left: 0, right: 0, flexDirection: "row", alignItems: "center" },
  pressedLane: { zIndex: 1 },
  pressedSegment: { height: 5, borderRadius: radii.pill, backgroundColor: colors.bannerBackground },
  soundingSegment: { flex: 1 },
  badge: {
    position: "absolute",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.bannerBackground,
    pointerEvents: "none",
  },
});
