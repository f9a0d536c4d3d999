import { StyleSheet, View } from "react-native";
import { getHoldRemainingSec } from "@/helpers/bookingRules";
import { formatDuration } from "@/helpers/format";
import { useNowMs } from "@/hooks/useNowMs";
import { colors, radii, spacing } from "@/theme";
import { Icon } from "../Icon";
import { Text } from "../Text";

const WARNING_THRESHOLD_SEC = 60;

export function HoldCountdown({ booking }) {
  const remainingSec = getHoldRemainingSec(booking, useNowMs(booking.clockOffsetMs));
  const { tint, onTint } = remainingSec < WARNING_THRESHOLD_SEC ? colors.danger : colors.accent;
  return (
    <View accessible role="timer" style={[styles.countdown, { backgroundColor: tint }]}>
      <Icon name="timer-outline" size={17} color={onTint} />
      <Text variant="captionBold" color={onTint} maxFontSizeMultiplier={1.3} style={styles.digits}>
        {`Held for ${formatDuration(remainingSec)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 7,
    borderRadius: radii.pill,
  },
  digits: { fontVariant: ["tabular-nums"] },
});
