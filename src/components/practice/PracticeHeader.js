import { useEffect, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { formatDuration } from "@/helpers/format";
import { colors, MIN_TOUCH_SIZE, PRESSED_OPACITY, spacing } from "@/theme";

const REFRESH_INTERVAL_MS = 200;

/** The only part of Practice that renders each second. */
function PracticeTimer({ title, session }) {
  const { stopwatch } = session;
  const [elapsedSec, setElapsedSec] = useState(0);
  const isPaused = session.phase === "paused";
  const elapsedText = formatDuration(elapsedSec);
  const caption = isPaused ? "Timer paused" : title;

  useEffect(() => {
    const refreshTime = () => setElapsedSec(Math.floor(stopwatch.getElapsedSec()));
    const intervalId = setInterval(refreshTime, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [stopwatch]);

  return (
    <Pressable
      role="button"
      aria-label={`${isPaused ? "Resume" : "Pause"} timer: ${elapsedText} ${caption}`}
      onPress={isPaused ? session.resumeTimer : session.pauseTimer}
      style={({ pressed }) => [styles.timer, pressed && styles.pressed]}
    >
      <View style={styles.time}>
        <Text variant="heading" maxFontSizeMultiplier={1.3} style={styles.digits}>
          {elapsedText}
        </Text>
        <Icon
          name={isPaused ? "play-circle" : "pause-circle-outline"}
          color={colors.primary.fill}
        />
      </View>
      <Text
        variant={isPaused ? "captionBold" : "caption"}
        color={isPaused ? colors.accent.onTint : colors.textSecondary}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {caption}
      </Text>
    </Pressable>
  );
}

export function PracticeHeader({ title, session }) {
  return (
    <View style={styles.header}>
      <IconButton icon="close" label="Leave practice" onPress={session.requestExit} />
      <PracticeTimer title={title} session={session} />
      <Button isCompact label="Finish" onPress={session.finishSession} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  timer: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  pressed: { opacity: PRESSED_OPACITY },
  time: { flexDirection: "row", alignItems: "center", gap: 6 },
  digits: { fontVariant: ["tabular-nums"] },
});
