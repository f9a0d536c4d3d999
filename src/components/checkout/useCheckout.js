import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useStartPaymentMutation } from "@/api/bookingsApi";
import { getBookingErrorMessage } from "@/helpers/bookingErrors";
import { getCheckoutStep } from "./checkoutSteps";
import { useHold } from "./useHold";
import { useStoreCheckout } from "./useInterruptedCheckout";

// These end the hold, so the refetched booking explains them.
const SETTLING_ERROR_CODES = ["already_paid", "hold_expired", "payment_unavailable"];
const STEPS_RELEASED_ON_LEAVING = ["review", "paying", "stopping"];
const CHANGED_OFFER_MESSAGE = "The price or time has just changed. Check it, then tap Pay.";

function isSameOffer(offer, booking) {
  return ["priceMinor", "currency", "startAt"].every((name) => offer[name] === booking[name]);
}

/**
 * The states of one checkout. `offer` is the lesson as shown before it is held. An adult's hold
 * starts at once, and a child's in `payForLesson`, which the parental gate precedes.
 */
export function useCheckout({ user, offer, initialBookingId }) {
  const hold = useHold({ userId: user.id, slotId: offer.slotId, initialBookingId });
  const { booking } = hold;
  const [sendPayment] = useStartPaymentMutation();
  const [paymentPage, setPaymentPage] = useState(null);
  const [localStep, setLocalStep] = useState("review");
  const [problemMessage, setProblemMessage] = useState(null);
  const [isStartingPayment, setIsStartingPayment] = useState(false);
  // State alone would let through a second tap that arrives before the next render.
  const isPayLocked = useRef(false);

  const step = getCheckoutStep({ booking, localStep });
  const isPaymentInProgress = step === "paying" || step === "confirming";
  useStoreCheckout(isPaymentInProgress ? booking.id : initialBookingId);

  const enterCheckout = useEffectEvent(() => {
    if (!initialBookingId && !user.isUnder16) hold.holdSlot();
  });
  const leaveCheckout = useEffectEvent(() => {
    if (STEPS_RELEASED_ON_LEAVING.includes(step)) hold.releaseHold();
  });
  useEffect(() => {
    enterCheckout();
    return () => leaveCheckout();
  }, []);

  /** Resolves to a sentence for the user when the page cannot be opened. */
  async function openPaymentPage(note) {
    const heldBooking = booking ?? (await hold.holdSlot());
    if (!heldBooking) return null;
    if (!booking && !isSameOffer(offer, heldBooking)) return CHANGED_OFFER_MESSAGE;
    const { data, error } = await sendPayment({ bookingId: heldBooking.id, note });
    if (error) {
      return SETTLING_ERROR_CODES.includes(error.code) ? null : getBookingErrorMessage(error);
    }
    setPaymentPage(data);
    setLocalStep("paying");
    return null;
  }

  async function payForLesson(note) {
    if (isPayLocked.current) return;
    isPayLocked.current = true;
    setIsStartingPayment(true);
    setProblemMessage(await openPaymentPage(note));
    setIsStartingPayment(false);
    isPayLocked.current = false;
  }

  function awaitPaymentResult() {
    setLocalStep("confirming");
    hold.refetchBooking();
  }

  /** The payer may have paid just before closing the page, so only the server's answer counts. */
  async function abandonPayment() {
    const { error } = await hold.releaseHold();
    if (error) setLocalStep("stopping");
  }

  function restartCheckout() {
    setLocalStep("review");
    setProblemMessage(null);
    hold.forgetBooking();
    if (!user.isUnder16) hold.holdSlot();
  }

  return {
    step,
    booking,
    paymentPage,
    problemMessage,
    isStartingPayment,
    isHolding: hold.isHolding,
    holdError: hold.holdError,
    refetchBooking: hold.refetchBooking,
    payForLesson,
    awaitPaymentResult,
    abandonPayment,
    restartCheckout,
  };
}
