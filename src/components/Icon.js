import Ionicons from "@expo/vector-icons/Ionicons";
import { colors } from "@/theme";

/** A decorative Ionicons glyph. The control that contains it carries the label. */
export function Icon({ name, size = 22, color = colors.textPrimary, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}
