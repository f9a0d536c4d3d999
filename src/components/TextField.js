import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, fonts, radii, spacing } from "@/theme";

/** A bordered text input. `leading` and `trailing` are elements inside the border. */
export function TextField({ label, hasError = false, leading, trailing, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, isFocused && styles.focused, hasError && styles.invalid]}>
      {leading}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary.fill}
        maxFontSizeMultiplier={1.5}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.field,
    borderWidth: 2,
  },
  focused: { borderColor: colors.primary.fill },
  invalid: { borderColor: colors.danger.fill },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.textPrimary,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingTop: spacing.md, textAlignVertical: "top" },
});
