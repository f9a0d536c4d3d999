import { StyleSheet, View } from "react-native";
import { getNoteName, getStringDegrees, getStringMidiNotes, isGreenString } from "@/audio/tunings";
import { instrumentColors } from "@/theme/instrument";
import { Text } from "../Text";

const FONT_TO_SPACING_RATIO = 0.6;
const MIN_FONT_SIZE = 9;
const MAX_FONT_SIZE = 15;

function StringLabel({ stringIndex, midi, degree, octave, layout }) {
  const { stringSpacing } = layout;
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    Math.max(MIN_FONT_SIZE, FONT_TO_SPACING_RATIO * stringSpacing),
  );
  const isGreen = isGreenString(stringIndex);
  const color = isGreen ? instrumentColors.greenLabel : instrumentColors.label;
  const dotSize = fontSize / 5;
  const dotStyle = {
    width: dotSize,
    height: dotSize,
    borderRadius: dotSize,
    backgroundColor: color,
  };
  // The labels are part of the drawing, and cannot outgrow the string spacing.
  const textProps = { variant: "captionBold", maxFontSizeMultiplier: 1, numberOfLines: 1 };
  const rowStyle = {
    top: layout.getStringY(stringIndex) - stringSpacing / 2,
    height: stringSpacing,
  };

  return (
    <View style={[styles.row, rowStyle]}>
      <View style={styles.degree}>
        <Text {...textProps} color={color} style={{ fontSize, lineHeight: 1.3 * fontSize }}>
          {degree}
        </Text>
        <View style={[styles.dots, octave > 0 ? styles.dotsAbove : styles.dotsBelow]}>
          {Array.from({ length: Math.abs(octave) }, (_, index) => (
            <View key={index} style={dotStyle} />
          ))}
        </View>
      </View>
      <Text
        {...textProps}
        color={isGreen ? color : instrumentColors.labelSecondary}
        style={{ fontSize: Math.max(MIN_FONT_SIZE, fontSize - 3) }}
      >
        {getNoteName(midi)}
      </Text>
    </View>
  );
}

/** Each string's numbered-notation digit, with its octave dots, and its note name. */
export function StringLabels({ tuningKey, layout }) {
  const degrees = getStringDegrees(tuningKey);
  return getStringMidiNotes(tuningKey).map((midi, stringIndex) => (
    <StringLabel
      key={stringIndex}
      stringIndex={stringIndex}
      midi={midi}
      layout={layout}
      {...degrees[stringIndex]}
    />
  ));
}

const styles = StyleSheet.create({
  row: { position: "absolute", left: 4, right: 0, flexDirection: "row", alignItems: "center" },
  degree: { width: 20, alignItems: "center" },
  dots: { position: "absolute", flexDirection: "row", gap: 1.5 },
  dotsAbove: { top: -0.5 },
  dotsBelow: { bottom: -0.5 },
});
