import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import Svg, { Line, Path } from "react-native-svg";
import { IN_TUNE_CENTS } from "@/audio/tunerState";
import { colors, springs } from "@/theme";
import { instrumentColors } from "@/theme/instrument";
import { Text } from "../Text";
import { formatCents } from "./tunerMessages";

const MAX_CENTS = 50;
const DEGREES_PER_CENT = 0.96;
const TICK_CENTS = Array.from({ length: 21 }, (_, index) => 5 * index - MAX_CENTS);
// The drawing's own units. The needle's pivot lies below it, behind the note name.
const VIEW = { width: 300, height: 118 };
const PIVOT = { x: 150, y: 196 };
const SCALE_RADIUS = 178;
const BAND_RADIUS = 190;
const NEEDLE = { tipRadius: 182, length: 82, width: 6 };

function getPoint(cents, radius) {
  const angle = (cents * DEGREES_PER_CENT * Math.PI) / 180;
  return { x: PIVOT.x + radius * Math.sin(angle), y: PIVOT.y - radius * Math.cos(angle) };
}

function GaugeScale({ width, height }) {
  const bandStart = getPoint(-IN_TUNE_CENTS, BAND_RADIUS);
  const bandEnd = getPoint(IN_TUNE_CENTS, BAND_RADIUS);
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${VIEW.width} ${VIEW.height}`}>
      {TICK_CENTS.map((cents) => {
        const outer = getPoint(cents, SCALE_RADIUS);
        const inner = getPoint(cents, SCALE_RADIUS - (cents % 25 === 0 ? 18 : 10));
        return (
          <Line
            key={cents}
            x1={outer.x}
            y1={outer.y}
            x2={inner.x}
            y2={inner.y}
            stroke={colors.bannerTextSecondary}
            strokeOpacity={0.7}
            strokeWidth={2}
            strokeLinecap="round"
          />
        );
      })}
      <Path
        d={`M${bandStart.x} ${bandStart.y}A${BAND_RADIUS} ${BAND_RADIUS} 0 0 1 ${bandEnd.x} ${bandEnd.y}`}
        fill="none"
        stroke={instrumentColors.inTune}
        strokeWidth={8}
        strokeLinecap="round"
      />
    </Svg>
  );
}

function getNeedleColor(reading) {
  if (!reading) return colors.bannerControl;
  return reading.verdict === "inTune" ? instrumentColors.inTune : colors.accent.fill;
}

/** A needle from -50 to +50 cents. It rests in the centre, dimmed, while `reading` is null. */
export function TunerGauge({ reading, width }) {
  const scale = width / VIEW.width;
  const cents = Math.max(-MAX_CENTS, Math.min(MAX_CENTS, reading?.cents ?? 0));
  const angleDegrees = useSharedValue(0);
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleDegrees.get()}deg` }],
  }));

  useEffect(() => {
    angleDegrees.set(withSpring(cents * DEGREES_PER_CENT, springs.sheet));
  }, [angleDegrees, cents]);

  // The arm is centred on the pivot, so that it needs no transform origin.
  const armStyle = {
    left: (PIVOT.x - NEEDLE.width / 2) * scale,
    top: (PIVOT.y - NEEDLE.tipRadius) * scale,
    width: NEEDLE.width * scale,
    height: 2 * NEEDLE.tipRadius * scale,
  };
  const needleStyle = { height: NEEDLE.length * scale, backgroundColor: getNeedleColor(reading) };
  const labelProps = {
    variant: "captionBold",
    color: colors.bannerTextSecondary,
    maxFontSizeMultiplier: 1.2,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`Needle: ${reading ? formatCents(reading.cents) : "no sound"}`}
      style={styles.gauge}
    >
      <GaugeScale width={width} height={VIEW.height * scale} />
      <View style={styles.labels}>
        <Text {...labelProps}>−50</Text>
        <Text {...labelProps}>+50</Text>
      </View>
      <Animated.View style={[styles.arm, armStyle, rotation]}>
        <View testID="tuner-needle" style={[styles.needle, needleStyle]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { pointerEvents: "none" },
  labels: {
    position: "absolute",
    left: 4,
    right: 4,
    top: "80%",
    flexDirection: "row",
    justifyContent: "space-between",
  },
  arm: { position: "absolute" },
  needle: { borderRadius: NEEDLE.width },
});
