import { useFormikContext } from "formik";
import { getBookingErrorMessage } from "@/helpers/bookingErrors";
import { isCancellable } from "@/helpers/bookingRules";
import { formatDayAndTime } from "@/helpers/lessonTimes";
import { useNowMs } from "@/hooks/useNowMs";
import { FormField } from "../FormField";
import { IconLine } from "../IconLine";
import { Notice } from "../Notice";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";
import { UnsavedChangesDialog } from "../UnsavedChangesDialog";
import { CheckoutBar } from "./CheckoutBar";
import { HoldCountdown } from "./HoldCountdown";
import { LessonBanner } from "./LessonBanner";

export const MAX_NOTE_LENGTH = 300;

/** The warning comes first, so that it is in view beside Pay on the smallest screen. */
function LessonWithTerms({ lesson }) {
  const isRefundable = isCancellable(lesson, useNowMs(lesson.clockOffsetMs));
  return (
    <>
      {!isRefundable && (
        <Notice
          icon="alert-circle"
          message="This lesson starts within 24 hours, so you can’t cancel it or get a refund once you pay."
        />
      )}
      <LessonBanner lesson={lesson} />
      {isRefundable && (
        <Notice
          icon="shield-checkmark"
          tone="primary"
          message={`Cancel by ${formatDayAndTime(lesson.cancellationDeadlineAt)} for a full refund.`}
        />
      )}
    </>
  );
}

export function ReviewStep({ lesson, checkout, isUnder16 }) {
  const form = useFormikContext();
  const { booking, holdError, isHolding, isStartingPayment } = checkout;
  const problemMessage = holdError ? getBookingErrorMessage(holdError) : checkout.problemMessage;

  const header = (
    <ScreenHeader title="Confirm booking">
      {booking && <HoldCountdown booking={booking} />}
    </ScreenHeader>
  );
  const footer = (
    <>
      {problemMessage && <Notice icon="alert-circle" tone="danger" message={problemMessage} />}
      <CheckoutBar
        lesson={lesson}
        isLoading={isHolding || isStartingPayment}
        onPay={form.submitForm}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <LessonWithTerms lesson={lesson} />
      <FormField
        name="note"
        label="Note for your teacher (optional)"
        placeholder="Your level, and what you’d like to work on"
        hint={`${form.values.note.length} of ${MAX_NOTE_LENGTH} characters`}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      {isUnder16 && (
        <IconLine icon="people" tone="info">
          A parent or guardian needs to pay. We hold the time once they have answered a question.
        </IconLine>
      )}
      <IconLine icon="refresh-circle">If your teacher cancels, you get a full refund.</IconLine>
      <UnsavedChangesDialog hasChanges={form.dirty} />
    </Screen>
  );
}
