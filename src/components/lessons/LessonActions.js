import { StyleSheet, View } from "react-native";
import { useListen } from "@/hooks/useListen";
import { spacing } from "@/theme";
import { Button } from "../Button";
import { useLessonProgress } from "./useLessonProgress";

export function LessonActions({ lesson, isLastStep }) {
  const progress = useLessonProgress();
  const learnedProps = progress.isLearned(lesson)
    ? {
        label: "Learned",
        icon: "checkmark-circle",
        variant: "accent",
        "aria-label": "Learned. Mark as not learned",
      }
    : { label: "Mark as learned", variant: isLastStep ? "primary" : "secondary" };
  return (
    <View style={styles.row}>
      {lesson.example && <HearItButton example={lesson.example} />}
      <Button
        isCompact
        style={styles.learned}
        onPress={() => progress.toggleLearned(lesson)}
        {...learnedProps}
      />
    </View>
  );
}

function HearItButton({ example }) {
  const { isPlaying, isReady, togglePlayback } = useListen(example);
  return (
    <Button
      label={isPlaying ? "Stop" : "Hear it"}
      icon={isPlaying ? "stop" : "volume-high"}
      variant="secondary"
      isCompact
      isLoading={!isReady}
      style={styles.hearIt}
      onPress={() => togglePlayback()}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  hearIt: { flexGrow: 1, minWidth: 116 },
  learned: { flexGrow: 1, minWidth: 156 },
});
