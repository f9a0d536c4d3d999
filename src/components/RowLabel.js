import { StyleSheet, View } from "react-native";
import { colors } from "@/theme";
import { Text } from "./Text";

/** The text of a list or settings row. It takes the width that the row's controls leave. */
export function RowLabel({ label, description }) {
  return (
    <View style={styles.text}>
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
