import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radii, spacing } from "@/theme";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { ModalFrame } from "./ModalFrame";
import { Text } from "./Text";

/** `primaryAction` and `secondaryAction` are Button props. `children` appear above the buttons. */
export function Dialog({
  isVisible,
  onClose,
  icon,
  tone = "primary",
  title,
  message,
  primaryAction,
  secondaryAction,
  children,
}) {
  const insets = useSafeAreaInsets();
  const safeArea = { marginTop: insets.top + spacing.sm, marginBottom: insets.bottom + spacing.sm };
  return (
    <ModalFrame label={title} isVisible={isVisible} onClose={onClose} style={styles.frame}>
      <View style={[styles.dialog, safeArea]} onAccessibilityEscape={onClose}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.summary}>
            <IconTile icon={icon} tone={tone} size={60} />
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            {message && (
              <Text color={colors.textSecondary} align="center">
                {message}
              </Text>
            )}
          </View>
          {children}
          <View style={styles.actions}>
            <Button variant={tone === "danger" ? "danger" : "primary"} {...primaryAction} />
            {secondaryAction && <Button variant="secondary" {...secondaryAction} />}
          </View>
        </ScrollView>
      </View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: "center", paddingHorizontal: spacing.lg },
  dialog: {
    width: "100%",
    maxWidth: 400,
    flexShrink: 1,
    backgroundColor: colors.background,
    borderRadius: radii.sheet,
    overflow: "hidden",
  },
  content: { padding: spacing.xl, gap: spacing.lg },
  summary: { alignItems: "center", gap: spacing.sm },
  actions: { gap: spacing.sm },
});
