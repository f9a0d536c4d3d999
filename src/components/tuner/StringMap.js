import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { getNoteName, getStringNumber, STRING_COUNT } from "@/audio/tunings";
import { colors, PRESSED_OPACITY, spacing } from "@/theme";
import { Card } from "../Card";
import { Chip } from "../Chip";
import { Icon } from "../Icon";
import { Text } from "../Text";

// Below this width seven columns would be narrower than a touch target.
const MIN_SEVEN_COLUMN_WIDTH = 360;
const MAX_FONT_SCALE = 1.3;
const PALETTES = {
  active: { backgroundColor: colors.accent.fill, color: colors.accent.onFill },
  tuned: { backgroundColor: colors.primary.tint, color: colors.primary.onTint },
  untuned: { backgroundColor: colors.background, color: colors.textPrimary },
};

function StringCell({ stringIndex, midi, isActive, isPicked, isTuned, columnCount, onPress }) {
  const stateName = isTuned ? "tuned" : "untuned";
  const { backgroundColor, color } = PALETTES[isActive ? "active" : stateName];
  const noteName = getNoteName(midi);
  const stringNumber = getStringNumber(stringIndex);
  const states = [isTuned && "in tune", isPicked && "picked"].filter(Boolean);
  return (
    <Pressable
      role="button"
      aria-label={[`String ${stringNumber}`, noteName, ...states].join(", ")}
      onPress={() => onPress(stringIndex)}
      style={({ pressed }) => [
        styles.cell,
        { width: `${Math.floor(10000 / columnCount) / 100}%` },
        pressed && styles.pressed,
      ]}
    >
      <View style={[styles.tile, { backgroundColor }, isPicked && styles.picked]}>
        <Text variant="captionBold" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {noteName}
        </Text>
        <View style={styles.numberRow}>
          <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {stringNumber}
          </Text>
          {isTuned && <Icon name="checkmark-sharp" size={13} color={color} />}
        </View>
      </View>
    </Pressable>
  );
}

/** The 21 strings. A press picks one, or plays its tone when there is no microphone. */
export function StringMap({ tuner }) {
  const { midiNotes, targetsHz, tunedHzByIndex, activeIndex, pickedIndex, hasMicrophone } = tuner;
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width >= MIN_SEVEN_COLUMN_WIDTH && fontScale < MAX_FONT_SCALE ? 7 : 5;
  const tunedFlags = targetsHz.map((targetHz, index) => tunedHzByIndex[index] === targetHz);
  const tunedCount = tunedFlags.filter(Boolean).length;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="label" style={styles.title}>
          {hasMicrophone
            ? `${tunedCount} of ${STRING_COUNT} in tune`
            : "Tap a string to hear it, and tune by ear"}
        </Text>
        {hasMicrophone && (
          <Chip
            role="checkbox"
            icon="mic"
            label="Auto"
            isSelected={pickedIndex === null}
            onPress={() => tuner.pickString(pickedIndex === null ? tuner.referenceIndex : null)}
          />
        )}
      </View>
      <View style={styles.grid}>
        {midiNotes.map((midi, stringIndex) => (
          <StringCell
            key={stringIndex}
            stringIndex={stringIndex}
            midi={midi}
            isActive={stringIndex === activeIndex}
            isPicked={stringIndex === pickedIndex}
            isTuned={tunedFlags[stringIndex]}
            columnCount={columnCount}
            onPress={hasMicrophone ? tuner.pickString : tuner.playReference}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: spacing.xs },
  header: {
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: 6,
    paddingRight: 2,
  },
  title: { flex: 1 },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { padding: 2 },
  tile: {
    minHeight: 50,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
    borderWidth: 2,
    borderColor: "transparent",
  },
  picked: { borderColor: colors.accent.onTint },
  numberRow: { flexDirection: "row", alignItems: "center", gap: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
