import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "@/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** A tinted message within a screen. `tone` is primary, accent, danger or info. */
export function Notice({ icon = "information-circle", tone = "accent", message, style }) {
  const { tint, fill, onTint } = colors[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tint, borderColor: `${fill}66` }, style]}
    >
      <Icon name={icon} color={onTint} />
      <Text variant="label" color={onTint} maxFontSizeMultiplier={1.5} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.field,
    borderWidth: 2,
  },
  message: { flex: 1, fontSize: 14 },
});
