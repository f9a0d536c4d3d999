import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { SnapbackZoom } from "react-native-zoom-toolkit";
import { colors, spacing } from "@/theme";
import { Card } from "../Card";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { formatPageLabel, PageBitmap, PageFailure } from "./PageImage";
import { PageStepper } from "./PageStepper";
import { usePageFailures } from "./usePageFailures";

/** One page at a time. A pinch magnifies it; a tap or the button opens the full-screen viewer. */
export function ScorePages({ score, pageUris }) {
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [width, setWidth] = useState(0);
  const { failedUris, addFailure, clearFailures } = usePageFailures();
  const pageCount = score.pages.length;
  // An update can shorten the score while it is open.
  const pageIndex = Math.min(requestedIndex, pageCount - 1);
  const page = score.pages[pageIndex];
  const pageSize = { width, height: (width * page.height) / page.width };
  const openViewer = () => router.navigate(`/scores/${score.id}/pages?pageIndex=${pageIndex}`);

  return (
    <Card style={styles.card}>
      <View style={styles.page} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {failedUris.includes(pageUris[pageIndex]) ? (
          <PageFailure onRetry={clearFailures} style={styles.failure} />
        ) : (
          <SnapbackZoom minScale={1} onTap={openViewer}>
            {/* Without the key, expo-image shows the previous page until the next one has loaded. */}
            <PageBitmap
              key={pageIndex}
              uri={pageUris[pageIndex]}
              label={formatPageLabel(score, pageIndex)}
              onError={addFailure}
              style={pageSize}
            />
          </SnapbackZoom>
        )}
      </View>
      <View style={styles.controls}>
        {pageCount > 1 ? (
          <PageStepper
            pageIndex={pageIndex}
            pageCount={pageCount}
            onChange={setRequestedIndex}
            style={styles.stepper}
          />
        ) : (
          <Text variant="caption" color={colors.textSecondary} style={styles.hint}>
            Pinch to zoom, or tap for full screen
          </Text>
        )}
        <IconButton icon="expand" label="View full screen" onPress={openViewer} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, zIndex: 1 },
  page: { zIndex: 1 },
  failure: { minHeight: 200 },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: spacing.sm,
  },
  stepper: { gap: spacing.sm },
  hint: { flex: 1, paddingLeft: spacing.xs },
});
