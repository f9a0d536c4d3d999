import { StyleSheet, View } from "react-native";
import { getTempoName } from "@/audio/tempo";
import { BannerCard } from "@/components/Card";
import { Text } from "@/components/Text";
import { useBeatPosition } from "@/hooks/useBeatPosition";
import { useIsScreenVisible } from "@/hooks/useIsScreenVisible";
import { colors, radii, spacing } from "@/theme";
import { BeatIndicator, BeatOutline } from "./BeatIndicator";
import { TempoDial } from "./TempoDial";
import { TempoStepButton } from "./TempoStepButton";

/** The beat lights, the dial and its step buttons. With `isWide` the dial has the card's full height. */
export function TempoCard({ metronome, dialSize, isWide }) {
  const { settings, updateSettings, previewBpm, transport, isPlaying } = metronome;
  const isScreenVisible = useIsScreenVisible();
  const position = useBeatPosition(transport, {
    isEnabled: isPlaying && isScreenVisible,
    visualDelayMs: settings.visualDelayMs,
  });
  const tempoProps = { bpm: settings.bpm, onChange: (bpm) => updateSettings({ bpm }) };

  const beatIndicator = (
    <BeatIndicator
      position={position}
      beatCount={settings.beatsPerBar}
      accentFirst={settings.accentFirst}
      size={isWide ? 18 : 22}
    />
  );
  const dial = (
    <TempoDial {...tempoProps} size={dialSize} hasTempoName={!isWide} onPreview={previewBpm} />
  );

  return (
    <BannerCard style={isWide ? styles.wideCard : styles.card}>
      {settings.isMuted && <BeatOutline position={position} style={styles.outline} />}
      {isWide ? (
        <>
          {dial}
          <View style={styles.besideDial}>
            {beatIndicator}
            <Text
              aria-hidden
              variant="label"
              align="center"
              color={colors.bannerTextSecondary}
              maxFontSizeMultiplier={1.15}
            >
              {getTempoName(settings.bpm)}
            </Text>
            <View style={styles.stepButtons}>
              <TempoStepButton {...tempoProps} step={-1} />
              <TempoStepButton {...tempoProps} step={1} />
            </View>
          </View>
        </>
      ) : (
        <>
          {beatIndicator}
          {dial}
          <TempoStepButton {...tempoProps} step={-1} style={styles.slower} />
          <TempoStepButton {...tempoProps} step={1} style={styles.faster} />
        </>
      )}
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: spacing.md, paddingBottom: spacing.xs },
  wideCard: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: 0,
  },
  outline: { borderRadius: radii.banner },
  besideDial: { flex: 1, gap: spacing.sm },
  stepButtons: { flexDirection: "row", justifyContent: "center", gap: spacing.lg },
  slower: { position: "absolute", left: spacing.md, bottom: spacing.md },
  faster: { position: "absolute", right: spacing.md, bottom: spacing.md },
});
