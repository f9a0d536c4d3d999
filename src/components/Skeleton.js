import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { colors, radii, spacing } from "@/theme";

const PULSE_DURATION_MS = 800;

/** Wraps the SkeletonBlocks of one loading state: they pulse together and are announced once. */
export function Skeleton({ label = "Loading", style, children }) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.skeleton, style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = "100%", height = 14, radius = radii.control, style }) {
  return <View style={[styles.block, { width, height, borderRadius: radius }, style]} />;
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  block: { backgroundColor: colors.surfaceMuted },
});
