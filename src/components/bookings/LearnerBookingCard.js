import { hasStarted, isCancellable, isJoinable } from "@/helpers/bookingRules";
import { useNowMs } from "@/hooks/useNowMs";
import { IconLine } from "../IconLine";
import { ActionRow, BookingCard } from "./BookingCard";
import { CancelLessonButton } from "./CancelLessonButton";
import { JoinButton } from "./JoinButton";
import { LessonRating } from "./LessonRating";
import { PendingBookingCard } from "./PendingBookingCard";
import { ReportProblemButton } from "./ReportProblemButton";

export function LearnerBookingCard({ booking }) {
  const nowMs = useNowMs(booking.clockOffsetMs);
  if (booking.state === "pending_payment") return <PendingBookingCard booking={booking} />;

  const isUpcoming = booking.state === "confirmed" && !hasStarted(booking, nowMs);
  const canJoin = isJoinable(booking, nowMs);
  return (
    <BookingCard booking={booking} viewerRole="learner">
      {canJoin && <JoinButton bookingId={booking.id} />}
      {isUpcoming && !canJoin && (
        <IconLine icon="videocam">The room opens here 10 minutes before the start.</IconLine>
      )}
      {booking.state === "completed" && <LessonRating booking={booking} />}
      <ActionRow>
        {isUpcoming && (
          <CancelLessonButton booking={booking} isBeforeDeadline={isCancellable(booking, nowMs)} />
        )}
        <ReportProblemButton bookingId={booking.id} />
      </ActionRow>
    </BookingCard>
  );
}
