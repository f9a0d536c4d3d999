import { StyleSheet, View } from "react-native";
import { colors } from "@/theme";
import { Icon } from "./Icon";

/** An icon on a tinted square. `tone` is primary, accent, danger or info. */
export function IconTile({ icon, tone = "primary", size = 38 }) {
  const { tint, fill, border } = colors[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.32, backgroundColor: tint };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={icon} size={size * 0.53} color={tone === "accent" ? border : fill} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
