import { useState } from "react";
import { useCancelBookingMutation } from "@/api/bookingsApi";
import { formatDayAndTime } from "@/helpers/lessonTimes";
import { formatPrice } from "@/helpers/prices";
import { Button } from "../Button";
import { Dialog } from "../Dialog";
import { useReportResult } from "./useReportResult";

const DEADLINE_ERROR_CODE = "cancellation_deadline_passed";

/** The learner's Cancel. After the deadline it is muted and explains the refusal. */
export function CancelLessonButton({ booking, isBeforeDeadline }) {
  const reportResult = useReportResult();
  const [isOpen, setIsOpen] = useState(false);
  const [cancelBooking, { isLoading, error }] = useCancelBookingMutation();
  const isAllowed = isBeforeDeadline && error?.code !== DEADLINE_ERROR_CODE;
  const closeDialog = () => setIsOpen(false);

  async function cancelLesson() {
    const result = await cancelBooking({ bookingId: booking.id });
    if (result.error?.code === DEADLINE_ERROR_CODE) return;
    closeDialog();
    reportResult(result, "Lesson cancelled. Your refund is on its way.");
  }

  const question = {
    icon: "calendar-clear",
    tone: "danger",
    title: "Cancel this lesson?",
    message: `${formatDayAndTime(booking.startAt)} with ${booking.teacherName}. We refund the full ${formatPrice(booking)}.`,
    primaryAction: { label: "Cancel and refund", isLoading, onPress: cancelLesson },
    secondaryAction: { label: "Keep lesson", onPress: closeDialog },
  };
  const refusal = {
    icon: "time",
    tone: "accent",
    title: "It’s too late to cancel",
    message: `Lessons can be cancelled until 24 hours before they start. For this one, that was ${formatDayAndTime(booking.cancellationDeadlineAt)}.`,
    primaryAction: { label: "OK", onPress: closeDialog },
  };

  return (
    <>
      <Button
        label="Cancel"
        variant={isAllowed ? "secondary" : "muted"}
        isCompact
        onPress={() => setIsOpen(true)}
      />
      <Dialog isVisible={isOpen} onClose={closeDialog} {...(isAllowed ? question : refusal)} />
    </>
  );
}
