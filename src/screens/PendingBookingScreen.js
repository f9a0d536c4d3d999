import { useLocalSearchParams } from "expo-router";
import { useSelector } from "react-redux";
import { useGetBookingQuery } from "@/api/bookingsApi";
import { SignedOutScreen } from "@/components/SignedOutScreen";
import { Checkout } from "@/components/checkout/Checkout";
import { CheckoutPlaceholder } from "@/components/checkout/CheckoutPlaceholder";
import { useStoreCheckout } from "@/components/checkout/useInterruptedCheckout";
import { ErrorState } from "@/components/ErrorState";
import { selectUser } from "@/store/sessionSlice";

function UnloadedBooking({ bookingId, query }) {
  // Leaving clears the stored id, so a booking that cannot load does not reopen at every start.
  useStoreCheckout(bookingId);
  return (
    <CheckoutPlaceholder
      errorState={query.isError && <ErrorState error={query.error} onRetry={query.refetch} />}
    />
  );
}

function PendingBooking({ user, bookingId }) {
  const query = useGetBookingQuery(
    { userId: user.id, bookingId },
    { refetchOnMountOrArgChange: true },
  );
  if (!query.currentData) return <UnloadedBooking bookingId={bookingId} query={query} />;
  return <Checkout user={user} offer={query.currentData} initialBookingId={bookingId} />;
}

/** Continues the checkout of an existing booking. */
export function PendingBookingScreen() {
  const { id } = useLocalSearchParams();
  const user = useSelector(selectUser);
  if (!user)
    return <SignedOutScreen title="Confirm booking" message="Sign in to see this booking." />;
  return <PendingBooking key={`${user.id} ${id}`} user={user} bookingId={id} />;
}
