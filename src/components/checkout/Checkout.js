import { router } from "expo-router";
import { FormikProvider, useFormik } from "formik";
import { useEffect, useState } from "react";
import { object, string } from "yup";
import { FailedStep, isHoldRefusal, RefusedStep } from "./OutcomeSteps";
import { ParentalGate } from "./ParentalGate";
import { PaymentStep } from "./PaymentStep";
import { MAX_NOTE_LENGTH, ReviewStep } from "./ReviewStep";
import { ConfirmingStep, StoppingStep } from "./UnsettledSteps";
import { useCheckout } from "./useCheckout";

const NOTE_SCHEMA = object({
  note: string().trim().max(MAX_NOTE_LENGTH, `Keep the note to ${MAX_NOTE_LENGTH} characters.`),
});

/** Takes `user` from `offer`, which has a booking's teacher, time and price fields, to a paid lesson. */
export function Checkout({ user, offer, initialBookingId }) {
  const checkout = useCheckout({ user, offer, initialBookingId });
  const { step, booking, holdError } = checkout;
  const [isGateOpen, setIsGateOpen] = useState(false);
  const form = useFormik({
    initialValues: { note: offer.note ?? "" },
    validationSchema: NOTE_SCHEMA,
    onSubmit: async ({ note }) =>
      user.isUnder16 ? setIsGateOpen(true) : checkout.payForLesson(note.trim()),
  });

  const paidBookingId = step === "paid" ? booking.id : null;
  useEffect(() => {
    if (paidBookingId) router.dismissTo({ pathname: "/my-lessons", params: { paidBookingId } });
  }, [paidBookingId]);

  function handleGatePassed() {
    setIsGateOpen(false);
    checkout.payForLesson(form.values.note.trim());
  }

  if (isHoldRefusal(holdError)) return <RefusedStep error={holdError} offer={offer} />;
  if (step === "paid") return null;
  if (step === "paying") return <PaymentStep checkout={checkout} />;
  if (step === "failed") return <FailedStep booking={booking} onRetry={checkout.restartCheckout} />;
  if (step === "stopping") {
    return <StoppingStep booking={booking} onRetry={checkout.abandonPayment} />;
  }
  if (step === "confirming") {
    return <ConfirmingStep booking={booking} onCheck={checkout.refetchBooking} />;
  }
  return (
    <FormikProvider value={form}>
      <ReviewStep lesson={booking ?? offer} checkout={checkout} isUnder16={user.isUnder16} />
      {isGateOpen && (
        <ParentalGate onPass={handleGatePassed} onClose={() => setIsGateOpen(false)} />
      )}
    </FormikProvider>
  );
}
