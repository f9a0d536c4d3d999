import { useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, G, Line, LinearGradient, Path, Rect, Stop } from "react-native-svg";
import { isGreenString, STRING_COUNT } from "@/audio/tunings";
import { instrumentColors } from "@/theme/instrument";

const STRING_INDEXES = Array.from({ length: STRING_COUNT }, (_, index) => index);
const GRAIN_INDEXES = Array.from({ length: 56 }, (_, index) => index);
const THICKEST_STRING = 3.2;
const THINNEST_STRING = 1.4;
// A bridge from above: two feet and a narrow waist.
const BRIDGE_PATH = "M-7 -14H7L4 -2V2L7 14H-7L-4 2V-2Z";
const BRIDGE_PATH_LENGTH = 28;

export function getStringColor(stringIndex) {
  return isGreenString(stringIndex) ? instrumentColors.greenString : instrumentColors.string;
}

/** Returns a repeatable value from 0 to 1 that looks random across consecutive indexes. */
function getScatter(index, seed) {
  return Math.abs(Math.sin(index * 12.9898 + seed * 78.233) * 437.5453) % 1;
}

function GrainLine({ index, width, height }) {
  const y = ((index + getScatter(index, 1)) / GRAIN_INDEXES.length) * height;
  const sway = (getScatter(index, 2) - 0.5) * 26;
  const startX = (getScatter(index, 3) - 0.7) * width;
  const length = (0.9 + getScatter(index, 4)) * width;
  const thickness = 1.5 + 7 * getScatter(index, 5) ** 2;
  return (
    <Path
      d={`M${startX} ${y}q${length / 2} ${sway} ${length} 0q${-length / 2} ${sway + 2 * thickness} ${-length} 0`}
      fill={instrumentColors.woodGrain}
      fillOpacity={0.04 + 0.08 * getScatter(index, 6)}
    />
  );
}

function StringLine({ stringIndex, layout }) {
  const y = layout.getStringY(stringIndex);
  const progress = stringIndex / (STRING_COUNT - 1);
  const strokeWidth = THICKEST_STRING + (THINNEST_STRING - THICKEST_STRING) * progress;
  const line = { x1: 0, x2: layout.width, strokeWidth };
  return (
    <G>
      <Line {...line} y1={y + 3} y2={y + 3} stroke={instrumentColors.shadow} strokeOpacity={0.22} />
      <Line {...line} y1={y} y2={y} stroke={getStringColor(stringIndex)} />
    </G>
  );
}

function Bridge({ stringIndex, layout }) {
  const scale = layout.bridgeLength / BRIDGE_PATH_LENGTH;
  const position = `${layout.getBridgeX(stringIndex)} ${layout.getStringY(stringIndex)}`;
  return (
    <G transform={`translate(${position}) scale(${scale})`}>
      <Path
        d={BRIDGE_PATH}
        transform="translate(3 2)"
        fill={instrumentColors.shadow}
        fillOpacity={0.25}
      />
      <Path d={BRIDGE_PATH} fill={instrumentColors.bridge} />
      <Rect x={-4.5} y={-3.5} width={9} height={7} rx={2.5} fill={instrumentColors.string} />
    </G>
  );
}

/** The static drawing: wood, strings at rest and bridges. */
export function Soundboard({ layout }) {
  const { width, height } = layout;
  const gradientId = useId();
  return (
    <Svg aria-hidden width={width} height={height} style={styles.drawing}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={instrumentColors.woodEdge} />
          <Stop offset="0.45" stopColor={instrumentColors.woodCentre} />
          <Stop offset="1" stopColor={instrumentColors.woodEdge} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      {GRAIN_INDEXES.map((index) => (
        <GrainLine key={index} index={index} width={width} height={height} />
      ))}
      {STRING_INDEXES.map((index) => (
        <StringLine key={index} stringIndex={index} layout={layout} />
      ))}
      {STRING_INDEXES.map((index) => (
        <Bridge key={index} stringIndex={index} layout={layout} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  drawing: { position: "absolute", pointerEvents: "none" },
});
