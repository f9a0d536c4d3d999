import { StyleSheet } from "react-native";
import { colors, radii } from "@/theme";
import { Icon } from "./Icon";
import { RaisedPressable } from "./RaisedPressable";

const PALETTE = { fill: colors.surface, border: colors.border };

/** A square button. `label` is read by screen readers in place of the icon. */
export function IconButton({ icon, label, color, isDisabled = false, style, ...pressableProps }) {
  return (
    <RaisedPressable
      aria-label={label}
      disabled={isDisabled}
      palette={PALETTE}
      radius={radii.control}
      depth={4}
      isOutlined
      style={[styles.button, style]}
      contentStyle={styles.content}
      {...pressableProps}
    >
      <Icon name={icon} color={isDisabled ? colors.borderStrong : color} />
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  button: { width: 46, height: 47 },
  content: { alignItems: "center", justifyContent: "center" },
});
