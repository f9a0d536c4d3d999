import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import { colors } from "@/theme";

/**
 * The system's picker for `mode` "date" or "time"; Android has none for both. iOS draws its own
 * button. On Android, `renderButton(openDialog)` draws the button that opens the dialog.
 */
export function DatePicker({ label, mode, value, minimumDate, onChange, renderButton }) {
  const pickerProps = { mode, value, minimumDate, onValueChange: (event, date) => onChange(date) };
  if (Platform.OS === "android") {
    return renderButton(() => DateTimePickerAndroid.open(pickerProps));
  }
  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      display="compact"
      themeVariant="light"
      accentColor={colors.primary.fill}
    />
  );
}
