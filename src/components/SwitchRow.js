import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import { colors, MIN_TOUCH_SIZE, PRESSED_OPACITY, radii, spacing, springs } from "@/theme";
import { RowLabel } from "./RowLabel";

const THUMB_TRAVEL = 22;

/** A label and a switch. The whole row is the touch target. */
export function SwitchRow({ label, description, value, onChange }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? THUMB_TRAVEL : 0, springs.release) }],
  }));
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <RowLabel label={label} description={description} />
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: spacing.md },
  pressed: { opacity: PRESSED_OPACITY },
  track: { width: 52, padding: 3, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  trackOn: { backgroundColor: colors.primary.fill },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.surface },
});
