import moment from "moment";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { formatDate, formatShortDate } from "@/helpers/dates";
import { spacing } from "@/theme";

/** Shows the dates that `weeks` cover, between buttons for the earlier and the later page. */
export function WeekPager({ weeks, hasEarlier, hasLater, onEarlier, onLater }) {
  const firstDay = formatShortDate(weeks[0].startAt);
  const lastDay = formatDate(moment(weeks.at(-1).endAt).subtract(1, "second"));
  return (
    <View style={styles.row}>
      <IconButton
        icon="arrow-back"
        label="Earlier weeks"
        isDisabled={!hasEarlier}
        onPress={onEarlier}
      />
      <Text variant="label" align="center" aria-live="polite" style={styles.dates}>
        {`${firstDay} – ${lastDay}`}
      </Text>
      <IconButton
        icon="arrow-forward"
        label="Later weeks"
        isDisabled={!hasLater}
        onPress={onLater}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  dates: { flex: 1 },
});
