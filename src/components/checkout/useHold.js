import { skipToken } from "@reduxjs/toolkit/query";
import { useRef, useState } from "react";
import { bookingsApi, useHoldSlotMutation, useReleaseHoldMutation } from "@/api/bookingsApi";
import { isAwaitingProcessor } from "@/helpers/bookingRules";
import { getDeviceTimeZone } from "@/helpers/lessonTimes";
import { useIsAppActive } from "@/hooks/useIsAppActive";

const POLLING_INTERVAL_MS = 2000;
const { useQueryState, useQuerySubscription } = bookingsApi.endpoints.getBooking;

/** Holds and releases `slotId`, and polls the resulting booking until it settles. */
export function useHold({ userId, slotId, initialBookingId }) {
  const [bookingId, setBookingId] = useState(initialBookingId);
  const [sendHold, holdState] = useHoldSlotMutation();
  const [sendRelease] = useReleaseHoldMutation();
  const holdRequest = useRef(null);
  const isAppActive = useIsAppActive();

  const queryArgument = bookingId ? { userId, bookingId } : skipToken;
  const { currentData: booking } = useQueryState(queryArgument);
  const shouldPoll = isAppActive && (!booking || isAwaitingProcessor(booking));
  const { refetch } = useQuerySubscription(queryArgument, {
    pollingInterval: shouldPoll ? POLLING_INTERVAL_MS : 0,
  });

  /** Resolves to the booking, or to undefined when `holdError` is set. */
  async function holdSlot() {
    holdRequest.current = sendHold({ slotId, timeZone: getDeviceTimeZone() });
    const { data } = await holdRequest.current;
    setBookingId(data?.id);
    return data;
  }

  /** Waits for a hold that is in flight. The server never releases a paid booking. */
  async function releaseHold() {
    const heldBookingId = (await holdRequest.current)?.data?.id ?? bookingId;
    return heldBookingId ? sendRelease({ bookingId: heldBookingId }) : {};
  }

  return {
    booking,
    isHolding: holdState.isLoading,
    holdError: holdState.error,
    holdSlot,
    releaseHold,
    refetchBooking: refetch,
    forgetBooking: () => setBookingId(undefined),
  };
}
