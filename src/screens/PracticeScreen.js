import { useLocalSearchParams } from "expo-router";
import { PracticeView } from "@/components/practice/PracticeView";
import { useClearLastPractice } from "@/components/practice/usePracticeSettings";
import { ScoreUnavailableState } from "@/components/scores/ScoreUnavailableState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/Skeleton";
import { useScore } from "@/hooks/useScore";
import { radii } from "@/theme";

export function PracticeScreen() {
  const { id } = useLocalSearchParams();
  const { score, pageUris, error, refetch } = useScore(id);
  useClearLastPractice({ scoreId: id, isWithdrawn: error?.code === "score_not_found" });

  if (score) return <PracticeView key={score.id} score={score} pageUris={pageUris} />;
  return (
    <Screen header={<ScreenHeader title="Practice" backIcon="close" backLabel="Close" />}>
      {error ? (
        <ScoreUnavailableState error={error} onRetry={refetch} />
      ) : (
        <Skeleton label="Loading the score">
          <SkeletonBlock height={440} radius={radii.card} />
          <SkeletonBlock height={160} radius={radii.sheet} />
        </Skeleton>
      )}
    </Screen>
  );
}
