import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/theme";
import { Button } from "../Button";
import { Icon } from "../Icon";
import { Notice } from "../Notice";
import { Text } from "../Text";

/** Says whether the lessons will open without a connection. `caching` comes from useLessons. */
export function CachingStatus({ caching }) {
  if (caching.isUninitialized) return null;
  if (caching.isError && !caching.isFetching) {
    return (
      <>
        <Notice message="Some lessons aren’t saved for offline yet. Check your connection and free space." />
        <Button
          label="Try saving again"
          variant="secondary"
          isCompact
          onPress={() => caching.refetch()}
        />
      </>
    );
  }
  return (
    <View style={styles.status}>
      <Icon
        name={caching.isFetching ? "cloud-download-outline" : "cloud-done-outline"}
        size={18}
        color={colors.textSecondary}
      />
      <Text variant="caption" color={colors.textSecondary} style={styles.text}>
        {caching.isFetching ? "Saving lessons for offline…" : "All lessons are saved for offline"}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: spacing.sm },
  text: { flexShrink: 1 },
});
