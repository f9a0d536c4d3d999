import { StaleListNotice } from "../bookings/StaleListNotice";
import { useBookings } from "../bookings/useBookings";
import { EmptyState } from "../EmptyState";
import { Screen } from "../Screen";
import { PagedCardList } from "../teachers/PagedCardList";
import { TimeZoneCaption } from "../teachers/TimeZoneCaption";
import { TeacherBookingCard } from "./TeacherBookingCard";

const EMPTY_STATES = {
  upcoming: {
    title: "No bookings yet",
    message: "Learners can book any open slot in your calendar.",
  },
  past: { title: "No past lessons", message: "Lessons move here once you mark them completed." },
};

export function TeachingBookings({ userId, period, header, onOpenCalendar }) {
  const { query, bookings } = useBookings({ userId, role: "teacher", period });
  return (
    <Screen isScrollable={false}>
      <PagedCardList
        query={query}
        loadingLabel="Loading bookings"
        header={
          <>
            {header}
            {bookings.length > 0 && <StaleListNotice />}
            {bookings.length > 0 && <TimeZoneCaption date={bookings[0].startAt} />}
          </>
        }
        emptyState={
          <EmptyState
            icon="calendar"
            {...EMPTY_STATES[period]}
            action={{ label: "Open calendar", onPress: onOpenCalendar }}
          />
        }
        renderCard={(booking) => <TeacherBookingCard booking={booking} />}
      />
    </Screen>
  );
}
