import { Pressable, StyleSheet } from "react-native";
import { colors, MIN_TOUCH_SIZE, PRESSED_OPACITY } from "@/theme";
import { Icon } from "../Icon";
import { TextField } from "../TextField";

const LABEL = "Search title or composer";
const MAX_QUERY_LENGTH = 100;

export function SearchField({ value, onChange }) {
  const clearButton = (
    <Pressable
      role="button"
      aria-label="Clear text"
      onPress={() => onChange("")}
      style={({ pressed }) => [styles.clear, pressed && styles.pressed]}
    >
      <Icon name="close-circle" size={20} color={colors.textSecondary} />
    </Pressable>
  );
  return (
    <TextField
      role="searchbox"
      label={LABEL}
      placeholder={LABEL}
      value={value}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="search-outline" size={20} color={colors.textSecondary} />}
      trailing={value !== "" && clearButton}
    />
  );
}

const styles = StyleSheet.create({
  clear: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: -12,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { opacity: PRESSED_OPACITY },
});
