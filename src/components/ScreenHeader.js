import { StyleSheet, View } from "react-native";
import { navigateBack } from "@/helpers/navigation";
import { colors, spacing } from "@/theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** The header of a pushed screen: a back button, a title, and `children` as actions. */
export function ScreenHeader({
  title,
  backIcon = "chevron-back",
  backLabel = "Back",
  onBack = navigateBack,
  children,
}) {
  return (
    <View style={styles.row}>
      <IconButton icon={backIcon} label={backLabel} onPress={() => onBack()} />
      <View style={styles.text}>
        {title && (
          <Text role="heading" variant="section" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

/** The large title of a tab, with `children` as actions. */
export function TabHeader({ title, subtitle, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle && (
          <Text variant="bodySmall" color={colors.textSecondary} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 47, flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
