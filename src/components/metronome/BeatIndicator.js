import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import { colors, radii } from "@/theme";

/** Returns 1 on the beat, falling to 0 halfway through it. */
function getPulse(position) {
  "worklet";
  return position ? Math.max(0, 1 - 2 * position.beatFraction) : 0;
}

function BeatDot({ index, position, restingBeatCount, isAccented, size }) {
  // Derived primitives notify only on a change, so an idle dot does no work on a frame.
  const isShown = useDerivedValue(() => index < (position.get()?.beatCount ?? restingBeatCount));
  const isLit = useDerivedValue(() => position.get()?.beatIndex === index);
  const pulse = useDerivedValue(() => (isLit.get() ? getPulse(position.get()) : 0));
  const dotStyle = useAnimatedStyle(() => ({
    display: isShown.get() ? "flex" : "none",
    backgroundColor: isLit.get() ? colors.accent.fill : colors.bannerControl,
    transform: [{ scale: 1 + 0.25 * pulse.get() }],
  }));
  const diameter = isAccented ? size * 1.2 : size;
  return (
    <Animated.View
      testID={`beat-${index + 1}`}
      style={[
        styles.dot,
        { width: diameter, height: diameter },
        isAccented && styles.accented,
        dotStyle,
      ]}
    />
  );
}

/**
 * One dot per beat, lit from `position`, a shared value. It shows `beatCount` dots at rest, and up
 * to `maxBeatCount` while a score changes metre.
 */
export function BeatIndicator({
  position,
  beatCount,
  maxBeatCount = beatCount,
  accentFirst,
  size,
}) {
  return (
    <View aria-hidden style={[styles.row, { gap: size * 0.6, minHeight: size * 1.2 }]}>
      {Array.from({ length: maxBeatCount }, (_, index) => (
        <BeatDot
          key={index}
          index={index}
          position={position}
          restingBeatCount={beatCount}
          isAccented={accentFirst && index === 0}
          size={size}
        />
      ))}
    </View>
  );
}

/** Pulses the outline of its parent on each beat, for lights-only mode. `style` sets its corners. */
export function BeatOutline({ position, style }) {
  const pulseStyle = useAnimatedStyle(() => ({ opacity: getPulse(position.get()) }));
  return <Animated.View style={[StyleSheet.absoluteFill, styles.outline, style, pulseStyle]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "center" },
  dot: { borderRadius: radii.pill, borderWidth: 1, borderColor: `${colors.bannerTextSecondary}55` },
  accented: { borderWidth: 2, borderColor: colors.accent.fill },
  outline: { borderWidth: 6, borderColor: colors.accent.fill, pointerEvents: "none" },
});
