import { router } from "expo-router";
import { useState } from "react";
import { useSelector } from "react-redux";
import { selectIsOnline } from "@/store/connectivitySlice";
import { Button } from "../Button";
import { EmptyState } from "../EmptyState";
import { Notice } from "../Notice";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";
import { HoldCountdown } from "./HoldCountdown";

/** The payment page is closed, and the server has not yet said whether the card was charged. */
function UnsettledStep({ booking, retryLabel, onRetry, ...emptyStateProps }) {
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryRequest() {
    setIsRetrying(true);
    await onRetry();
    setIsRetrying(false);
  }

  const header = (
    <ScreenHeader title="Payment">
      <HoldCountdown booking={booking} />
    </ScreenHeader>
  );
  const footer = (
    <>
      <Button label={retryLabel} icon="refresh" isLoading={isRetrying} onPress={retryRequest} />
      <Button
        label="Go to My lessons"
        variant="secondary"
        onPress={() => router.dismissTo("/my-lessons")}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <EmptyState {...emptyStateProps} />
      <Notice
        icon="shield-checkmark"
        tone="primary"
        message="If you are charged, you get either this lesson or a full refund."
      />
    </Screen>
  );
}

export function ConfirmingStep({ booking, onCheck }) {
  const isOnline = useSelector(selectIsOnline);
  return (
    <UnsettledStep
      booking={booking}
      icon="hourglass"
      title="Still confirming your payment"
      message={
        isOnline
          ? "Please don’t pay again. We keep checking, even if you close the app."
          : "Please don’t pay again. The result will show once you’re back online."
      }
      retryLabel="Check again"
      onRetry={onCheck}
    />
  );
}

/** The payer stopped the payment, but the request to release the hold failed. */
export function StoppingStep({ booking, onRetry }) {
  return (
    <UnsettledStep
      booking={booking}
      scene="clouds"
      icon="cloud-offline"
      title="The payment isn’t stopped yet"
      message="Check your connection and try again, or it stops when the countdown ends."
      retryLabel="Try again"
      onRetry={onRetry}
    />
  );
}
