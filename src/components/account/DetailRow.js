import { StyleSheet, View } from "react-native";
import { IconTile } from "@/components/IconTile";
import { Text } from "@/components/Text";
import { colors, spacing } from "@/theme";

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
