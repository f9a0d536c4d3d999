import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { selectIsOnline } from "@/store/connectivitySlice";
import { colors, spacing } from "@/theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { useLessonImageUri } from "./useLessonImageUri";

const PICTURE_ASPECT_RATIO = 10 / 9;

/** A step's illustration. Its description takes its place while the image cannot be loaded. */
export function StepPicture({ step }) {
  const uri = useLessonImageUri(step.imageUrl);
  // A new address or a change of connection is a new attempt.
  const attemptKey = `${uri} ${useSelector(selectIsOnline)}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState();

  if (failedAttemptKey === attemptKey) {
    return (
      <View style={[styles.picture, styles.fallback]}>
        <Icon name="cloud-offline-outline" size={32} color={colors.textSecondary} />
        <Text variant="bodyBold" align="center" maxFontSizeMultiplier={1.2}>
          Connect to see this picture
        </Text>
        <Text variant="bodySmall" align="center" maxFontSizeMultiplier={1.2}>
          {step.altText}
        </Text>
      </View>
    );
  }
  return (
    <Image
      source={uri}
      accessibilityLabel={step.altText}
      accessible
      loading="eager"
      style={styles.picture}
      onError={() => setFailedAttemptKey(attemptKey)}
    />
  );
}

const styles = StyleSheet.create({
  picture: {
    width: "100%",
    aspectRatio: PICTURE_ASPECT_RATIO,
    backgroundColor: colors.surfaceMuted,
  },
  fallback: {
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
