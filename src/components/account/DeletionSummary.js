import moment from "moment";
import { MenuList } from "@/components/MenuList";
import { Text } from "@/components/Text";
import { DetailRow } from "./DetailRow";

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
            {upcomingBookings.map(({ id, startAt, isRefunded }) => (
              <DetailRow
                key={id}
                title={moment(startAt).format("dddd D MMMM, HH:mm")}
                description={
                  isRefunded ? "Refunded in full" : "No refund: it starts within 24 hours"
                }
              />
            ))}
          </MenuList>
        </>
      )}
    </>
  );
}
