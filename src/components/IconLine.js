import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/theme";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** A short statement after an icon. `tone` is primary, accent, danger or info. */
export function IconLine({ icon, tone = "primary", children }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={19} color={colors[tone][tone === "accent" ? "border" : "fill"]} />
      <Text variant="bodySmall" color={colors.textSecondary} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: spacing.sm },
  text: { flex: 1, fontSize: 14 },
});
