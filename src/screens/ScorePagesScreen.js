import { Stack, useLocalSearchParams } from "expo-router";
import { PageViewer } from "@/components/scores/PageViewer";
import { ScoreUnavailableState } from "@/components/scores/ScoreUnavailableState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/Skeleton";
import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useScore } from "@/hooks/useScore";

// A swipe to the right turns the page, so it must not also go back.
const SCREEN_OPTIONS = { gestureEnabled: false };

export function ScorePagesScreen() {
  const { id, pageIndex } = useLocalSearchParams();
  const { score, pageUris, isLoading, error, refetch } = useScore(id);
  useKeepAwake();

  return (
    <Screen
      header={<ScreenHeader title={score?.title} backIcon="close" backLabel="Close" />}
      isScrollable={!score}
      isFullWidth
    >
      <Stack.Screen options={SCREEN_OPTIONS} />
      {isLoading && (
        <Skeleton label="Loading the score">
          <SkeletonBlock height={480} />
        </Skeleton>
      )}
      {error && <ScoreUnavailableState error={error} onRetry={refetch} />}
      {score && (
        <PageViewer
          key={score.updatedAt}
          score={score}
          pageUris={pageUris}
          initialIndex={score.pages[Number(pageIndex)] ? Number(pageIndex) : 0}
        />
      )}
    </Screen>
  );
}
