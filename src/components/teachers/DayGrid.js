import moment from "moment";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { formatWeekday } from "@/helpers/dates";
import { formatCount } from "@/helpers/format";
import { formatDay } from "@/helpers/lessonTimes";
import { colors, PRESSED_OPACITY, radii, spacing } from "@/theme";
import { Text } from "../Text";

const DAYS_PER_WEEK = 7;
// In a narrower window, seven columns would each be under 44 points wide.
const MIN_WEEK_LAYOUT_WIDTH = 360;
const NARROW_COLUMN_COUNT = 5;

function WeekdayName({ day, color }) {
  return (
    <Text variant="captionBold" color={color} align="center" maxFontSizeMultiplier={1.3}>
      {formatWeekday(day)}
    </Text>
  );
}

function DayCell({ day, width, slotCount, hasWeekdayName, isSelected, isDisabled, onPress }) {
  const hasSlots = slotCount > 0;
  const unselectedColor = hasSlots ? colors.primary.onTint : colors.textSecondary;
  const color = isSelected ? colors.primary.onFill : unselectedColor;
  return (
    <Pressable
      role="radio"
      aria-label={`${formatDay(day)}, ${hasSlots ? formatCount(slotCount, "time") : "no times"}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.column, { width }, pressed && styles.pressed]}
    >
      <View style={[styles.cell, hasSlots && styles.filled, isSelected && styles.selected]}>
        {hasWeekdayName && <WeekdayName day={day} color={color} />}
        <Text variant={hasSlots ? "button" : "body"} color={color} maxFontSizeMultiplier={1.3}>
          {moment(day).date()}
        </Text>
        <View style={[styles.dot, hasSlots && { backgroundColor: color }]} />
      </View>
    </Pressable>
  );
}

/** Two weeks of `days`. A dot marks a day with slots; others are disabled unless `isEmptySelectable`. */
export function DayGrid({ days, slotsByDay, selectedDay, onSelect, isEmptySelectable = false }) {
  const hasWeekColumns = useWindowDimensions().width >= MIN_WEEK_LAYOUT_WIDTH;
  const columnCount = hasWeekColumns ? DAYS_PER_WEEK : NARROW_COLUMN_COUNT;
  // Rounded down, because a row whose widths sum to just over 100% wraps early.
  const width = `${Math.floor(10_000 / columnCount) / 100}%`;
  return (
    <View role="radiogroup" aria-label="Day" style={styles.grid}>
      {hasWeekColumns &&
        days.slice(0, DAYS_PER_WEEK).map((day) => (
          <View key={day} aria-hidden style={{ width }}>
            <WeekdayName day={day} color={colors.textSecondary} />
          </View>
        ))}
      {days.map((day) => (
        <DayCell
          key={day}
          day={day}
          width={width}
          slotCount={slotsByDay[day]?.length ?? 0}
          hasWeekdayName={!hasWeekColumns}
          isSelected={day === selectedDay}
          isDisabled={!slotsByDay[day] && !isEmptySelectable}
          onPress={() => onSelect(day)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.xs, marginHorizontal: -5 },
  column: { paddingHorizontal: 2 },
  cell: {
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  filled: { backgroundColor: colors.primary.tint },
  selected: { backgroundColor: colors.primary.fill },
  pressed: { opacity: PRESSED_OPACITY },
  dot: { width: 5, height: 5, marginVertical: 2, borderRadius: radii.pill },
});
