import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "@/theme";
import { Text } from "../Text";
import { LESSON_CATEGORIES } from "./lessonNames";
import { useLessonImageUri } from "./useLessonImageUri";

/** A tile with the technique's sign as scores print it, or else the name's first character. */
export function LessonSymbol({ lesson, size }) {
  const uri = useLessonImageUri(lesson.symbolImageUrl);
  const [failedUri, setFailedUri] = useState();
  const { tint, onTint } = colors[LESSON_CATEGORIES.find(({ id }) => id === lesson.category).tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tint };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      {lesson.symbolImageUrl && uri !== failedUri ? (
        <Image source={uri} alt="" style={styles.image} onError={() => setFailedUri(uri)} />
      ) : (
        <Text variant="heading" color={onTint} allowFontScaling={false}>
          {lesson.titleChinese[0]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  image: { width: "92%", height: "92%" },
});
