import { StyleSheet, View } from "react-native";
import { radii, spacing } from "@/theme";
import { Chip } from "./Chip";

/** A single choice among `options`: `[{ value, label, accessibilityLabel? }]`. */
export function OptionGroup({ label, options, value, onChange, style }) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          aria-label={option.accessibilityLabel ?? option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: 6, flexShrink: 1 },
  option: { minWidth: 46, borderRadius: radii.control, paddingHorizontal: spacing.md },
});
