import { Pressable, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { colors, MIN_TOUCH_SIZE, PRESSED_OPACITY, spacing } from "@/theme";
import { describePreset } from "./PresetNameDialog";

export function PresetRow({ preset, onApply, onRename, onDelete }) {
  const description = describePreset(preset);
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={`Use ${preset.name}, ${description}`}
        onPress={onApply}
        style={({ pressed }) => [styles.summary, pressed && styles.pressed]}
      >
        <Text variant="bodyBold">{preset.name}</Text>
        <Text variant="caption" color={colors.textSecondary}>
          {description}
        </Text>
      </Pressable>
      <IconButton icon="create-outline" label={`Rename ${preset.name}`} onPress={onRename} />
      <IconButton
        icon="trash-outline"
        color={colors.danger.fill}
        label={`Delete ${preset.name}`}
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingVertical: spacing.md },
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  pressed: { opacity: PRESSED_OPACITY },
});
