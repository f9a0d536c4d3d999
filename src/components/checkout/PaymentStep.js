import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useServices } from "@/hooks/useServices";
import { colors, spacing } from "@/theme";
import { Dialog } from "../Dialog";
import { EmptyState } from "../EmptyState";
import { useBottomInset } from "../navigation/useBottomInset";
import { Screen } from "../Screen";
import { ScreenHeader } from "../ScreenHeader";
import { getPaymentResult } from "./checkoutSteps";
import { HoldCountdown } from "./HoldCountdown";

/** The processor's page. Loading it again is safe: a booking has one checkout, payable once. */
export function PaymentStep({ checkout }) {
  const { PaymentWebView } = useServices();
  const bottomInset = useBottomInset();
  const { paymentUrl, returnUrl } = checkout.paymentPage;
  const [pageStatus, setPageStatus] = useState("loading");
  const [isAskingToStop, setIsAskingToStop] = useState(false);
  const askToStop = () => setIsAskingToStop(true);
  const closeDialog = () => setIsAskingToStop(false);
  usePreventRemove(true, askToStop);

  function stopPayment() {
    closeDialog();
    setPageStatus("closing");
    checkout.abandonPayment();
  }

  /** The return address gives the payer's choice even when its page fails to load. */
  function handleLoadEnd(url, loadStatus) {
    const result = getPaymentResult(url, returnUrl);
    if (result === "submitted") checkout.awaitPaymentResult();
    else if (result === "cancelled") stopPayment();
    // A load event follows an HTTP error, and must not replace it.
    else setPageStatus((status) => (status === "failed" ? status : loadStatus));
  }

  const header = (
    <ScreenHeader title="Payment" backIcon="close" backLabel="Close payment" onBack={askToStop}>
      <HoldCountdown booking={checkout.booking} />
    </ScreenHeader>
  );
  const hasPage = pageStatus === "loading" || pageStatus === "loaded";

  return (
    <Screen header={header} isScrollable={pageStatus === "failed"}>
      {pageStatus === "failed" ? (
        <EmptyState
          scene="clouds"
          icon="cloud-offline"
          title="The payment page didn’t load"
          message="Check your connection and load it again. You can’t be charged twice."
          action={{ label: "Load again", icon: "refresh", onPress: () => setPageStatus("loading") }}
        />
      ) : (
        <View style={[styles.page, { paddingBottom: bottomInset }]}>
          {hasPage && (
            <PaymentWebView
              url={paymentUrl}
              label="Payment page"
              onPageLoad={(url) => handleLoadEnd(url, "loaded")}
              onError={(url) => handleLoadEnd(url, "failed")}
            />
          )}
          {pageStatus !== "loaded" && (
            <ActivityIndicator
              aria-label="Please wait"
              size="large"
              color={colors.primary.fill}
              style={styles.spinner}
            />
          )}
        </View>
      )}
      <Dialog
        isVisible={isAskingToStop}
        onClose={closeDialog}
        icon="card"
        tone="accent"
        title="Stop this payment?"
        message="Unless you have already paid, your time is released for others to book."
        primaryAction={{ label: "Keep paying", onPress: closeDialog }}
        secondaryAction={{ label: "Stop payment", onPress: stopPayment }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    borderTopWidth: 2,
    borderTopColor: colors.border,
  },
  spinner: { position: "absolute", top: spacing.xxl * 3, alignSelf: "center" },
});
