import { Image } from "expo-image";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, spacing } from "@/theme";
import { Button } from "../Button";
import { Text } from "../Text";
import { usePageFailures } from "./usePageFailures";

export function formatPageLabel(score, pageIndex) {
  return `${score.title}, page ${pageIndex + 1} of ${score.pages.length}`;
}

/** One page, or a message and a retry button when it fails to load. `style` gives its size. */
export function PageImage({ uri, label, style }) {
  const { failedUris, addFailure, clearFailures } = usePageFailures();
  if (failedUris.includes(uri)) return <PageFailure onRetry={clearFailures} style={style} />;
  return <PageBitmap uri={uri} label={label} onError={addFailure} style={style} />;
}

/** A page at its full resolution, so that it stays sharp when zoomed. `onError` receives `uri`. */
export function PageBitmap({ uri, label, onError, style }) {
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <View style={[styles.centred, style]}>
      {!isLoaded && <ActivityIndicator aria-hidden color={colors.primary.fill} />}
      <Image
        source={{ uri }}
        accessible
        alt={label}
        accessibilityLabel={label}
        allowDownscaling={false}
        contentFit="contain"
        onLoad={() => setIsLoaded(true)}
        onError={() => onError(uri)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

/** Render it outside a zoom component, whose gesture handler would take the button's taps. */
export function PageFailure({ onRetry, style }) {
  return (
    <View style={[styles.centred, styles.failure, style]}>
      <Text color={colors.textSecondary} align="center">
        This page didn’t load. Check your connection.
      </Text>
      <Button label="Try again" icon="refresh" variant="secondary" isCompact onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
  failure: { gap: spacing.md, padding: spacing.lg, pointerEvents: "box-none" },
});
