import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "@/theme";
import { Icon } from "../Icon";
import { LESSON_CATEGORIES } from "./lessonNames";
import { useLessonImageUri } from "./useLessonImageUri";

const BASICS_ICONS = new Map([
  ["posture", "body"],
  ["picks", "finger-print"],
  ["reading", "musical-notes"],
]);

/** A tile with the technique's sign as scores print it, or else an icon. */
export function LessonSymbol({ lesson, size }) {
  const uri = useLessonImageUri(lesson.symbolImageUrl);
  const [failedUri, setFailedUri] = useState();
  const { tint, onTint } = colors[LESSON_CATEGORIES.find(({ id }) => id === lesson.category).tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      {lesson.symbolImageUrl && uri !== failedUri ? (
        <Image source={uri} style={styles.image} onError={() => setFailedUri(uri)} />
      ) : (
        <Icon name={BASICS_ICONS.get(lesson.id) ?? "hand-right"} size={size / 2} color={onTint} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  image: { width: "92%", height: "92%" },
});
