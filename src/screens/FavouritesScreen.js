import { router } from "expo-router";
import { useSelector } from "react-redux";
import { EmptyState } from "@/components/EmptyState";
import { ScoreList } from "@/components/scores/ScoreList";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { selectFavouriteScores } from "@/store/savedScoresSlice";

export function FavouritesScreen() {
  const scores = useSelector(selectFavouriteScores);
  const isEmpty = scores.length === 0;

  return (
    <Screen header={<ScreenHeader title="Favourites" />} isScrollable={isEmpty}>
      {isEmpty ? (
        <EmptyState
          icon="star"
          title="No favourites yet"
          message="Tap the star on a score to keep it here."
          action={{ label: "Browse scores", onPress: () => router.dismissTo("/") }}
        />
      ) : (
        <ScoreList scores={scores} />
      )}
    </Screen>
  );
}
