import { StyleSheet, View } from "react-native";
import { spacing } from "@/theme";
import { Card } from "../Card";
import { Skeleton, SkeletonBlock } from "../Skeleton";

export function ScoreListSkeleton({ rowCount = 6 }) {
  return (
    <Skeleton label="Loading scores" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <SkeletonBlock width={64} height={64} radius={16} />
          <View style={styles.lines}>
            <SkeletonBlock width="70%" height={16} />
            <SkeletonBlock width="50%" height={11} />
            <SkeletonBlock width="40%" height={11} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: 10 },
  lines: { flex: 1, gap: spacing.sm },
});
