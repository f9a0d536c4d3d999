import { StyleSheet, View } from "react-native";
import { colors } from "@/theme";
import { DIFFICULTY_OPTIONS } from "./scoreFilters";

export function DifficultyMeter({ difficulty }) {
  return (
    <View aria-hidden style={styles.meter}>
      {DIFFICULTY_OPTIONS.map(({ value: level }) => (
        <View
          key={level}
          style={[styles.bar, { height: 5 + level * 2 }, level <= difficulty && styles.filled]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: "row", alignItems: "flex-end", gap: 3 },
  bar: { width: 5, borderRadius: 3, backgroundColor: colors.border },
  filled: { backgroundColor: colors.primary.fill },
});
