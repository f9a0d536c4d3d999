import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { useGetScoresInfiniteQuery } from "@/api/scoresApi";
import { selectDownloadedScores } from "@/store/savedScoresSlice";
import { radii, spacing } from "@/theme";
import { Button } from "../Button";
import { Notice } from "../Notice";
import { ScoreRow } from "../scores/ScoreRow";
import { Skeleton, SkeletonBlock } from "../Skeleton";
import { Text } from "../Text";

const SCORES_PER_SECTION = 3;

function getFirstPage(query) {
  return query.data?.pages[0].items ?? [];
}

/** Links to the easiest of the best-known studies and pieces that use a technique. */
export function LessonScores({ techniqueId }) {
  const studyQuery = useGetScoresInfiniteQuery({ techniqueId, kind: "study" });
  const pieceQuery = useGetScoresInfiniteQuery({ techniqueId });
  const downloadedScores = useSelector(selectDownloadedScores);
  const queries = [studyQuery, pieceQuery];
  const failedQueries = queries.filter((query) => query.isError && !query.data);

  if (queries.some((query) => query.isFetching && !query.data)) {
    return (
      <Skeleton label="Loading scores" style={styles.section}>
        <SkeletonBlock width={160} height={24} />
        <SkeletonBlock height={88} radius={radii.card} />
      </Skeleton>
    );
  }
  if (failedQueries[0]?.error.isUnreachable) {
    return (
      <>
        <ScoreSection
          title="In your downloads"
          scores={downloadedScores.filter((score) => score.techniqueIds.includes(techniqueId))}
        />
        <Notice
          icon="cloud-offline"
          message="Connect to see the studies and pieces that use this."
        />
      </>
    );
  }
  if (failedQueries.length > 0) {
    return (
      <View style={styles.section}>
        <Notice message="The studies and pieces that use this didn’t load." />
        <Button
          label="Try again"
          variant="secondary"
          isCompact
          onPress={() => failedQueries.forEach((query) => query.refetch())}
        />
      </View>
    );
  }
  return (
    <>
      <ScoreSection title="Studies to practise" scores={getFirstPage(studyQuery)} />
      <ScoreSection
        title="Pieces that use it"
        scores={getFirstPage(pieceQuery).filter(({ kind }) => kind !== "study")}
      />
    </>
  );
}

function ScoreSection({ title, scores }) {
  if (scores.length === 0) return null;
  const easiestScores = [...scores]
    .sort((first, second) => first.difficulty - second.difficulty)
    .slice(0, SCORES_PER_SECTION);
  return (
    <View style={styles.section}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {easiestScores.map((score) => (
        <ScoreRow key={score.id} score={score} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
});
