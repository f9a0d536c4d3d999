import { FlatList, StyleSheet, View } from "react-native";
import { useContentPadding } from "../Screen";
import { ScoreRow } from "./ScoreRow";

// In screen heights, centred on the visible rows.
const RENDER_WINDOW_SIZE = 7;

const renderScoreRow = (score) => <ScoreRow score={score} />;

/**
 * A virtualised list of score summaries, for a `Screen` with `isScrollable={false}`.
 * FlashList 2 is unsuitable: it can throw when its data shrinks, as search results do
 * (https://github.com/Shopify/flash-list/issues/2440).
 */
export function ScoreList({ scores, renderRow = renderScoreRow, ...listProps }) {
  const contentPadding = useContentPadding();
  return (
    <FlatList
      data={scores}
      keyExtractor={(score) => score.id}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      contentContainerStyle={contentPadding}
      windowSize={RENDER_WINDOW_SIZE}
      // Android would detach a header that scrolls out of view, and with it a focused text input.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 10 },
});
