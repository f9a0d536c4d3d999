import { Pressable, StyleSheet } from "react-native";
import { colors, PRESSED_OPACITY, spacing } from "@/theme";
import { BottomSheet } from "../BottomSheet";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { MenuList } from "../MenuList";
import { RowLabel } from "../RowLabel";

/** Chooses any number of `options`: `[{ value, label, description }]`. Changes apply at once. */
export function FilterSheet({ options, values, onChange, ...sheetProps }) {
  function toggleValue(toggledValue) {
    const isSelected = (value) =>
      value === toggledValue ? !values.includes(value) : values.includes(value);
    onChange(options.map((option) => option.value).filter(isSelected));
  }

  return (
    <BottomSheet
      {...sheetProps}
      footer={<Button label="Show scores" onPress={sheetProps.onClose} />}
    >
      <MenuList>
        {options.map(({ value, label, description }) => {
          const isChecked = values.includes(value);
          return (
            <Pressable
              key={value}
              role="checkbox"
              aria-label={label}
              accessibilityHint={description}
              aria-checked={isChecked}
              onPress={() => toggleValue(value)}
              style={({ pressed }) => [styles.option, pressed && styles.pressed]}
            >
              <RowLabel label={label} description={description} />
              <Icon
                name={isChecked ? "checkbox" : "square-outline"}
                size={26}
                color={isChecked ? colors.primary.fill : colors.textSecondary}
              />
            </Pressable>
          );
        })}
      </MenuList>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: 10 },
  pressed: { opacity: PRESSED_OPACITY },
});
