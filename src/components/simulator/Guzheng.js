import { useMemo, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { createBoardLayout } from "@/helpers/boardLayout";
import { useSampler } from "@/hooks/useSampler";
import { colors, spacing } from "@/theme";
import { instrumentColors } from "@/theme/instrument";
import { Button } from "../Button";
import { Card } from "../Card";
import { Text } from "../Text";
import { PlayableStrings } from "./PlayableStrings";
import { Soundboard } from "./Soundboard";
import { StringLabels } from "./StringLabels";

function SoundStatus({ hasFailed, onRetry }) {
  return (
    <View style={styles.statusLayer}>
      <Card aria-live="polite" style={styles.statusCard}>
        {!hasFailed && <ActivityIndicator aria-hidden color={colors.primary.fill} />}
        <Text variant="label" align="center">
          {hasFailed ? "The sounds didn’t load" : "Getting the strings ready"}
        </Text>
        {hasFailed && <Button isCompact label="Try again" icon="refresh" onPress={onRetry} />}
      </Card>
    </View>
  );
}

/** The instrument, filling its parent. The strings stay above `bottomInset`. */
export function Guzheng({ tuningKey, bottomInset }) {
  const { sampler, error, retry } = useSampler();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const layout = useMemo(
    () => (height > 0 ? createBoardLayout({ width, height, key: tuningKey, bottomInset }) : null),
    [width, height, tuningKey, bottomInset],
  );

  return (
    <View style={styles.instrument}>
      <View
        testID="soundboard"
        style={styles.board}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        {layout && <Soundboard layout={layout} />}
        {layout && sampler && (
          <PlayableStrings sampler={sampler} layout={layout} tuningKey={tuningKey} />
        )}
        {!sampler && <SoundStatus hasFailed={Boolean(error)} onRetry={retry} />}
      </View>
      <View aria-hidden style={styles.labels}>
        {layout && <StringLabels tuningKey={tuningKey} layout={layout} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  instrument: {
    flex: 1,
    flexDirection: "row",
    borderLeftWidth: 3,
    borderLeftColor: instrumentColors.inlay,
  },
  board: { flex: 1, overflow: "hidden", backgroundColor: instrumentColors.woodEdge },
  labels: { width: 62, borderLeftWidth: 6, borderLeftColor: instrumentColors.nut },
  statusLayer: { flex: 1, alignItems: "center", justifyContent: "center", padding: spacing.md },
  statusCard: { gap: spacing.sm, padding: spacing.lg },
});
