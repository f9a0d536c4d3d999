import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/theme";
import { Chip } from "../Chip";
import { Text } from "../Text";
import { formatChineseName, formatLessonLabel } from "./lessonNames";
import { useLessonProgress } from "./useLessonProgress";
import { useLessons } from "./useLessons";

/** Links to the lessons of a score's techniques, in teaching order. Empty until lessons have loaded. */
export function TechniqueLinks({ techniqueIds }) {
  const { lessons } = useLessons();
  const { isLearned } = useLessonProgress();
  const linkedLessons = lessons?.filter(({ id }) => techniqueIds.includes(id)) ?? [];
  if (linkedLessons.length === 0) return null;

  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color={colors.textSecondary}>
        Techniques in this piece
      </Text>
      <View style={styles.chips}>
        {linkedLessons.map((lesson) => (
          <Chip
            key={lesson.id}
            label={formatChineseName(lesson)}
            aria-label={formatLessonLabel(lesson, isLearned(lesson))}
            isSelected={isLearned(lesson)}
            trailingIcon={isLearned(lesson) ? "checkmark-circle" : undefined}
            onPress={() => router.push(`/lessons/${lesson.id}`)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
