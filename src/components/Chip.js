import { Pressable, ScrollView, StyleSheet } from "react-native";
import { colors, MIN_TOUCH_SIZE, PRESSED_OPACITY, radii, spacing } from "@/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** A pill-shaped button. With `role="checkbox"` or `"radio"`, `isSelected` is its checked state. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected = false,
  role = "button",
  style,
  ...pressableProps
}) {
  const color = isSelected ? colors.primary.onTint : colors.textSecondary;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === "checkbox" || role === "radio" ? isSelected : undefined}
      style={({ pressed }) => [
        styles.chip,
        isSelected && styles.selected,
        pressed && styles.pressed,
        style,
      ]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={17} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={17} color={color} />}
    </Pressable>
  );
}

/** A row of chips that scrolls to the edges of the screen's padding. */
export function ChipRow({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  selected: { backgroundColor: colors.primary.tint, borderColor: colors.primary.fill },
  pressed: { opacity: PRESSED_OPACITY },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
