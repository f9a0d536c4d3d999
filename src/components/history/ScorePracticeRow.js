import { StyleSheet, View } from "react-native";
import { PressableCard } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { Text } from "@/components/Text";
import { formatDate } from "@/helpers/dates";
import { formatCount } from "@/helpers/format";
import { formatPracticeTime } from "@/helpers/practiceTime";
import { colors, spacing } from "@/theme";

export function getPracticeTitle({ scoreId, scoreTitle }) {
  return scoreTitle ?? (scoreId ? "Untitled score" : "Free practice");
}

/** One score's totals, from `sumPracticeByScore`. */
export function ScorePracticeRow({ totals, onPress }) {
  const title = getPracticeTitle(totals);
  const time = formatPracticeTime(totals.durationSec);
  const lastDay = formatDate(totals.lastStartedAt);
  const detail = `${formatCount(totals.sessionCount, "session")} · last on ${lastDay}`;
  return (
    <PressableCard
      label={`${title}, ${time}, ${detail}`}
      onPress={onPress}
      style={styles.card}
      contentStyle={styles.row}
    >
      <IconTile icon={totals.scoreId ? "musical-notes" : "timer"} />
      <View style={styles.text}>
        <View style={styles.summary}>
          <Text variant="bodyBold" style={styles.title}>
            {title}
          </Text>
          <Text variant="label" color={colors.primary.onTint}>
            {time}
          </Text>
        </View>
        <Text variant="caption" color={colors.textSecondary}>
          {detail}
        </Text>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
