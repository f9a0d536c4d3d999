import { StyleSheet, View } from "react-native";
import { formatPrice } from "@/helpers/prices";
import { colors, spacing } from "@/theme";
import { Button } from "../Button";
import { Card } from "../Card";
import { Text } from "../Text";

/** The total beside the Pay button, fixed under the scrolling details. */
export function CheckoutBar({ lesson, isLoading, onPay }) {
  return (
    <Card style={styles.bar}>
      <View accessible style={styles.total}>
        <Text variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={1.3}>
          {`Total in ${lesson.currency}`}
        </Text>
        <Text variant="heading" maxFontSizeMultiplier={1.3}>
          {formatPrice(lesson)}
        </Text>
      </View>
      <Button
        label="Pay"
        icon="lock-closed"
        isLoading={isLoading}
        onPress={onPay}
        style={styles.pay}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.sm },
  total: { flexGrow: 1, paddingLeft: spacing.sm },
  pay: { flexGrow: 2 },
});
