import { useField } from "formik";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { colors, spacing } from "@/theme";
import { Text } from "./Text";
import { TextField } from "./TextField";

/** A labelled text input for the formik field `name`, with its error or `hint` below it. */
export function FormField({ name, label, hint, ...inputProps }) {
  const [field, { touched, error }, { setValue, setTouched }] = useField(name);
  const visibleError = touched ? error : undefined;
  useAnnouncement(visibleError);
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      <TextField
        label={label}
        accessibilityHint={visibleError ?? hint}
        value={field.value}
        hasError={Boolean(visibleError)}
        onChangeText={(text) => setValue(text)}
        onBlur={() => setTouched(true)}
        {...inputProps}
      />
      {visibleError && (
        <Text role="alert" variant="captionBold" color={colors.danger.onTint}>
          {visibleError}
        </Text>
      )}
      {!visibleError && hint && (
        <Text variant="caption" color={colors.textSecondary}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
