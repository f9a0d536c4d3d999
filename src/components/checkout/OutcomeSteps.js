import { router } from "expo-router";
import { describeCharge } from "../bookings/bookingStatus";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { Notice } from "../Notice";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";

const WITHDRAWN_SLOT = {
  title: "This time is no longer offered",
  message: "It has passed, or the teacher has withdrawn it.",
};
const REFUSALS = {
  slot_taken: {
    title: "This time was just taken",
    message: "Another learner chose it a moment ago.",
  },
  already_booked: {
    title: "You’ve already booked this time",
    message: "It’s paid for, and waiting for you in My lessons.",
  },
  slot_unavailable: WITHDRAWN_SLOT,
  slot_not_found: WITHDRAWN_SLOT,
  own_slot: { title: "This is your own slot", message: "Teachers can’t book their own lessons." },
  too_many_holds: {
    title: "You’re holding several times",
    message: "Pay for one or release it in My lessons, then choose this time again.",
  },
};
const REFUSALS_RESOLVED_IN_MY_LESSONS = ["already_booked", "too_many_holds"];
const FAILURES = {
  expired: {
    icon: "timer",
    title: "Time ran out",
    message: "The payment wasn’t confirmed in time, so the lesson isn’t booked.",
  },
  declined: {
    icon: "card",
    title: "The payment didn’t go through",
    message: "Your bank turned it down, so the lesson isn’t booked.",
  },
  abandoned: {
    icon: "card",
    title: "Payment stopped",
    message: "The lesson isn’t booked, and its time has been released.",
  },
  processor_unavailable: {
    icon: "cloud-offline",
    title: "We couldn’t start the payment",
    message: "The card service isn’t answering. Try again in a moment.",
  },
  teacher_unavailable: {
    icon: "person",
    title: "This teacher isn’t available",
    message: "They have stopped offering lessons, so this one isn’t booked.",
  },
  amount_mismatch: {
    icon: "card",
    title: "The payment didn’t match the price",
    message: "The lesson isn’t booked.",
  },
};

function AnotherTimeButton({ teacherId, variant }) {
  const openTeacher = () => router.dismissTo(`/teachers/${teacherId}`);
  return <Button label="Choose another time" variant={variant} onPress={openTeacher} />;
}

/** Returns true when repeating the hold request would not help. */
export function isHoldRefusal(error) {
  return Boolean(REFUSALS[error?.code]);
}

export function RefusedStep({ error, offer }) {
  const footer = REFUSALS_RESOLVED_IN_MY_LESSONS.includes(error.code) ? (
    <Button label="Go to My lessons" onPress={() => router.dismissTo("/my-lessons")} />
  ) : (
    <AnotherTimeButton teacherId={offer.teacherId} />
  );
  return (
    <Screen header={<ScreenHeader title="Confirm booking" />} footer={footer}>
      <EmptyState icon="calendar" {...REFUSALS[error.code]} />
    </Screen>
  );
}

export function FailedStep({ booking, onRetry }) {
  const footer =
    booking.failureReason === "teacher_unavailable" ? (
      <Button label="See other teachers" onPress={() => router.dismissTo("/teachers")} />
    ) : (
      <>
        <Button label="Try again" icon="refresh" onPress={onRetry} />
        <AnotherTimeButton teacherId={booking.teacherId} variant="secondary" />
      </>
    );
  return (
    <Screen header={<ScreenHeader title="Payment" />} footer={footer}>
      <EmptyState scene="clouds" {...FAILURES[booking.failureReason]} />
      <Notice {...describeCharge(booking)} />
    </Screen>
  );
}
