import { PendingBookingCard } from "./PendingBookingCard";
import { useBookings } from "./useBookings";

export function PendingBookings({ userId }) {
  const { bookings } = useBookings({ userId, role: "learner", period: "upcoming" });
  return bookings
    .filter((booking) => booking.state === "pending_payment")
    .map((booking) => <PendingBookingCard key={booking.id} booking={booking} />);
}
