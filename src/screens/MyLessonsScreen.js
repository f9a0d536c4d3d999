import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useSelector } from "react-redux";
import { SignedOutScreen } from "@/components/SignedOutScreen";
import { BookedBanner } from "@/components/bookings/BookedBanner";
import { LearnerBookingCard } from "@/components/bookings/LearnerBookingCard";
import { StaleListNotice } from "@/components/bookings/StaleListNotice";
import { useBookings } from "@/components/bookings/useBookings";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { SegmentedControl } from "@/components/SegmentedControl";
import { PagedCardList } from "@/components/teachers/PagedCardList";
import { TimeZoneCaption } from "@/components/teachers/TimeZoneCaption";
import { selectUser } from "@/store/sessionSlice";

const PERIOD_OPTIONS = [
  { value: "upcoming", label: "Upcoming" },
  { value: "past", label: "Past" },
];
const EMPTY_STATES = {
  upcoming: { title: "No lessons booked", message: "Choose a teacher and a time that suits you." },
  past: { title: "No past lessons", message: "Lessons move here once they are over." },
};

function LessonList({ user }) {
  const { paidBookingId } = useLocalSearchParams();
  const [period, setPeriod] = useState("upcoming");
  const { query, bookings } = useBookings({ userId: user.id, role: "learner", period });
  const paidBooking = bookings.find(
    ({ id, state }) => id === paidBookingId && state === "confirmed",
  );

  const header = (
    <>
      <ScreenHeader title="My lessons" />
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
    </>
  );
  const listHeader = bookings.length > 0 && (
    <>
      <StaleListNotice />
      {paidBooking && <BookedBanner booking={paidBooking} />}
      <TimeZoneCaption date={bookings[0].startAt} />
    </>
  );
  const action =
    user.role === "teacher"
      ? { label: "See the lessons you teach" }
      : { label: "Find a teacher", variant: "primary" };

  return (
    <Screen header={header} isScrollable={false}>
      <PagedCardList
        key={period}
        query={query}
        // Directly under its banner, where a failed attempt at the same time would contradict it.
        firstItemId={paidBooking?.id}
        loadingLabel="Loading lessons"
        header={listHeader || null}
        emptyState={
          <EmptyState
            icon="calendar"
            {...EMPTY_STATES[period]}
            action={{ ...action, onPress: () => router.dismissTo("/teachers") }}
          />
        }
        renderCard={(booking) => <LearnerBookingCard booking={booking} />}
      />
    </Screen>
  );
}

export function MyLessonsScreen() {
  const user = useSelector(selectUser);
  if (!user) return <SignedOutScreen title="My lessons" message="Sign in to see your lessons." />;
  return <LessonList key={user.id} user={user} />;
}
