// Each query's argument holds `userId`, so that one account never reads another's cache entry.
import { api } from "./api";
import { CURSOR_PAGING } from "./paging";

/**
 * `clockOffsetMs` is the server's time minus the device's.
 * @typedef {import("./schema").components["schemas"]["Booking"] & { clockOffsetMs: number }} Booking
 */

const LIST_URLS = { learner: "/bookings", teacher: "/teaching/bookings" };

const getBookingUrl = (bookingId) => `/bookings/${encodeURIComponent(bookingId)}`;

/** @returns {Booking} */
function addClockOffset(booking) {
  return { ...booking, clockOffsetMs: Date.parse(booking.serverTime) - Date.now() };
}

async function cacheLearnerBooking(argument, { dispatch, queryFulfilled }) {
  // The caller of the mutation reports its failure.
  const { data: booking } = await queryFulfilled.catch(() => ({}));
  if (!booking) return;
  const arg = { userId: booking.learnerId, bookingId: booking.id };
  dispatch(api.util.upsertQueryEntries([{ endpointName: "getBooking", arg, value: booking }]));
}

/** Defines a mutation whose argument is `{ bookingId, ...body }`. */
function defineBookingAction(action, method = "POST") {
  return {
    query: ({ bookingId, ...data }) => ({
      url: `${getBookingUrl(bookingId)}/${action}`,
      method,
      data,
    }),
    invalidatesTags: ["Bookings", "Slots"],
  };
}

export const bookingsApi = api
  .enhanceEndpoints({ addTagTypes: ["Bookings", "Slots"] })
  .injectEndpoints({
    endpoints: (build) => ({
      /** The argument is `{ userId, role, period }`; each page is `{ items: Booking[], nextCursor }`. */
      getBookings: build.infiniteQuery({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: { role, period }, pageParam }) => ({
          url: LIST_URLS[role],
          params: { period, cursor: pageParam ?? undefined },
        }),
        transformResponse: (page) => ({ ...page, items: page.items.map(addClockOffset) }),
        providesTags: ["Bookings"],
      }),
      /** The argument is `{ userId, bookingId }`. */
      getBooking: build.query({
        query: ({ bookingId }) => ({ url: getBookingUrl(bookingId) }),
        transformResponse: addClockOffset,
        providesTags: ["Bookings"],
      }),
      holdSlot: build.mutation({
        query: ({ slotId, timeZone }) => ({
          url: "/bookings",
          method: "POST",
          data: { slotId, timeZone },
        }),
        transformResponse: addClockOffset,
        onQueryStarted: cacheLearnerBooking,
        invalidatesTags: ["Bookings", "Slots"],
      }),
      releaseHold: build.mutation({
        ...defineBookingAction("release"),
        transformResponse: addClockOffset,
        onQueryStarted: cacheLearnerBooking,
      }),
      /** Resolves to `{ paymentUrl, returnUrl }`. */
      startPayment: build.mutation({
        ...defineBookingAction("pay"),
        // A refusal means that the booking has settled, or has lost its hold.
        invalidatesTags: (result, error) => (error ? ["Bookings", "Slots"] : []),
      }),
      cancelBooking: build.mutation(defineBookingAction("cancel")),
      confirmBooking: build.mutation(defineBookingAction("confirm")),
      completeBooking: build.mutation(defineBookingAction("complete")),
      rateBooking: build.mutation(defineBookingAction("rating", "PUT")),
      reportProblem: build.mutation({ ...defineBookingAction("reports"), invalidatesTags: [] }),
    }),
  });

export const {
  useGetBookingsInfiniteQuery,
  useGetBookingQuery,
  useLazyGetBookingQuery,
  useHoldSlotMutation,
  useReleaseHoldMutation,
  useStartPaymentMutation,
  useCancelBookingMutation,
  useConfirmBookingMutation,
  useCompleteBookingMutation,
  useRateBookingMutation,
  useReportProblemMutation,
} = bookingsApi;
