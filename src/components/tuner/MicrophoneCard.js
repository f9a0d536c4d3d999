import { StyleSheet } from "react-native";
import { colors, spacing } from "@/theme";
import { Button } from "../Button";
import { BannerCard } from "../Card";
import { IconTile } from "../IconTile";
import { Text } from "../Text";

const RETRY_ACTION = { label: "Try again", icon: "refresh", handlerName: "restartCapture" };
const CONTENT_BY_STATUS = {
  asking: {
    icon: "mic",
    tone: "primary",
    title: "Let the tuner listen",
    message: "Allow the microphone so it can hear your strings. The sound never leaves your phone.",
  },
  denied: {
    icon: "mic-off",
    tone: "accent",
    title: "The microphone is off",
    message:
      "The tuner needs the microphone to hear your strings. The sound never leaves your phone.",
    action: { label: "Open settings", icon: "settings", handlerName: "openSettings" },
  },
  busy: {
    icon: "call",
    tone: "accent",
    title: "The microphone is busy",
    message: "A call or another app may be using it. Finish there, then try again.",
    action: RETRY_ACTION,
  },
  failed: {
    icon: "alert-circle",
    tone: "danger",
    title: "The microphone stopped",
    message: "The tuner can’t hear anything. Unplug any headset, then try again.",
    action: RETRY_ACTION,
  },
};

/** Replaces the gauge while the tuner cannot listen. `microphone` comes from useMicrophone. */
export function MicrophoneCard({ microphone }) {
  const { icon, tone, title, message, action } = CONTENT_BY_STATUS[microphone.status];
  return (
    <BannerCard aria-live="polite" style={styles.card}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Text role="heading" variant="heading" color={colors.bannerText} align="center">
        {title}
      </Text>
      <Text
        variant="bodySmall"
        color={colors.bannerTextSecondary}
        align="center"
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Button
          variant="accent"
          label={action.label}
          icon={action.icon}
          onPress={() => microphone[action.handlerName]()}
          style={styles.action}
        />
      )}
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 268, alignItems: "center", justifyContent: "center", gap: spacing.sm },
  message: { maxWidth: 320 },
  action: { minWidth: 190, maxWidth: "100%", marginTop: spacing.xs },
});
