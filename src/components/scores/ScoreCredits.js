import { StyleSheet } from "react-native";
import { colors, spacing } from "@/theme";
import { Card } from "../Card";
import { Text } from "../Text";

export function ScoreCredits({ score }) {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="section">
        About this score
      </Text>
      {score.description !== "" && <Text variant="bodySmall">{score.description}</Text>}
      <Text variant="caption" color={colors.textSecondary}>
        Source: {score.source}
      </Text>
      <Text variant="caption" color={colors.textSecondary}>
        Licence: {score.licence}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg },
});
