import { StyleSheet, View } from "react-native";
import { colors } from "@/theme";
import { Text } from "./Text";

/** The text of a list or settings row. Without `style` it takes the width that the controls leave. */
export function RowLabel({ label, description, style = styles.text }) {
  return (
    <View style={style}>
      <Text variant="bodyBold">{label}</Text>
      {description && (
        <Text variant="caption" color={colors.textSecondary}>
          {description}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
