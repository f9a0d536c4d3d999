import { router } from "expo-router";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { colors, spacing } from "@/theme";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { ProgressBar } from "../ProgressBar";
import { Text } from "../Text";

/** Previous and next buttons around the progress. The last step leads to `nextLesson`, if any. */
export function StepControls({ steps, stepIndex, onStepIndexChange, nextLesson }) {
  const isFirstStep = stepIndex === 0;
  const isLastStep = stepIndex === steps.length - 1;

  function showStep(index) {
    onStepIndexChange(index);
    AccessibilityInfo.announceForAccessibility(`${steps[index].title}. ${steps[index].caption}`);
  }

  const nextAction =
    isLastStep && nextLesson
      ? { label: "Next lesson", onPress: () => router.replace(`/lessons/${nextLesson.id}`) }
      : { label: "Next step", isDisabled: isLastStep, onPress: () => showStep(stepIndex + 1) };

  return (
    <View style={styles.row}>
      <IconButton
        icon="arrow-back"
        label="Previous step"
        isDisabled={isFirstStep}
        onPress={() => showStep(stepIndex - 1)}
      />
      <View style={styles.progress}>
        <Text
          variant="captionBold"
          color={colors.textSecondary}
          align="center"
          maxFontSizeMultiplier={1.3}
        >
          {`Step ${stepIndex + 1} of ${steps.length}`}
        </Text>
        <ProgressBar label="Lesson progress" progress={(stepIndex + 1) / steps.length} />
      </View>
      <Button
        isCompact
        variant={isLastStep ? "secondary" : "primary"}
        style={styles.next}
        {...nextAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  progress: { flex: 1, gap: spacing.xs },
  next: { minWidth: 122 },
});
