import { Pressable, StyleSheet } from "react-native";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { colors, MIN_TOUCH_SIZE, PRESSED_OPACITY, radii, spacing } from "@/theme";

/** A control in Practice's dock. Without `label` it is a square icon, and needs an `aria-label`. */
export function DockButton({
  icon,
  label,
  isActive = false,
  isStacked = false,
  ...pressableProps
}) {
  const color = isActive ? colors.accent.onTint : colors.bannerText;
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.button,
        label && styles.labelled,
        isStacked && styles.stacked,
        isActive && styles.active,
        pressed && styles.pressed,
      ]}
      {...pressableProps}
    >
      <Icon name={icon} size={label ? 17 : 21} color={color} />
      {label && (
        <Text
          variant="captionBold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={isStacked ? 1.1 : 1.3}
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.bannerControl,
  },
  labelled: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
  stacked: { flexDirection: "column", gap: 0, paddingVertical: spacing.xs },
  active: { backgroundColor: colors.accent.tint },
  pressed: { opacity: PRESSED_OPACITY },
});
