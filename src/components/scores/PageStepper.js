import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/theme";
import { IconButton } from "../IconButton";
import { Text } from "../Text";

export function PageStepper({ pageIndex, pageCount, onChange, style }) {
  function renderStepButton(label, icon, targetIndex) {
    const isDisabled = targetIndex < 0 || targetIndex >= pageCount;
    return (
      <IconButton
        label={label}
        icon={icon}
        disabled={isDisabled}
        color={isDisabled ? colors.borderStrong : colors.textPrimary}
        onPress={() => onChange(targetIndex)}
      />
    );
  }

  return (
    <View style={[styles.stepper, style]}>
      {renderStepButton("Previous page", "chevron-back", pageIndex - 1)}
      <Text
        variant="label"
        color={colors.textSecondary}
        aria-live="polite"
        maxFontSizeMultiplier={1.5}
      >
        Page {pageIndex + 1} of {pageCount}
      </Text>
      {renderStepButton("Next page", "chevron-forward", pageIndex + 1)}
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
