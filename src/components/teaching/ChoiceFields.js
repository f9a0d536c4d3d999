import { useField } from "formik";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/theme";
import { Chip } from "../Chip";
import { OptionGroup } from "../OptionGroup";
import { Text } from "../Text";
import { MAX_SPECIALITY_COUNT } from "./useTeachingProfileForm";

export function SpecialitiesField({ options }) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField("specialities");

  function toggleSpeciality(speciality) {
    const otherSpecialities = value.filter((candidate) => candidate !== speciality);
    setTouched(true, false);
    setValue(value.includes(speciality) ? otherSpecialities : [...value, speciality]);
  }

  return (
    <View style={styles.field}>
      <Text variant="label">{`Specialities (up to ${MAX_SPECIALITY_COUNT})`}</Text>
      <View style={styles.chips}>
        {options.map((speciality) => (
          <Chip
            key={speciality}
            role="checkbox"
            label={speciality}
            icon={value.includes(speciality) ? "checkmark" : undefined}
            isSelected={value.includes(speciality)}
            onPress={() => toggleSpeciality(speciality)}
          />
        ))}
      </View>
      {touched && error && (
        <Text role="alert" variant="captionBold" color={colors.danger.onTint}>
          {error}
        </Text>
      )}
    </View>
  );
}

export function CurrencyField({ options }) {
  const [{ value }, , { setValue }] = useField("currency");
  return (
    <View style={styles.field}>
      <Text variant="label">Currency</Text>
      <OptionGroup
        label="Currency"
        options={options.map(({ code }) => ({ value: code, label: code }))}
        value={value}
        onChange={(code) => setValue(code)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
});
