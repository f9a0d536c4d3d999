import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { colors } from "@/theme";
import { BRIDGE_PATH } from "./BridgeIcon";

const STRING_INDEXES = [0, 1, 2, 3, 4, 5];
const HIGHLIGHTED_INDEX = 3;

/** Strings and bridges along the right edge of a BannerCard. Render it before the card's content. */
export function StringsIllustration() {
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={140} height={124} viewBox="0 0 140 124">
        {STRING_INDEXES.map((index) => {
          const y = 12 + index * 19;
          const x = 120 - index * 14;
          const isHighlighted = index === HIGHLIGHTED_INDEX;
          return (
            <G key={index}>
              <Path
                d={`M${50 - index * 9} ${y}H140`}
                stroke={isHighlighted ? colors.accent.fill : colors.bannerTextSecondary}
                strokeOpacity={isHighlighted ? 0.9 : 0.4}
                strokeWidth={1.5}
              />
              <Path
                d={BRIDGE_PATH}
                fill={colors.illustration.woodDark}
                transform={`translate(${x - 11} ${y - 2}) scale(0.68)`}
              />
              <Circle cx={x} cy={y + 1} r={1.8} fill={colors.bannerText} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { position: "absolute", top: 0, right: 0, pointerEvents: "none" },
});
