import { useSelector } from "react-redux";
import { useLazyGetBookingQuery } from "@/api/bookingsApi";
import { getBookingErrorMessage } from "@/helpers/bookingErrors";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { selectUserId } from "@/store/sessionSlice";
import { Button } from "../Button";

/** Fetches the booking on each press, because the server reveals `roomUrl` only near the start. */
export function JoinButton({ bookingId }) {
  const { linking } = useServices();
  const showToast = useToast();
  const userId = useSelector(selectUserId);
  const [fetchBooking, { isFetching }] = useLazyGetBookingQuery();

  async function joinLesson() {
    const { data: booking, error } = await fetchBooking({ userId, bookingId });
    if (error) return showToast(getBookingErrorMessage(error), "error");
    if (!booking?.roomUrl) return showToast("The lesson room isn’t open right now.", "error");
    return linking
      .openUrl(booking.roomUrl)
      .catch(() => showToast("Your phone has no browser to open the lesson room.", "error"));
  }

  return (
    <Button
      label="Join"
      icon="videocam"
      variant="accent"
      isLoading={isFetching}
      onPress={joinLesson}
    />
  );
}
