import { StyleSheet, View } from "react-native";
import { colors, radii } from "@/theme";

/** `progress` is from 0 to 1. */
export function ProgressBar({
  label,
  progress,
  color = colors.primary.fill,
  trackColor = colors.surfaceMuted,
  style,
}) {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: trackColor }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: radii.pill, overflow: "hidden" },
  fill: { height: "100%", borderRadius: radii.pill },
});
