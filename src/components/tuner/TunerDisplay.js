import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { getNoteName, getStringNumber } from "@/audio/tunings";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { colors, MIN_TOUCH_SIZE, PRESSED_OPACITY, radii, spacing } from "@/theme";
import { instrumentColors } from "@/theme/instrument";
import { BannerCard } from "../Card";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { TunerGauge } from "./TunerGauge";
import { ADVICE_BY_VERDICT, formatCents } from "./tunerMessages";

const MAX_GAUGE_WIDTH = 400;
// The screen's and the card's padding, and a margin that clears the corner button.
const GAUGE_MARGIN = 96;
// Larger text would wrap and unwrap as readings change, and move the controls below.
const MAX_FONT_SCALE = 1.3;
const ANNOUNCEMENT_DELAY_MS = 600;

function getAdvice({ reading, isReferenceSounding }) {
  if (isReferenceSounding) return { icon: "volume-high", text: "Listen to the tone" };
  return reading ? ADVICE_BY_VERDICT[reading.verdict] : { text: "Pluck a string" };
}

function describeTarget({ reading, activeIndex, targetsHz }) {
  if (activeIndex === null) return "Listening for any string";
  const stringName = `String ${getStringNumber(activeIndex)}`;
  if (!reading) return `${stringName} · tune to ${targetsHz[activeIndex].toFixed(1)} Hz`;
  return `${stringName} · ${reading.frequencyHz.toFixed(1)} Hz · ${formatCents(reading.cents)}`;
}

function AdvicePill({ tone, icon, text }) {
  const backgroundColor = tone ? colors[tone].tint : colors.bannerControl;
  const color = tone ? colors[tone].onTint : colors.bannerText;
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="label"
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.pillText}
      >
        {text}
      </Text>
    </View>
  );
}

/** The gauge, the target string and the advice. `tuner` comes from useTuner. */
export function TunerDisplay({ tuner }) {
  const { reading, activeIndex, referenceIndex, midiNotes } = tuner;
  const gaugeWidth = Math.min(MAX_GAUGE_WIDTH, useWindowDimensions().width - GAUGE_MARGIN);
  const advice = getAdvice(tuner);
  const announcement = reading && `String ${getStringNumber(reading.stringIndex)}. ${advice.text}`;
  useAnnouncement(useDebouncedValue(announcement, ANNOUNCEMENT_DELAY_MS));

  return (
    <BannerCard style={styles.card}>
      <TunerGauge reading={reading} width={gaugeWidth} />
      <View style={styles.note}>
        {activeIndex === null ? (
          <Icon name="mic" size={48} color={colors.bannerTextSecondary} />
        ) : (
          <Text
            role="heading"
            variant="display"
            color={reading?.verdict === "inTune" ? instrumentColors.inTune : colors.bannerText}
            maxFontSizeMultiplier={1}
            style={styles.noteName}
          >
            {getNoteName(midiNotes[activeIndex])}
          </Text>
        )}
      </View>
      <Text
        variant="label"
        color={colors.bannerTextSecondary}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {describeTarget(tuner)}
      </Text>
      <AdvicePill {...advice} />
      <Pressable
        role="button"
        aria-label={`Play the reference tone, ${getNoteName(midiNotes[referenceIndex])}`}
        onPress={() => tuner.playReference(referenceIndex)}
        style={({ pressed }) => [styles.toneButton, pressed && styles.pressed]}
      >
        <Icon name="volume-high" color={colors.bannerText} />
      </Pressable>
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingTop: spacing.xl },
  note: { height: 72, justifyContent: "center", marginTop: -spacing.md },
  noteName: { fontSize: 64, lineHeight: 72 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 7,
    borderRadius: radii.button,
  },
  pillText: { flexShrink: 1 },
  toneButton: {
    position: "absolute",
    top: 10,
    right: 10,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.bannerControl,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
