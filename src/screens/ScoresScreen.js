import { useScrollToTop } from "expo-router";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { ErrorState } from "@/components/ErrorState";
import { Notice } from "@/components/Notice";
import { ContinuePractisingCard } from "@/components/practice/ContinuePractisingCard";
import { FilterBar } from "@/components/scores/FilterBar";
import { NoScoresState } from "@/components/scores/NoScoresState";
import { EMPTY_FILTERS, hasActiveFilters } from "@/components/scores/scoreFilters";
import { ScoreList } from "@/components/scores/ScoreList";
import { ScoreListSkeleton } from "@/components/scores/ScoreListSkeleton";
import { SearchField } from "@/components/scores/SearchField";
import { useScoreResults } from "@/components/scores/useScoreResults";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { spacing } from "@/theme";

const SEARCH_DEBOUNCE_MS = 300;
const OFFLINE_MESSAGE = "You’re offline. Showing downloads and favourites.";

export function ScoresScreen() {
  const [searchText, setSearchText] = useState("");
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const query = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const results = useScoreResults({ query, filters });
  const hasQuery = query !== "";
  const hasFilters = hasActiveFilters(filters);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef(null);
  useScrollToTop(listRef);
  useAnnouncement(results.status === "offline" && OFFLINE_MESSAGE);

  async function refreshList() {
    setIsRefreshing(true);
    await results.reloadScores();
    setIsRefreshing(false);
  }

  function handleEndReached() {
    // After a failure only the footer's button retries, since this event repeats whenever the footer changes.
    if (!results.hasPageError) results.loadMore?.();
  }

  function clearSearch() {
    setSearchText("");
    setFilters(EMPTY_FILTERS);
  }

  function renderEmptyList() {
    if (results.status === "loading") return <ScoreListSkeleton />;
    if (results.status === "error")
      return <ErrorState error={results.error} onRetry={results.reloadScores} />;
    return (
      <NoScoresState
        isOffline={results.status === "offline"}
        hasQuery={hasQuery}
        filters={filters}
        onClear={clearSearch}
        onReload={refreshList}
      />
    );
  }

  function renderFooter() {
    if (results.isLoadingMore) return <ScoreListSkeleton rowCount={1} />;
    if (!results.hasPageError) return null;
    return (
      <Button label="Load more scores" variant="secondary" onPress={() => results.loadMore()} />
    );
  }

  const header = (
    <View style={styles.header}>
      <TabHeader title="Scores">
        {hasFilters && (
          <Chip
            icon="close"
            label="Clear"
            aria-label="Clear filters"
            onPress={() => setFilters(EMPTY_FILTERS)}
          />
        )}
      </TabHeader>
      {results.status === "offline" && <Notice icon="cloud-offline" message={OFFLINE_MESSAGE} />}
      <SearchField value={searchText} onChange={setSearchText} />
      <FilterBar filters={filters} onChange={setFilters} />
      {results.status === "slow" && (
        <Notice
          icon="hourglass"
          tone="info"
          message="Still connecting. Showing downloads and favourites for now."
        />
      )}
      {!hasQuery && !hasFilters && <ContinuePractisingCard />}
    </View>
  );

  return (
    <Screen isScrollable={false}>
      <ScoreList
        ref={listRef}
        scores={results.scores}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={renderFooter()}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        onEndReached={handleEndReached}
        onEndReachedThreshold={1}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
