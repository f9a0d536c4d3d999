import { Children } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { colors, PRESSED_OPACITY, spacing } from "@/theme";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { RowLabel } from "./RowLabel";
import { Text } from "./Text";

/** A card whose children are separated by lines. */
export function MenuList({ children }) {
  return (
    <Card style={styles.list}>
      {Children.toArray(children).map((child, index) => (
        <View key={child.key} style={index > 0 && styles.separated}>
          {child}
        </View>
      ))}
    </Card>
  );
}

export function MenuRow({ icon, tone, label, description, value, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={[label, description, value].filter(Boolean).join(", ")}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      <RowLabel label={label} description={description} />
      {Boolean(value) && (
        <Text variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.4}>
          {value}
        </Text>
      )}
      <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: 0, paddingHorizontal: 14 },
  separated: { borderTopWidth: 1, borderTopColor: colors.border },
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
