import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { selectIsOnline } from "@/store/connectivitySlice";
import { colors, spacing } from "@/theme";
import { Button } from "../Button";
import { Text } from "../Text";

/** One page at its full resolution, so that it stays sharp when zoomed. `style` gives its size. */
export function PageImage({ uri, label, style }) {
  const isOnline = useSelector(selectIsOnline);
  // A change of page or connectivity is a new attempt.
  const attemptKey = `${uri} ${isOnline}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState(null);

  if (failedAttemptKey === attemptKey) {
    return (
      <View style={[styles.failure, style]}>
        <Text color={colors.textSecondary} align="center">
          This page didn’t load. Check your connection.
        </Text>
        <Button
          label="Try again"
          icon="refresh"
          variant="secondary"
          isCompact
          onPress={() => setFailedAttemptKey(null)}
        />
      </View>
    );
  }
  return (
    <Image
      source={{ uri }}
      accessible
      alt={label}
      accessibilityLabel={label}
      allowDownscaling={false}
      contentFit="contain"
      onError={() => setFailedAttemptKey(attemptKey)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  failure: { alignItems: "center", justifyContent: "center", gap: spacing.md, padding: spacing.lg },
});
