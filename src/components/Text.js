import { Text as NativeText } from "react-native";
import { colors, typography } from "@/theme";

// Large type grows less than body text at accessibility sizes, as it does in the system's styles.
const MAX_FONT_SCALES = { display: 1.2, title: 1.4, heading: 1.6 };
const DEFAULT_MAX_FONT_SCALE = 2;

export function Text({ variant = "body", color = colors.textPrimary, align, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[typography[variant], { color, textAlign: align }, style]}
      {...props}
    />
  );
}
