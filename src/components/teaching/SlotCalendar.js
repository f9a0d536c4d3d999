import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useGetOwnSlotsQuery } from "@/api/teachingApi";
import { formatShortDate } from "@/helpers/dates";
import {
  addDays,
  CALENDAR_DAY_COUNT,
  formatDay,
  getDay,
  groupSlotsByDay,
} from "@/helpers/lessonTimes";
import { useRefetchWhileVisible } from "@/hooks/useRefetchWhileVisible";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { radii, spacing } from "@/theme";
import { DetailRow } from "../DetailRow";
import { StaleListNotice } from "../bookings/StaleListNotice";
import { Button } from "../Button";
import { Card } from "../Card";
import { ErrorState } from "../ErrorState";
import { IconButton } from "../IconButton";
import { MenuList } from "../MenuList";
import { Skeleton, SkeletonBlock } from "../Skeleton";
import { DayGrid } from "../teachers/DayGrid";
import { TimeZoneCaption } from "../teachers/TimeZoneCaption";
import { useToday } from "../teachers/useToday";
import { Text } from "../Text";
import { AddSlotSheet } from "./AddSlotSheet";
import { listPageDays, suggestSlotStart } from "./calendarPages";
import { OwnSlotRow } from "./OwnSlotRow";

function CalendarPager({ days, isFirstPage, onSelect }) {
  const [firstDay] = days;
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <Text role="heading" variant="section" maxFontSizeMultiplier={1.4}>
          {`${formatShortDate(firstDay)} – ${formatShortDate(days.at(-1))}`}
        </Text>
        <TimeZoneCaption date={firstDay} maxFontSizeMultiplier={1.4} />
      </View>
      <IconButton
        icon="chevron-back"
        label="Previous two weeks"
        isDisabled={isFirstPage}
        onPress={() => onSelect(addDays(firstDay, -CALENDAR_DAY_COUNT))}
      />
      <IconButton
        icon="chevron-forward"
        label="Next two weeks"
        onPress={() => onSelect(addDays(firstDay, CALENDAR_DAY_COUNT))}
      />
    </View>
  );
}

/** The teacher's own slots, two weeks at a time. */
export function SlotCalendar({ userId }) {
  const { clock } = useServices();
  const showToast = useToast();
  const today = useToday();
  const [chosenDay, setChosenDay] = useState(today);
  const [newSlotStartAt, setNewSlotStartAt] = useState(null);
  const query = useGetOwnSlotsQuery(userId);
  useRefetchWhileVisible(query.refetch);

  if (!query.currentData) {
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return (
      <Skeleton label="Loading your calendar">
        <SkeletonBlock height={210} radius={radii.card} />
        <SkeletonBlock height={190} radius={radii.card} />
      </Skeleton>
    );
  }

  const selectedDay = chosenDay < today ? today : chosenDay;
  const days = listPageDays(today, selectedDay);
  const slotsByDay = groupSlotsByDay(query.currentData);
  const daySlots = slotsByDay[selectedDay] ?? [];

  function handleSlotAdded(slot) {
    setNewSlotStartAt(null);
    setChosenDay(getDay(slot.startAt));
    showToast("Slot added", "success");
  }

  return (
    <>
      <StaleListNotice />
      <Card style={styles.calendar}>
        <CalendarPager days={days} isFirstPage={days[0] === today} onSelect={setChosenDay} />
        <DayGrid
          days={days}
          slotsByDay={slotsByDay}
          selectedDay={selectedDay}
          onSelect={setChosenDay}
          isEmptySelectable
        />
      </Card>
      <View style={styles.row}>
        <Text role="heading" variant="section" maxFontSizeMultiplier={1.4} style={styles.title}>
          {formatDay(selectedDay)}
        </Text>
        <Button
          label="Add"
          aria-label="Add a slot"
          icon="add"
          isCompact
          onPress={() => setNewSlotStartAt(suggestSlotStart(selectedDay, daySlots, clock.getNow()))}
        />
      </View>
      <MenuList>
        {daySlots.map((slot) => (
          <OwnSlotRow key={slot.id} slot={slot} />
        ))}
        {daySlots.length === 0 && (
          <DetailRow
            icon="calendar-clear"
            tone="accent"
            title="No slots on this day"
            description="Add the times when you can teach."
          />
        )}
      </MenuList>
      {newSlotStartAt && (
        <AddSlotSheet
          initialStartAt={newSlotStartAt}
          onAdded={handleSlotAdded}
          onClose={() => setNewSlotStartAt(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.sm },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});
