import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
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
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { spacing } from "@/theme";

const SEARCH_DEBOUNCE_MS = 300;

export function ScoresScreen() {
  const [searchText, setSearchText] = useState("");
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const query = useDebouncedValue(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const results = useScoreResults({ query, filters });
  const hasQuery = query !== "";
  const hasFilters = hasActiveFilters(filters);

  function clearSearch() {
    setSearchText("");
    setFilters(EMPTY_FILTERS);
  }

  function renderEmptyList() {
    if (results.status === "loading") return <ScoreListSkeleton />;
    if (results.status === "error")
      return <ErrorState error={results.error} onRetry={results.reload} />;
    return (
      <NoScoresState
        isOffline={results.status === "offline"}
        hasQuery={hasQuery}
        hasFilters={hasFilters}
        onClear={clearSearch}
        onReload={results.reload}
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
      <TabHeader title="Scores" />
      {results.status === "offline" && (
        <Notice icon="cloud-offline" message="You’re offline. Showing downloads and favourites." />
      )}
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
        scores={results.scores}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={renderFooter()}
        onEndReached={() => results.loadMore?.()}
        onEndReachedThreshold={1}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
