import { isPaymentUnsettled } from "@/helpers/bookingRules";

const REFUNDS = {
  pending: { icon: "hourglass", tone: "info", message: "Refund processing" },
  succeeded: { icon: "checkmark-circle", tone: "primary", message: "Refunded in full" },
  failed: {
    icon: "alert-circle",
    tone: "danger",
    message: "The refund didn’t go through. Report a problem in My lessons and we’ll put it right.",
  },
};
const UNSETTLED_CHARGE = {
  icon: "hourglass",
  tone: "info",
  message: "We’re still checking this payment. If you are charged, we refund you in full.",
};
const NO_CHARGE = {
  icon: "shield-checkmark",
  tone: "primary",
  message: "You haven’t been charged.",
};

const STATUSES = {
  pending_payment: { label: "Not paid yet", tone: "accent" },
  payment_failed: { label: "Not booked", tone: "danger" },
  confirmed: { label: "Booked", tone: "primary" },
  completed: { label: "Completed", tone: "info" },
};

/** Returns `{ icon, tone, message }`, or null when no refund is due. */
export function describeRefund({ refundStatus }) {
  return REFUNDS[refundStatus] ?? null;
}

/** Returns `{ icon, tone, message }` for the money of a booking whose payment failed. */
export function describeCharge(booking) {
  return describeRefund(booking) ?? (isPaymentUnsettled(booking) ? UNSETTLED_CHARGE : NO_CHARGE);
}

/** Returns `{ label, tone }` as the participant with `role`, "learner" or "teacher", sees it. */
export function describeStatus({ state, paymentStatus, teacherConfirmedAt }, role) {
  // The operator's refund and a suspension set this state too, so it may not be the teacher's act.
  if (state === "cancelled_by_teacher" && role === "teacher") {
    return { label: "Cancelled", tone: "danger" };
  }
  if (state.startsWith("cancelled_by_")) {
    const party = state.replace("cancelled_by_", "");
    return { label: `Cancelled by ${party === role ? "you" : party}`, tone: "danger" };
  }
  if (state === "pending_payment" && paymentStatus === "processing") {
    return { label: "Confirming payment", tone: "accent" };
  }
  // An open checkout may have been paid without the server having heard of it.
  if (state === "pending_payment" && paymentStatus === "open") {
    return { label: "Payment not confirmed", tone: "accent" };
  }
  if (state === "confirmed" && teacherConfirmedAt) {
    return { label: role === "teacher" ? "Confirmed" : "Confirmed by teacher", tone: "primary" };
  }
  if (state === "confirmed" && role === "teacher") return { label: "New booking", tone: "accent" };
  return STATUSES[state];
}
