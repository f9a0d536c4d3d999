import { router, useLocalSearchParams } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { Button } from "@/components/Button";
import { TechniqueLinks } from "@/components/lessons/TechniqueLinks";
import { ListenButton } from "@/components/practice/ListenButton";
import { ScoreActions } from "@/components/scores/ScoreActions";
import { ScoreCredits } from "@/components/scores/ScoreCredits";
import { ScoreHeading } from "@/components/scores/ScoreHeading";
import { ScorePages } from "@/components/scores/ScorePages";
import { ScoreUnavailableState } from "@/components/scores/ScoreUnavailableState";
import { TransferStatus } from "@/components/scores/TransferStatus";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/Skeleton";
import { useScore } from "@/hooks/useScore";
import { selectSummaries } from "@/store/savedScoresSlice";
import { radii } from "@/theme";

export function ScoreDetailScreen() {
  const { id } = useLocalSearchParams();
  const { score, pageUris, isLoading, error, refetch } = useScore(id);
  const savedSummary = useSelector((state) => selectSummaries(state)[id]);
  const summary = score ?? savedSummary;

  const header = (
    <>
      <ScreenHeader>{summary && <ScoreActions score={summary} />}</ScreenHeader>
      {summary && <TransferStatus score={summary} />}
    </>
  );
  const footer = score && (
    <View style={styles.actions}>
      <ListenButton score={score} style={styles.listen} />
      <Button
        label="Practise"
        icon="play"
        style={styles.practise}
        onPress={() => router.navigate(`/practice/${score.id}`)}
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      {summary && <ScoreHeading score={summary} />}
      {isLoading && (
        <Skeleton label="Loading the score">
          {!summary && <SkeletonBlock height={84} radius={radii.card} />}
          {!summary && <SkeletonBlock height={60} radius={radii.field} />}
          <SkeletonBlock height={380} radius={radii.card} />
        </Skeleton>
      )}
      {error && <ScoreUnavailableState error={error} onRetry={refetch} />}
      {score && <ScorePages score={score} pageUris={pageUris} />}
      {summary && <TechniqueLinks techniqueIds={summary.techniqueIds} />}
      {score && <ScoreCredits score={score} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  listen: { flexGrow: 1 },
  practise: { flexGrow: 3 },
});
