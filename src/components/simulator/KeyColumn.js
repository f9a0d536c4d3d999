import { Pressable, StyleSheet, View } from "react-native";
import { colors, MIN_TOUCH_SIZE, PRESSED_OPACITY, radii } from "@/theme";
import { instrumentColors } from "@/theme/instrument";
import { KEY_OPTIONS } from "../KeyOptions";
import { Text } from "../Text";

/** The key selector on the full-screen instrument's frame. */
export function KeyColumn({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Key" style={styles.column}>
      {KEY_OPTIONS.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.key,
              isSelected && styles.selected,
              pressed && styles.pressed,
            ]}
          >
            <Text
              variant="label"
              color={isSelected ? colors.accent.onFill : instrumentColors.label}
              maxFontSizeMultiplier={1.5}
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
  column: { gap: 6 },
  key: {
    width: 46,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    backgroundColor: instrumentColors.frameControl,
  },
  selected: { backgroundColor: colors.accent.fill },
  pressed: { opacity: PRESSED_OPACITY },
});
