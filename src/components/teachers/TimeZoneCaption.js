import { describeTimeZone } from "@/helpers/lessonTimes";
import { colors } from "@/theme";
import { Text } from "../Text";

/** Names the device's time zone as it is at `date`, a day or an instant. */
export function TimeZoneCaption({ date, ...textProps }) {
  return (
    <Text variant="caption" color={colors.textSecondary} {...textProps}>
      {`Shown in ${describeTimeZone(date)}`}
    </Text>
  );
}
