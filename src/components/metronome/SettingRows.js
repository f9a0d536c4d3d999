import { StyleSheet, View } from "react-native";
import { OptionGroup } from "@/components/OptionGroup";
import { RowLabel } from "@/components/RowLabel";
import { Text } from "@/components/Text";
import { spacing } from "@/theme";
import { StepButton } from "./StepButton";

function SettingRow({ label, description, children }) {
  return (
    <View style={styles.row}>
      <RowLabel label={label} description={description} style={styles.text} />
      {children}
    </View>
  );
}

export function OptionRow({ label, ...groupProps }) {
  return (
    <SettingRow label={label}>
      <OptionGroup label={label} {...groupProps} />
    </SettingRow>
  );
}

/** An integer from `min` to `max`. `formatValue` gives the text between the two buttons. */
export function StepperRow({
  label,
  description,
  value,
  min,
  max,
  step = 1,
  formatValue,
  onChange,
}) {
  function changeValue(difference) {
    const nextValue = Math.min(max, Math.max(min, value + difference));
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <SettingRow label={label} description={description}>
      <View style={styles.stepper}>
        <StepButton icon="remove" label={`${label}: less`} onStep={() => changeValue(-step)} />
        <Text aria-live="polite" variant="label" align="center" style={styles.value}>
          {formatValue(value)}
        </Text>
        <StepButton icon="add" label={`${label}: more`} onStep={() => changeValue(step)} />
      </View>
    </SettingRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm },
  // The label keeps its own width, so wide controls wrap below it.
  text: { flexGrow: 1, flexShrink: 1 },
  stepper: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  value: { minWidth: 70 },
});
