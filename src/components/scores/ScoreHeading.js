import { StyleSheet, View } from "react-native";
import { formatDuration, joinDetails } from "@/helpers/format";
import { ERA_LABELS } from "@/helpers/scoreSummary";
import { colors, radii, spacing } from "@/theme";
import { Card } from "../Card";
import { Text } from "../Text";
import { ScoreCover } from "./ScoreCover";

const DETAIL_TEXT = {
  variant: "bodySmall",
  color: colors.textSecondary,
  maxFontSizeMultiplier: 1.5,
};

/** A score's cover, titles and main facts. It needs only the summary. */
export function ScoreHeading({ score }) {
  const chineseTitles = joinDetails(score.titleChinese, score.titlePinyin);
  return (
    <>
      <View style={styles.heading}>
        <ScoreCover score={score} size={84} />
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {score.title}
          </Text>
          {chineseTitles !== "" && <Text {...DETAIL_TEXT}>{chineseTitles}</Text>}
          <Text {...DETAIL_TEXT}>{joinDetails(score.composer, ERA_LABELS[score.era])}</Text>
        </View>
      </View>
      <View style={styles.facts}>
        <Fact label="Key" value={score.key} />
        <Fact label="BPM" value={score.tempoBpm} />
        <Fact label="Level" value={`${score.difficulty} of 5`} />
        {score.durationSec === null ? (
          <Fact label="Pages" value={score.pageImageUrls.length} />
        ) : (
          <Fact label="Length" value={formatDuration(score.durationSec)} />
        )}
      </View>
    </>
  );
}

function Fact({ label, value }) {
  return (
    <Card accessible style={styles.fact}>
      <Text variant="section" maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
      <Text variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: 14 },
  titles: { flex: 1, gap: 2 },
  facts: { flexDirection: "row", gap: spacing.sm },
  fact: {
    flex: 1,
    alignItems: "center",
    paddingVertical: 6,
    paddingHorizontal: 0,
    borderRadius: radii.field,
    borderBottomWidth: 4,
  },
});
