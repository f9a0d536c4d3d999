import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { Button } from "@/components/Button";
import { BannerCard } from "@/components/Card";
import { StringsIllustration } from "@/components/illustrations/StringsIllustration";
import { Text } from "@/components/Text";
import { colors, spacing } from "@/theme";
import { useLastPractice } from "./usePracticeSettings";

/** Reopens the score that was last practised. Practice restores its tempo and loop. */
export function ContinuePractisingCard() {
  const [lastPractice] = useLastPractice();
  if (!lastPractice) return null;
  const { scoreId, title, bpm, loopLabel } = lastPractice;

  return (
    <BannerCard>
      <StringsIllustration />
      <Text variant="captionBold" color={colors.bannerTextSecondary} style={styles.text}>
        {loopLabel ? `Continue practising · ${loopLabel}` : "Continue practising"}
      </Text>
      <Text variant="heading" color={colors.bannerText} numberOfLines={2} style={styles.text}>
        {title}
      </Text>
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
  text: { marginRight: 88 },
  button: { alignSelf: "flex-start", maxWidth: "100%", marginTop: spacing.sm },
});
