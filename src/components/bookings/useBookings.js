import { useGetBookingsInfiniteQuery } from "@/api/bookingsApi";
import { listPageItems } from "@/api/paging";
import { isAwaitingProcessor } from "@/helpers/bookingRules";
import { useRefetchWhileVisible } from "@/hooks/useRefetchWhileVisible";

const UNSETTLED_INTERVAL_MS = 4000;

/** Returns `{ query, bookings }`, kept current while visible, and more often while money is in transit. */
export function useBookings({ userId, role, period }) {
  const query = useGetBookingsInfiniteQuery(
    { userId, role, period },
    { refetchOnMountOrArgChange: true },
  );
  const bookings = listPageItems(query.currentData) ?? [];
  const isUnsettled = bookings.some(isAwaitingProcessor);
  useRefetchWhileVisible(query.refetch, isUnsettled ? UNSETTLED_INTERVAL_MS : undefined);
  return { query, bookings };
}
