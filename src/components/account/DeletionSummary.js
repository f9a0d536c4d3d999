import { DetailRow } from "@/components/DetailRow";
import { MenuList } from "@/components/MenuList";
import { Text } from "@/components/Text";
import { formatDayAndTime } from "@/helpers/lessonTimes";
import { formatPrice } from "@/helpers/prices";

function describeRefund(booking) {
  return booking.isRefunded
    ? `${formatPrice(booking)} is refunded in full`
    : `No refund of the ${formatPrice(booking)} paid: it starts within 24 hours`;
}

/** Lists what deleting the account removes, and the lessons that it cancels. */
export function DeletionSummary({ isTeacher, upcomingBookings }) {
  return (
    <>
      <MenuList>
        <DetailRow
          icon="person"
          tone="danger"
          title="Your profile"
          description={
            isTeacher
              ? "Your sign-in, teacher profile, photo and open times."
              : "Your name, birth year and sign-in."
          }
        />
        <DetailRow
          icon="musical-notes"
          tone="danger"
          title="Your records, on every phone"
          description="Favourites, practice history, lesson progress and metronome presets."
        />
        <DetailRow
          icon="calendar"
          tone="danger"
          title="Your name on past bookings"
          description="They stay in our accounts without your name or notes."
        />
      </MenuList>
      {upcomingBookings.length > 0 && (
        <>
          <Text role="heading" variant="section">
            These lessons will be cancelled
          </Text>
          <MenuList>
            {upcomingBookings.map((booking) => (
              <DetailRow
                key={booking.id}
                icon={booking.isRefunded ? "card" : "alert-circle"}
                tone={booking.isRefunded ? "primary" : "accent"}
                title={formatDayAndTime(booking.startAt)}
                description={describeRefund(booking)}
              />
            ))}
          </MenuList>
        </>
      )}
    </>
  );
}
