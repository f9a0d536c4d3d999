import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radii, spacing } from "@/theme";
import { Icon } from "./Icon";
import { RaisedPressable } from "./RaisedPressable";
import { Text } from "./Text";

const PALETTES = {
  primary: colors.primary,
  accent: colors.accent,
  danger: colors.danger,
  secondary: { fill: colors.surface, border: colors.borderStrong, onFill: colors.primary.onTint },
  muted: { fill: colors.surfaceMuted, border: colors.borderStrong, onFill: colors.textSecondary },
};

/** `variant` is primary, accent, danger, secondary or muted. A loading button ignores presses. */
export function Button({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
  ...pressableProps
}) {
  const palette = PALETTES[isDisabled ? "muted" : variant];
  return (
    <RaisedPressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      palette={palette}
      radius={isCompact ? radii.field : radii.button}
      isOutlined={variant === "secondary"}
      style={[isCompact ? styles.compact : styles.regular, style]}
      contentStyle={styles.content}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette.onFill} />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 18 : 20} color={palette.onFill} />}
      <Text
        variant={isCompact ? "label" : "button"}
        color={palette.onFill}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  regular: { minHeight: 56 },
  compact: { minHeight: 47 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
