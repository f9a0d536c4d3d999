import { router } from "expo-router";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Button } from "@/components/Button";
import { BannerCard } from "@/components/Card";
import { StringsIllustration } from "@/components/illustrations/StringsIllustration";
import { Text } from "@/components/Text";
import { colors, spacing } from "@/theme";
import { useLastPractice } from "./usePracticeSettings";

const MIN_ILLUSTRATED_WIDTH = 360;

/** Reopens the score that was last practised. Practice restores its tempo and loop. */
export function ContinuePractisingCard() {
  const [lastPractice] = useLastPractice();
  const { width, fontScale } = useWindowDimensions();
  if (!lastPractice) return null;
  const { scoreId, title, bpm, loopLabel } = lastPractice;
  const isIllustrated = width / fontScale >= MIN_ILLUSTRATED_WIDTH;
  const textStyle = isIllustrated && styles.besideIllustration;

  return (
    <BannerCard>
      {isIllustrated && <StringsIllustration />}
      <Text variant="captionBold" color={colors.bannerTextSecondary} style={textStyle}>
        Continue practising
      </Text>
      <Text variant="heading" color={colors.bannerText} numberOfLines={2} style={textStyle}>
        {title}
      </Text>
      {loopLabel && (
        <Text variant="caption" color={colors.bannerTextSecondary} style={textStyle}>
          {loopLabel}
        </Text>
      )}
      <Button
        isCompact
        variant="accent"
        icon="play"
        label={`Resume · ${bpm} BPM`}
        aria-label={`Resume ${title} at ${bpm} BPM`}
        onPress={() => router.push(`/practice/${scoreId}`)}
        style={styles.button}
      />
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  besideIllustration: { marginRight: 104 },
  button: { alignSelf: "flex-start", maxWidth: "100%", marginTop: spacing.sm },
});
