import { Pressable, StyleSheet, View } from "react-native";
import { colors, MIN_TOUCH_SIZE, PRESSED_OPACITY, radii, spacing } from "@/theme";
import { Text } from "./Text";

/** Switches between views. `options` is `[{ value, label }]`. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? colors.primary.onTint : colors.textSecondary}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    padding: spacing.xs,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.button,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    paddingTop: 3,
    borderRadius: radii.control,
    borderBottomWidth: 3,
    borderBottomColor: "transparent",
  },
  selected: { backgroundColor: colors.surface, borderBottomColor: colors.borderStrong },
  pressed: { opacity: PRESSED_OPACITY },
});
