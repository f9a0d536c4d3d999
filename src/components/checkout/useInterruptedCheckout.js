import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useUserPreference } from "@/hooks/usePreference";

const PREFERENCE_NAME = "checkoutBookingId";

/** Stores `bookingId` until it changes or the caller unmounts. Only a killed app leaves it stored. */
export function useStoreCheckout(bookingId) {
  const [, saveBookingId] = useUserPreference(PREFERENCE_NAME, null);
  const storeBookingId = useEffectEvent((value) => saveBookingId(value));
  useEffect(() => {
    if (!bookingId) return undefined;
    storeBookingId(bookingId);
    return () => void storeBookingId(null);
  }, [bookingId]);
}

/** At start-up, reopens the checkout that the user was paying in when the app was killed. */
export function useResumeCheckout() {
  const [bookingId] = useUserPreference(PREFERENCE_NAME, null);
  const resumeCheckout = useEffectEvent(() => bookingId && router.push(`/bookings/${bookingId}`));
  useEffect(() => void resumeCheckout(), []);
}
