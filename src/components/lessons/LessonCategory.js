import { router } from "expo-router";
import { Pressable, StyleSheet, View } from "react-native";
import { colors, PRESSED_OPACITY, spacing } from "@/theme";
import { Icon } from "../Icon";
import { MenuList } from "../MenuList";
import { ProgressBar } from "../ProgressBar";
import { Text } from "../Text";
import { formatChineseName, formatLessonLabel } from "./lessonNames";
import { LessonSymbol } from "./LessonSymbol";

/** One category's heading, progress and lessons. */
export function LessonCategory({ category, lessons, isLearned }) {
  const learnedCount = lessons.filter(isLearned).length;
  return (
    <View style={styles.category}>
      <View style={styles.heading}>
        <Text role="heading" variant="section" style={styles.text}>
          {category.title}
        </Text>
        <Text variant="captionBold" color={colors.textSecondary}>
          {`${learnedCount} of ${lessons.length}`}
        </Text>
      </View>
      <ProgressBar label={`${category.title} progress`} progress={learnedCount / lessons.length} />
      <MenuList>
        {lessons.map((lesson) => (
          <LessonRow key={lesson.id} lesson={lesson} isLearned={isLearned(lesson)} />
        ))}
      </MenuList>
    </View>
  );
}

function LessonRow({ lesson, isLearned }) {
  return (
    <Pressable
      role="button"
      aria-label={formatLessonLabel(lesson, isLearned)}
      onPress={() => router.push(`/lessons/${lesson.id}`)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <LessonSymbol lesson={lesson} size={50} />
      <View style={styles.text}>
        <Text variant="bodyBold">{lesson.title}</Text>
        <Text variant="bodySmall" color={colors.textSecondary}>
          {formatChineseName(lesson)}
        </Text>
      </View>
      <Icon
        name={isLearned ? "checkmark-circle" : "ellipse-outline"}
        size={28}
        color={isLearned ? colors.primary.fill : colors.borderStrong}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  category: { gap: spacing.sm, marginTop: spacing.sm },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 10 },
  pressed: { opacity: PRESSED_OPACITY },
  text: { flex: 1 },
});
