import { getBookingErrorMessage } from "@/helpers/bookingErrors";
import { useToast } from "@/hooks/useToast";

/** Returns a function that shows a mutation's error, or else `successMessage`, in a toast. */
export function useReportResult() {
  const showToast = useToast();
  return ({ error }, successMessage) =>
    error
      ? showToast(getBookingErrorMessage(error), "error")
      : showToast(successMessage, "success");
}
