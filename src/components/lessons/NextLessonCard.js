import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/theme";
import { Button } from "../Button";
import { BannerCard } from "../Card";
import { StringsIllustration } from "../illustrations/StringsIllustration";
import { Text } from "../Text";
import { formatChineseName } from "./lessonNames";

function describeSuggestion(lessons, isLearned) {
  const lesson = lessons.find((candidate) => !isLearned(candidate));
  if (!lesson) {
    return {
      overline: "Every lesson learned",
      title: "Time for a piece",
      detail: "Put it all to use",
      action: { label: "Browse scores", onPress: () => router.navigate("/") },
    };
  }
  return {
    overline: lessons.some(isLearned) ? "Up next" : "Start here",
    title: lesson.title,
    detail: formatChineseName(lesson),
    action: {
      label: "Start lesson",
      icon: "play",
      onPress: () => router.push(`/lessons/${lesson.id}`),
    },
  };
}

/** Suggests the first lesson in teaching order that is not yet learned. */
export function NextLessonCard({ lessons, isLearned }) {
  const { overline, title, detail, action } = describeSuggestion(lessons, isLearned);
  return (
    <BannerCard>
      <StringsIllustration />
      <View style={styles.text}>
        <Text variant="captionBold" color={colors.bannerTextSecondary}>
          {overline}
        </Text>
        <Text variant="heading" color={colors.bannerText}>
          {title}
        </Text>
        <Text variant="bodySmall" color={colors.bannerTextSecondary}>
          {detail}
        </Text>
      </View>
      <Button variant="accent" isCompact style={styles.button} {...action} />
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  text: { marginRight: 92 },
  button: { alignSelf: "flex-start", marginTop: spacing.md },
});
