import { StyleSheet, View } from "react-native";
import { DEFAULT_A4_HZ } from "@/audio/tunings";
import { colors, spacing } from "@/theme";
import { Card } from "../Card";
import { IconButton } from "../IconButton";
import { Text } from "../Text";

// Under half a semitone either way, so that the nearest string is still the one being tuned.
const MIN_A4_HZ = 430;
const MAX_A4_HZ = 450;

export function PitchStandardCard({ a4Hz, onChange }) {
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text aria-live="polite" variant="bodyBold">
          A4 = {a4Hz} Hz
        </Text>
        <Text variant="caption" color={colors.textSecondary}>
          {a4Hz === DEFAULT_A4_HZ ? "Standard pitch" : `Standard pitch is ${DEFAULT_A4_HZ} Hz`}
        </Text>
      </View>
      <IconButton
        icon="remove"
        label="Lower A4 by 1 Hz"
        isDisabled={a4Hz <= MIN_A4_HZ}
        onPress={() => onChange(a4Hz - 1)}
      />
      <IconButton
        icon="add"
        label="Raise A4 by 1 Hz"
        isDisabled={a4Hz >= MAX_A4_HZ}
        onPress={() => onChange(a4Hz + 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flex: 1 },
});
