import { router } from "expo-router";
import { useState } from "react";
import { useSelector } from "react-redux";
import { selectIsOnline } from "@/store/connectivitySlice";
import { describeCharge } from "../bookings/bookingStatus";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { Notice } from "../Notice";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";
import { HoldCountdown } from "./HoldCountdown";

const WITHDRAWN_SLOT = {
  title: "This time is no longer offered",
  message: "It has passed, or the teacher has withdrawn it.",
};
const REFUSALS = {
  slot_taken: {
    title: "This time was just taken",
    message: "Another learner chose it a moment ago. You haven’t been charged.",
  },
  slot_unavailable: WITHDRAWN_SLOT,
  slot_not_found: WITHDRAWN_SLOT,
  own_slot: { title: "This is your own slot", message: "Teachers can’t book their own lessons." },
  too_many_holds: {
    title: "You’re holding several times",
    message: "Pay for one or release it in My lessons, then choose this time again.",
  },
};
const FAILURES = {
  expired: {
    icon: "timer",
    title: "Time ran out",
    message: "The payment wasn’t finished in time, so the lesson isn’t booked.",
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

const openMyLessons = () => router.dismissTo("/my-lessons");

function AnotherTimeButton({ teacherId, variant }) {
  const openTeacher = () => router.dismissTo(`/teachers/${teacherId}`);
  return <Button label="Choose another time" variant={variant} onPress={openTeacher} />;
}

/** Returns true when repeating the hold request would not help. */
export function isHoldRefusal(error) {
  return Boolean(REFUSALS[error?.code]);
}

export function RefusedStep({ error, offer }) {
  const footer =
    error.code === "too_many_holds" ? (
      <Button label="Go to My lessons" onPress={openMyLessons} />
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

export function ConfirmingStep({ booking, onCheck }) {
  const isOnline = useSelector(selectIsOnline);
  const [isChecking, setIsChecking] = useState(false);

  async function checkPayment() {
    setIsChecking(true);
    await onCheck();
    setIsChecking(false);
  }

  const header = (
    <ScreenHeader title="Payment">
      <HoldCountdown booking={booking} />
    </ScreenHeader>
  );
  const footer = (
    <>
      <Button label="Check again" icon="refresh" isLoading={isChecking} onPress={checkPayment} />
      <Button label="Go to My lessons" variant="secondary" onPress={openMyLessons} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <EmptyState
        icon="hourglass"
        title="Still confirming your payment"
        message={
          isOnline
            ? "Please don’t pay again. We keep checking, even if you close the app."
            : "Please don’t pay again. The result will show once you’re back online."
        }
      />
      <Notice
        icon="shield-checkmark"
        tone="primary"
        message="If you are charged, you get either this lesson or a full refund."
      />
    </Screen>
  );
}
