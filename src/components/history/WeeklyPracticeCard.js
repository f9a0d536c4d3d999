import moment from "moment";
import { StyleSheet, View } from "react-native";
import { BannerCard } from "@/components/Card";
import { Skeleton, SkeletonBlock } from "@/components/Skeleton";
import { Text } from "@/components/Text";
import { formatShortDate } from "@/helpers/dates";
import { formatCount } from "@/helpers/format";
import { convertToMinutes } from "@/helpers/practiceTime";
import { colors, radii, spacing } from "@/theme";

const CARD_HEIGHT = 228;
const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 5;
// Keeps a first short session from filling the chart.
const MIN_SCALE_MINUTES = 30;
const LABEL_WIDTH = 56;

/** Names the month on the first bar and wherever it changes, unless two such labels would touch. */
function formatWeekLabel(weeks, index) {
  const getMonth = (weekIndex) => weeks[weekIndex].startAt.getMonth();
  const hasMonth =
    index === 0 ? getMonth(0) === getMonth(1) : getMonth(index) !== getMonth(index - 1);
  const { startAt } = weeks[index];
  return hasMonth ? formatShortDate(startAt) : String(startAt.getDate());
}

function WeekBar({ week, label, scaleMinutes, isHighlighted }) {
  const minutes = convertToMinutes(week.durationSec);
  const height = Math.max(MIN_BAR_HEIGHT, (minutes / scaleMinutes) * MAX_BAR_HEIGHT);
  const textProps = {
    variant: "captionBold",
    color: isHighlighted ? colors.bannerText : colors.bannerTextSecondary,
    align: "center",
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.1,
    style: styles.label,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={`Week of ${moment(week.startAt).format("D MMMM")}: ${formatCount(minutes, "minute")}`}
      style={styles.column}
    >
      {minutes > 0 && <Text {...textProps}>{minutes}</Text>}
      <View style={[styles.bar, isHighlighted && styles.highlightedBar, { height }]} />
      <Text {...textProps}>{label}</Text>
    </View>
  );
}

/** Charts minutes per week. `isCurrent` says that the last of `weeks` is this week. */
export function WeeklyPracticeCard({ weeks, isCurrent = true }) {
  if (!weeks) {
    return (
      <Skeleton label="Loading your practice">
        <SkeletonBlock height={CARD_HEIGHT} radius={radii.banner} />
      </Skeleton>
    );
  }

  const summedWeeks = isCurrent ? weeks.slice(-1) : weeks;
  const minutes = summedWeeks.reduce((sum, week) => sum + convertToMinutes(week.durationSec), 0);
  const maxDurationSec = Math.max(...weeks.map((week) => week.durationSec));
  const scaleMinutes = Math.max(MIN_SCALE_MINUTES, convertToMinutes(maxDurationSec));

  return (
    <BannerCard style={styles.card}>
      <View accessible>
        <Text variant="label" color={colors.bannerTextSecondary}>
          {isCurrent ? "This week" : `These ${weeks.length} weeks`}
        </Text>
        <Text variant="title" color={colors.bannerText}>
          {minutes}
          <Text variant="section" color={colors.bannerText} maxFontSizeMultiplier={1.4}>
            {minutes === 1 ? " minute" : " minutes"}
          </Text>
        </Text>
        {maxDurationSec === 0 && isCurrent && (
          <Text variant="bodySmall" color={colors.bannerTextSecondary} style={styles.hint}>
            Open a score and tap Practise. Your minutes will add up here.
          </Text>
        )}
      </View>
      <View style={styles.chart}>
        {weeks.map((week, index) => (
          <WeekBar
            key={week.startAt.getTime()}
            week={week}
            label={formatWeekLabel(weeks, index)}
            scaleMinutes={scaleMinutes}
            isHighlighted={isCurrent && index === weeks.length - 1}
          />
        ))}
      </View>
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: CARD_HEIGHT, justifyContent: "space-between", gap: spacing.xs },
  hint: { marginVertical: spacing.sm },
  chart: { flexDirection: "row", alignItems: "flex-end", gap: spacing.sm },
  column: { flex: 1, minWidth: 0, alignItems: "center", gap: 2 },
  bar: { alignSelf: "stretch", borderRadius: spacing.sm, backgroundColor: colors.bannerChartBar },
  highlightedBar: { backgroundColor: colors.accent.fill },
  label: { width: LABEL_WIDTH, maxWidth: LABEL_WIDTH, fontSize: 11, lineHeight: 16 },
});
