import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";
import { useGetOpenSlotsQuery } from "@/api/teachersApi";
import {
  CALENDAR_DAY_COUNT,
  formatDay,
  formatTime,
  getCalendarEnd,
  groupSlotsByDay,
  listCalendarDays,
} from "@/helpers/lessonTimes";
import { useRefetchWhileVisible } from "@/hooks/useRefetchWhileVisible";
import { useSignIn } from "@/hooks/useSignIn";
import { selectUser } from "@/store/sessionSlice";
import { radii, spacing } from "@/theme";
import { Button } from "../Button";
import { Card } from "../Card";
import { EmptyState } from "../EmptyState";
import { ErrorState } from "../ErrorState";
import { IconLine } from "../IconLine";
import { Skeleton, SkeletonBlock } from "../Skeleton";
import { Text } from "../Text";
import { DayGrid } from "./DayGrid";
import { TimeZoneCaption } from "./TimeZoneCaption";
import { useToday } from "./useToday";

const LARGE_FONT_SCALE = 1.5;

/** A guest signs in first, and then continues with the slot that they chose. */
function SlotButtons({ slots }) {
  const user = useSelector(selectUser);
  const { signIn } = useSignIn();
  const columnWidth = useWindowDimensions().fontScale >= LARGE_FONT_SCALE ? "50%" : "33.33%";

  async function openBooking({ id: slotId, teacherId, startAt }) {
    if (!user && !(await signIn())) return;
    router.navigate({ pathname: "/bookings/new", params: { teacherId, slotId, startAt } });
  }

  return (
    <View style={styles.slots}>
      {slots.map((slot) => (
        <View key={slot.id} style={[styles.slot, { width: columnWidth }]}>
          <Button
            label={formatTime(slot.startAt)}
            aria-label={`Book ${formatTime(slot.startAt)}`}
            variant="secondary"
            onPress={() => openBooking(slot)}
          />
        </View>
      ))}
    </View>
  );
}

/** A teacher's open slots on the next 14 days of the device's calendar. */
export function OpenSlots({ teacherId }) {
  const today = useToday();
  const [chosenDay, setChosenDay] = useState(null);
  const query = useGetOpenSlotsQuery({ teacherId, until: getCalendarEnd(today) });
  useRefetchWhileVisible(query.refetch);

  if (!query.currentData) {
    if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
    return (
      <Skeleton label="Loading times">
        <SkeletonBlock height={190} radius={radii.card} />
        <SkeletonBlock height={56} radius={radii.button} />
      </Skeleton>
    );
  }

  const days = listCalendarDays(today);
  const slotsByDay = groupSlotsByDay(query.currentData);
  const openDays = days.filter((day) => slotsByDay[day]);
  const selectedDay = openDays.includes(chosenDay) ? chosenDay : openDays[0];
  if (!selectedDay) {
    return (
      <EmptyState
        icon="calendar"
        title="No open times"
        message={`Nothing is free in the next ${CALENDAR_DAY_COUNT} days. Check again soon.`}
        action={{ label: "See other teachers", onPress: () => router.dismissTo("/teachers") }}
      />
    );
  }

  return (
    <>
      <Card style={styles.calendar}>
        <View style={styles.calendarHeader}>
          <Text role="heading" variant="section">
            Choose a day
          </Text>
          <TimeZoneCaption date={today} />
        </View>
        <DayGrid
          days={days}
          slotsByDay={slotsByDay}
          selectedDay={selectedDay}
          onSelect={setChosenDay}
        />
      </Card>
      <Text role="heading" variant="section">
        {formatDay(selectedDay)}
      </Text>
      <SlotButtons slots={slotsByDay[selectedDay]} />
      <IconLine icon="shield-checkmark">
        Full refund if you cancel 24 hours or more before.
      </IconLine>
    </>
  );
}

const styles = StyleSheet.create({
  calendar: { gap: spacing.sm },
  calendarHeader: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  slots: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  slot: { padding: spacing.xs },
});
