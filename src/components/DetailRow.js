import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/theme";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

/** A row of a MenuList that informs and cannot be pressed. */
export function DetailRow({ icon, tone, title, description }) {
  return (
    <View accessible style={styles.detail}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <Text variant="bodyBold">{title}</Text>
        <Text variant="bodySmall" color={colors.textSecondary}>
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
