import { StyleSheet, View } from "react-native";
import { colors, radii } from "@/theme";
import { Text } from "../Text";

export function StatusBadge({ label, tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: colors[tone].tint }]}>
      <Text variant="captionBold" color={colors[tone].onTint} maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
});
