import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { colors, contentColumn, PRESSED_OPACITY, radii } from "@/theme";
import { Icon } from "../Icon";
import { BridgeIcon } from "../illustrations/BridgeIcon";
import { Text } from "../Text";
import { PLAY_BUTTON_RISE, TAB_BAR_CLEARANCE, TAB_BAR_HEIGHT } from "./useBottomInset";

const NOTCH_HALF_WIDTH = 54;
const NOTCH_DEPTH = 35;

/** `tabs` is `[{ name, label, icon }]`. The tab without an icon is the raised centre button. */
export function TabBar({ tabs, state, navigation, insets }) {
  const { width } = useWindowDimensions();
  const height = TAB_BAR_HEIGHT + insets.bottom;

  function openTab(name) {
    const route = state.routes.find((candidate) => candidate.name === name);
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View aria-hidden style={styles.background}>
        <Svg width={width} height={height}>
          <Rect y={1} width={width} height={height} fill={colors.background} />
          <Path
            d={getOutlinePath(width, height)}
            fill={colors.surface}
            stroke={colors.border}
            strokeWidth={2}
          />
        </Svg>
      </View>
      <View role="tablist" style={styles.tabs}>
        {tabs.map((tab) => (
          <Tab
            key={tab.name}
            {...tab}
            isSelected={state.routes[state.index].name === tab.name}
            onPress={() => openTab(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

function Tab({ label, icon, isSelected, onPress }) {
  const color = isSelected ? colors.primary.onTint : colors.textSecondary;
  const playPalette = isSelected ? colors.accent : colors.primary;
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, !icon && styles.playTab, pressed && styles.pressed]}
    >
      {icon ? (
        <View style={[styles.icon, isSelected && styles.selectedIcon]}>
          <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
        </View>
      ) : (
        <View style={[styles.playBase, { backgroundColor: playPalette.border }]}>
          <View style={[styles.playSurface, { backgroundColor: playPalette.fill }]}>
            <BridgeIcon color={playPalette.onFill} />
          </View>
        </View>
      )}
      <Text
        variant="captionBold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

/** The bar's outline. Its sides and bottom lie outside the canvas, so only the top edge is stroked. */
function getOutlinePath(width, height) {
  const notch = `c22 0 24 ${NOTCH_DEPTH} ${NOTCH_HALF_WIDTH} ${NOTCH_DEPTH}s32 -${NOTCH_DEPTH} ${NOTCH_HALF_WIDTH} -${NOTCH_DEPTH}`;
  return `M-2 1H${width / 2 - NOTCH_HALF_WIDTH}${notch}H${width + 2}V${height + 2}H-2Z`;
}

const styles = StyleSheet.create({
  bar: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  background: { position: "absolute", top: PLAY_BUTTON_RISE, left: 0 },
  tabs: {
    ...contentColumn,
    flexDirection: "row",
    alignItems: "flex-end",
    height: TAB_BAR_CLEARANCE,
    pointerEvents: "box-none",
  },
  tab: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    alignItems: "center",
    justifyContent: "space-between",
    paddingTop: 8,
    paddingBottom: 4,
  },
  playTab: { height: TAB_BAR_CLEARANCE, paddingTop: 0 },
  pressed: { opacity: PRESSED_OPACITY },
  icon: {
    width: 52,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    borderBottomWidth: 2,
    borderBottomColor: "transparent",
  },
  selectedIcon: {
    backgroundColor: colors.primary.tint,
    borderBottomColor: colors.illustration.hillFar,
  },
  playBase: { paddingBottom: 4, borderRadius: radii.pill },
  playSurface: {
    width: 56,
    height: 55,
    alignItems: "center",
    justifyContent: "center",
    paddingTop: 3,
    borderRadius: radii.pill,
  },
  label: { fontSize: 12, lineHeight: 16 },
});
