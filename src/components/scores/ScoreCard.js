import { router } from "expo-router";
import { Pressable, StyleSheet, View } from "react-native";
import { joinDetails } from "@/helpers/format";
import { colors, PRESSED_OPACITY, spacing } from "@/theme";
import { PressableCard } from "../Card";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { ScoreCover } from "./ScoreCover";

const ACTION_WIDTH = 56;

/** A card that opens a score. `children` is its third line, and `action` the icon button at its right. */
export function ScoreCard({ score, statusLabel, action, children }) {
  return (
    <View>
      <PressableCard
        label={`${score.title}, ${score.composer}, ${statusLabel}`}
        onPress={() => router.navigate(`/scores/${score.id}`)}
        contentStyle={styles.content}
      >
        <ScoreCover score={score} />
        <View style={styles.text}>
          <Text variant="bodyBold">{score.title}</Text>
          <Text variant="caption" color={colors.textSecondary} numberOfLines={2}>
            {joinDetails(score.titleChinese, score.composer)}
          </Text>
          {children}
        </View>
      </PressableCard>
      <Pressable
        role="button"
        aria-label={action.label}
        onPress={action.onPress}
        style={({ pressed }) => [styles.action, pressed && styles.pressed]}
      >
        <Icon name={action.icon} size={24} color={action.color ?? colors.textSecondary} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: 10,
    paddingRight: ACTION_WIDTH - spacing.sm,
  },
  text: { flex: 1, gap: 2 },
  action: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 3,
    width: ACTION_WIDTH,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { opacity: PRESSED_OPACITY },
});
