import { router } from "expo-router";
import { useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { ScorePracticeRow } from "@/components/history/ScorePracticeRow";
import { ScoreSessionsSheet } from "@/components/history/ScoreSessionsSheet";
import {
  CHART_WEEK_COUNT,
  usePracticeByScore,
  useWeeklyPractice,
} from "@/components/history/usePracticeHistory";
import { WeeklyPracticeCard } from "@/components/history/WeeklyPracticeCard";
import { WeekPager } from "@/components/history/WeekPager";
import { Screen, useContentPadding } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Text } from "@/components/Text";
import { spacing } from "@/theme";

const getTotalsKey = (totals) => totals.scoreId ?? "";

export function HistoryScreen() {
  const [weeksAgo, setWeeksAgo] = useState(0);
  const [selectedKey, setSelectedKey] = useState(null);
  const { data: weeks, ...weeksQuery } = useWeeklyPractice(weeksAgo);
  const { data: scores, ...scoresQuery } = usePracticeByScore();
  const contentPadding = useContentPadding();
  const header = <ScreenHeader title="Practice history" />;
  const failedQuery = [weeksQuery, scoresQuery].find((query) => query.error);

  if (failedQuery) {
    return (
      <Screen header={header}>
        <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />
      </Screen>
    );
  }
  if (!weeks || !scores) {
    return (
      <Screen header={header}>
        <WeeklyPracticeCard />
      </Screen>
    );
  }
  if (scores.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon="stats-chart"
          title="No practice yet"
          message="Open a score and tap Practise. Each session will be listed here."
          action={{ label: "Browse scores", onPress: () => router.dismissTo("/") }}
        />
      </Screen>
    );
  }

  const selectedTotals = scores.find((totals) => getTotalsKey(totals) === selectedKey);
  return (
    <Screen header={header} isScrollable={false}>
      <FlatList
        data={scores}
        keyExtractor={getTotalsKey}
        renderItem={({ item }) => (
          <ScorePracticeRow totals={item} onPress={() => setSelectedKey(getTotalsKey(item))} />
        )}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <WeeklyPracticeCard weeks={weeks} isCurrent={weeksAgo === 0} />
            <WeekPager
              weeks={weeks}
              hasEarlier={scores.some(
                (totals) => new Date(totals.firstStartedAt) < weeks[0].startAt,
              )}
              hasLater={weeksAgo > 0}
              onEarlier={() => setWeeksAgo(weeksAgo + CHART_WEEK_COUNT)}
              onLater={() => setWeeksAgo(weeksAgo - CHART_WEEK_COUNT)}
            />
            <Text role="heading" variant="section">
              All time, by score
            </Text>
          </View>
        }
      />
      {selectedTotals && (
        <ScoreSessionsSheet totals={selectedTotals} onClose={() => setSelectedKey(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingBottom: spacing.md },
});
