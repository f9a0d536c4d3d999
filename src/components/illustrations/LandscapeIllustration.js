import { useId } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from "react-native-svg";
import { colors, radii } from "@/theme";
import { Icon } from "../Icon";

const GEESE = "M36 39q7-4 11 4q4-8 12-4M58 28q5-3 8 3q3-6 9-3M77 21q4-2 6 2q2-4 7-2";
const FAR_HILLS =
  "M0 116C14 96 24 76 38 76S58 104 62 106C70 92 80 71 92 71S116 102 122 106C128 98 134 91 142 92S158 100 164 108V164H0Z";
const NEAR_HILL = "M0 136C20 120 42 118 62 122S104 140 124 138S152 130 164 126V164H0Z";
const CLOUDS =
  "M88 62a10 10 0 0 1 2-20a15 15 0 0 1 28-2a11 11 0 0 1 4 22ZM30 52a7 7 0 0 1 2-14a10 10 0 0 1 19-1a7.5 7.5 0 0 1 2 15Z";
const COMPACT_WINDOW_HEIGHT = 640;

/** Hills in a circle. `scene` is "geese" or "clouds"; `icon` adds a badge that names the subject. */
export function LandscapeIllustration({ scene = "geese", icon }) {
  const clipId = useId();
  const size = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? 104 : 164;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 164 164">
        <Defs>
          <ClipPath id={clipId}>
            <Circle cx={82} cy={82} r={82} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Rect width={164} height={164} fill={colors.surfaceMuted} />
          <Circle cx={122} cy={43} r={18} fill={colors.accent.fill} />
          {scene === "geese" ? (
            <Path
              d={GEESE}
              fill="none"
              stroke={colors.textPrimary}
              strokeWidth={2.2}
              strokeLinecap="round"
            />
          ) : (
            <Path d={CLOUDS} fill={colors.surface} />
          )}
          <Path d={FAR_HILLS} fill={colors.illustration.hillFar} />
          <Path d={NEAR_HILL} fill={colors.illustration.hillNear} />
        </G>
      </Svg>
      {icon && (
        <View style={styles.badge}>
          <Icon name={icon} size={24} color={colors.bannerText} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: "absolute",
    right: -4,
    bottom: -2,
    padding: 10,
    backgroundColor: colors.bannerBackground,
    borderColor: colors.background,
    borderRadius: radii.pill,
    borderWidth: 4,
  },
});
