import { router } from "expo-router";
import { useReleaseHoldMutation } from "@/api/bookingsApi";
import { getHoldRemainingSec } from "@/helpers/bookingRules";
import { formatDuration } from "@/helpers/format";
import { useNowMs } from "@/hooks/useNowMs";
import { Button } from "../Button";
import { IconLine } from "../IconLine";
import { ActionRow, BookingCard } from "./BookingCard";
import { useReportResult } from "./useReportResult";

const RELEASE_MESSAGES = {
  payment_failed: "The time has been released",
  pending_payment: "Your payment is still being confirmed",
  confirmed: "You had already paid, so the lesson is booked",
};

/** A hold that outlived its checkout screen, as after the app was killed. */
export function PendingBookingCard({ booking }) {
  const reportResult = useReportResult();
  const [sendRelease, { isLoading }] = useReleaseHoldMutation();
  const remainingSec = getHoldRemainingSec(booking, useNowMs(booking.clockOffsetMs));

  async function releaseHold() {
    const result = await sendRelease({ bookingId: booking.id });
    reportResult(result, RELEASE_MESSAGES[result.data?.state] ?? RELEASE_MESSAGES.payment_failed);
  }

  if (booking.paymentStatus === "processing") {
    return (
      <BookingCard booking={booking} viewerRole="learner">
        <IconLine icon="hourglass" tone="accent">
          We’re waiting for your bank. Please don’t pay again.
        </IconLine>
      </BookingCard>
    );
  }
  return (
    <BookingCard booking={booking} viewerRole="learner">
      <IconLine icon="timer" tone="accent">
        {`This time is held for you for ${formatDuration(remainingSec)}.`}
      </IconLine>
      {booking.paymentStatus === "open" && (
        <IconLine icon="shield-checkmark">If you have just paid, this updates by itself.</IconLine>
      )}
      <ActionRow>
        <Button
          label="Finish booking"
          isCompact
          onPress={() => router.navigate(`/bookings/${booking.id}`)}
        />
        <Button
          label="Release"
          variant="secondary"
          isCompact
          isLoading={isLoading}
          onPress={releaseHold}
        />
      </ActionRow>
    </BookingCard>
  );
}
