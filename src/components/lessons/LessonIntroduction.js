import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/theme";
import { Text } from "../Text";
import { formatChineseName } from "./lessonNames";
import { LessonSymbol } from "./LessonSymbol";

export function LessonIntroduction({ lesson }) {
  return (
    <View style={styles.row}>
      <LessonSymbol lesson={lesson} size={64} />
      <View style={styles.text}>
        <Text variant="section">{formatChineseName(lesson)}</Text>
        <Text variant="caption" color={colors.textSecondary}>
          {lesson.summary}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
