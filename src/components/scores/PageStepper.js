import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/theme";
import { IconButton } from "../IconButton";
import { Text } from "../Text";

export function PageStepper({ pageIndex, pageCount, onChange, style }) {
  return (
    <View style={[styles.stepper, style]}>
      <IconButton
        icon="chevron-back"
        label="Previous page"
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Text
        variant="label"
        color={colors.textSecondary}
        aria-live="polite"
        maxFontSizeMultiplier={1.5}
      >
        Page {pageIndex + 1} of {pageCount}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next page"
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
  },
});
