import { useEffect } from "react";
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet } from "react-native";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDispatch, useSelector } from "react-redux";
import { hideToast, selectToast } from "@/store/toastSlice";
import { colors, contentColumn, radii, spacing } from "@/theme";
import { Icon } from "./Icon";
import { TAB_BAR_CLEARANCE } from "./navigation/useBottomInset";
import { Text } from "./Text";

const TOAST_DURATION_MS = 4000;
const ICONS = { success: "checkmark-circle", info: "information-circle", error: "alert-circle" };

export function ToastHost() {
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);
  const insets = useSafeAreaInsets();
  const marginBottom = insets.bottom + TAB_BAR_CLEARANCE + spacing.sm;

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => dispatch(hideToast()), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, toast]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.host]}>
      {toast && (
        <Animated.View
          role="alert"
          entering={FadeInDown}
          exiting={FadeOut}
          style={[styles.toast, { marginBottom }, toast.kind === "error" && styles.error]}
        >
          <Icon name={ICONS[toast.kind]} color={colors.bannerText} />
          <Text
            variant="label"
            maxFontSizeMultiplier={1.5}
            color={colors.bannerText}
            style={styles.message}
          >
            {toast.message}
          </Text>
        </Animated.View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  host: { justifyContent: "flex-end", paddingHorizontal: spacing.lg, pointerEvents: "none" },
  toast: {
    ...contentColumn,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    backgroundColor: colors.textPrimary,
    borderRadius: radii.field,
  },
  error: { backgroundColor: colors.danger.border },
  message: { flex: 1 },
});
