import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/theme";
import { Button } from "../Button";
import { Card } from "../Card";
import { IconButton } from "../IconButton";
import { ProgressBar } from "../ProgressBar";
import { Text } from "../Text";
import { useDownload } from "./useDownload";

/** A running or failed download of `score`, with its controls. It renders nothing otherwise. */
export function TransferStatus({ score }) {
  const { isDownloading, progress, failureMessage, startTransfer, cancelTransfer } =
    useDownload(score);
  if (!isDownloading && !failureMessage) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {isDownloading ? `Downloading ${score.title}` : score.title}
        </Text>
        {isDownloading ? (
          <ProgressBar label="Download progress" progress={progress} />
        ) : (
          <Text
            role="alert"
            variant="captionBold"
            color={colors.danger.onTint}
            maxFontSizeMultiplier={1.4}
          >
            {failureMessage}
          </Text>
        )}
      </View>
      {failureMessage && (
        <Button label="Retry" aria-label="Retry download" isCompact onPress={startTransfer} />
      )}
      <IconButton icon="close" label="Cancel download" onPress={cancelTransfer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  status: { flex: 1, gap: spacing.xs },
});
