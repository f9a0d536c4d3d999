import moment from "moment";
import { Pressable, StyleSheet, View } from "react-native";
import { formatCount } from "@/helpers/format";
import { formatDay } from "@/helpers/lessonTimes";
import { colors, PRESSED_OPACITY, radii, spacing } from "@/theme";
import { Text } from "../Text";

const DAYS_PER_WEEK = 7;

function DayCell({ day, slotCount, isSelected, isDisabled, onPress }) {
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
      style={({ pressed }) => [styles.column, pressed && styles.pressed]}
    >
      <View style={[styles.cell, hasSlots && styles.filled, isSelected && styles.selected]}>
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
  const weeks = [days.slice(0, DAYS_PER_WEEK), days.slice(DAYS_PER_WEEK)];
  return (
    <View role="radiogroup" aria-label="Day" style={styles.grid}>
      <View aria-hidden style={styles.row}>
        {weeks[0].map((day) => (
          <Text
            key={day}
            variant="captionBold"
            color={colors.textSecondary}
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {moment(day).format("ddd")}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.row}>
          {week.map((day) => (
            <DayCell
              key={day}
              day={day}
              slotCount={slotsByDay[day]?.length ?? 0}
              isSelected={day === selectedDay}
              isDisabled={!slotsByDay[day] && !isEmptySelectable}
              onPress={() => onSelect(day)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: spacing.xs, marginHorizontal: -spacing.xs },
  row: { flexDirection: "row" },
  weekday: { flex: 1 },
  column: { flex: 1, paddingHorizontal: 2 },
  cell: {
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radii.control,
  },
  filled: { backgroundColor: colors.primary.tint },
  selected: { backgroundColor: colors.primary.fill },
  pressed: { opacity: PRESSED_OPACITY },
  dot: { width: 5, height: 5, borderRadius: radii.pill },
});
