import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { useContentPadding } from "../Screen";
import { ScoreRow } from "./ScoreRow";

// New search results start at the top; they do not follow a row that was visible.
const NO_SCROLL_ANCHOR = { disabled: true };

const renderScoreRow = (score) => <ScoreRow score={score} />;

/** A virtualised list of score summaries, for a `Screen` with `isScrollable={false}`. */
export function ScoreList({ scores, renderRow = renderScoreRow, ...listProps }) {
  const contentPadding = useContentPadding();
  return (
    <FlashList
      data={scores}
      keyExtractor={(score) => score.id}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: 10 },
});
