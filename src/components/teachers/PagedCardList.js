import { FlatList, StyleSheet, View } from "react-native";
import { listPageItems } from "@/api/paging";
import { radii, spacing } from "@/theme";
import { Button } from "../Button";
import { Card } from "../Card";
import { ErrorState } from "../ErrorState";
import { useContentPadding } from "../Screen";
import { Skeleton, SkeletonBlock } from "../Skeleton";

function CardSkeleton({ label, cardCount }) {
  return (
    <Skeleton label={label}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.skeletonCard}>
          <View style={styles.skeletonRow}>
            <SkeletonBlock width={68} height={68} radius={radii.button} />
            <View style={styles.skeletonLines}>
              <SkeletonBlock width="55%" height={18} />
              <SkeletonBlock width="80%" height={11} />
              <SkeletonBlock width="45%" />
            </View>
          </View>
          <SkeletonBlock height={40} />
        </Card>
      ))}
    </Skeleton>
  );
}

function moveItemToFront(items, itemId) {
  return [...items.filter(({ id }) => id === itemId), ...items.filter(({ id }) => id !== itemId)];
}

/**
 * Lists the items of an infinite `query`, for a `Screen` with `isScrollable={false}`.
 * It is a FlatList because cards hold dialogs and typed text, which must not be recycled.
 */
export function PagedCardList({
  query,
  firstItemId,
  loadingLabel,
  header,
  emptyState,
  renderCard,
}) {
  const contentPadding = useContentPadding();
  const items = listPageItems(query.currentData);

  function renderEmptyList() {
    if (items) return emptyState;
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return <CardSkeleton label={loadingLabel} cardCount={3} />;
  }

  function renderFooter() {
    if (!items || !query.hasNextPage) return null;
    if (!query.isError) return <CardSkeleton label={loadingLabel} cardCount={1} />;
    return <Button label="Load more" variant="secondary" onPress={() => query.fetchNextPage()} />;
  }

  return (
    <FlatList
      data={items && moveItemToFront(items, firstItemId)}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderCard(item)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={renderFooter()}
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  header: { gap: spacing.md },
  skeletonCard: { gap: spacing.md },
  skeletonRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  skeletonLines: { flex: 1, gap: spacing.sm },
});
