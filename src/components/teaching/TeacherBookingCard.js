import { useState } from "react";
import {
  useCancelBookingMutation,
  useCompleteBookingMutation,
  useConfirmBookingMutation,
} from "@/api/bookingsApi";
import { hasStarted, isJoinable } from "@/helpers/bookingRules";
import { formatDayAndTime } from "@/helpers/lessonTimes";
import { formatPrice } from "@/helpers/prices";
import { useNowMs } from "@/hooks/useNowMs";
import { ActionRow, BookingCard } from "../bookings/BookingCard";
import { JoinButton } from "../bookings/JoinButton";
import { MessageSheet } from "../bookings/MessageSheet";
import { ReportProblemButton } from "../bookings/ReportProblemButton";
import { useReportResult } from "../bookings/useReportResult";
import { Button } from "../Button";

const REASON_FIELD = {
  label: "Reason, for the learner",
  maxLength: 300,
  requiredMessage: "Tell the learner why you are cancelling.",
};

function CancelWithReasonButton({ booking }) {
  const [isOpen, setIsOpen] = useState(false);
  const [cancelBooking] = useCancelBookingMutation();
  const { id: bookingId, learnerName, startAt } = booking;
  return (
    <>
      <Button label="Cancel" variant="secondary" isCompact onPress={() => setIsOpen(true)} />
      <MessageSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        icon="calendar-clear"
        tone="danger"
        title="Cancel this lesson?"
        description={`${learnerName} gets the full ${formatPrice(booking)} back. ${formatDayAndTime(startAt)} is removed from your calendar.`}
        field={REASON_FIELD}
        sendAction={{ label: "Cancel and refund", variant: "danger" }}
        successMessage="Lesson cancelled. The learner will be refunded."
        onSend={(reason) => cancelBooking({ bookingId, reason })}
      />
    </>
  );
}

export function TeacherBookingCard({ booking }) {
  const nowMs = useNowMs(booking.clockOffsetMs);
  const reportResult = useReportResult();
  const [confirmBooking, { isLoading: isConfirming }] = useConfirmBookingMutation();
  const [completeBooking, { isLoading: isCompleting }] = useCompleteBookingMutation();
  const bookingId = booking.id;
  const isActive = booking.state === "confirmed";
  const isStarted = hasStarted(booking, nowMs);

  const confirmLesson = async () =>
    reportResult(await confirmBooking({ bookingId }), "The learner can see that you confirmed");
  const completeLesson = async () =>
    reportResult(await completeBooking({ bookingId }), "Lesson marked completed");

  return (
    <BookingCard booking={booking} viewerRole="teacher">
      {isJoinable(booking, nowMs) && <JoinButton bookingId={bookingId} />}
      <ActionRow>
        {isActive && !isStarted && !booking.teacherConfirmedAt && (
          <Button label="Confirm" isCompact isLoading={isConfirming} onPress={confirmLesson} />
        )}
        {isActive && isStarted && (
          <Button
            label="Mark completed"
            isCompact
            isLoading={isCompleting}
            onPress={completeLesson}
          />
        )}
        {isActive && <CancelWithReasonButton booking={booking} />}
        {(!isActive || isStarted) && <ReportProblemButton bookingId={bookingId} />}
      </ActionRow>
    </BookingCard>
  );
}
