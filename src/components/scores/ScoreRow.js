import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";
import { joinDetails } from "@/helpers/format";
import { selectDownload } from "@/store/savedScoresSlice";
import { colors, spacing } from "@/theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { DifficultyMeter } from "./DifficultyMeter";
import { ScoreCard } from "./ScoreCard";
import { useFavourite } from "./useFavourite";

export function ScoreRow({ score }) {
  const favouriteAction = useFavourite(score);
  const isDownloaded = useSelector((state) => Boolean(selectDownload(state, score.id)));
  const details = joinDetails(`Level ${score.difficulty}`, `Key ${score.key}`);

  return (
    <ScoreCard
      score={score}
      statusLabel={isDownloaded ? `${details}, downloaded` : details}
      action={favouriteAction}
    >
      <View style={styles.details}>
        <DifficultyMeter difficulty={score.difficulty} />
        <Text variant="captionBold" color={colors.textSecondary}>
          {details}
        </Text>
        {isDownloaded && <Icon name="arrow-down-circle" size={16} color={colors.primary.fill} />}
      </View>
    </ScoreCard>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
});
