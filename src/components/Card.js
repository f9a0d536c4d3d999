import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "@/theme";
import { RaisedPressable } from "./RaisedPressable";

const PALETTE = { fill: colors.surface, border: colors.border };

export function Card({ style, ...props }) {
  return <View style={[styles.card, style]} {...props} />;
}

/** The deep green card for a screen's main subject. */
export function BannerCard({ style, ...props }) {
  return <View style={[styles.banner, style]} {...props} />;
}

export function PressableCard({ label, contentStyle, ...props }) {
  return (
    <RaisedPressable
      aria-label={label}
      palette={PALETTE}
      radius={radii.card}
      isOutlined
      contentStyle={[styles.pressableContent, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 2,
    borderBottomWidth: 5,
    padding: spacing.md,
  },
  banner: {
    backgroundColor: colors.bannerBackground,
    borderBottomColor: colors.bannerBorder,
    borderBottomWidth: 6,
    borderRadius: radii.banner,
    padding: spacing.lg,
    overflow: "hidden",
  },
  pressableContent: { padding: spacing.md },
});
