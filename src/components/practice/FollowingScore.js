import { useState } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue } from "react-native-reanimated";
import { formatPageLabel, PageImage } from "@/components/scores/PageImage";
import { Text } from "@/components/Text";
import { colors, spacing } from "@/theme";
import { formatBar } from "./barLabels";
import { layOutScore } from "./scoreLayout";
import { useScoreScroll } from "./useScoreScroll";

const HIGHLIGHT_RADIUS = 10;

/** Fills the bar being played. At rest and during the count-in it outlines the start bar. */
function BarCursor({ barRects, position, startBarIndex }) {
  const barIndex = useDerivedValue(() => position.get()?.barIndex ?? startBarIndex);
  const isSounding = useDerivedValue(() => position.get()?.isCountIn === false);
  const cursorStyle = useAnimatedStyle(() => {
    const { left, top, width, height } = barRects[barIndex.get()];
    return {
      width,
      height,
      transform: [{ translateX: left }, { translateY: top }],
      backgroundColor: `${colors.accent.fill}${isSounding.get() ? "59" : "00"}`,
    };
  });

  return <Animated.View aria-hidden testID="bar-cursor" style={[styles.cursor, cursorStyle]} />;
}

function ScorePages({
  score,
  pageUris,
  viewport,
  position,
  startBarIndex,
  markedRange,
  onPressBar,
}) {
  const { bars } = score.playback;
  const { width, height, pageRects, barRects } = layOutScore(score, viewport);
  const scrollProps = useScoreScroll({
    bars,
    barRects,
    loop: markedRange,
    viewportHeight: viewport.height,
    position,
    startBarIndex,
  });
  const isMarked = (barIndex) =>
    barIndex >= markedRange?.firstBarIndex && barIndex <= markedRange.lastBarIndex;

  return (
    <ScrollView testID="score-scroll" contentContainerStyle={styles.content} {...scrollProps}>
      <View style={{ width, height }}>
        {pageRects.map((rect, pageIndex) => (
          <PageImage
            key={pageIndex}
            uri={pageUris[pageIndex]}
            label={formatPageLabel(score, pageIndex)}
            style={{ width, height: rect.height }}
          />
        ))}
        {barRects.map((rect, barIndex) => (
          <Pressable
            key={barIndex}
            role="button"
            aria-label={`${formatBar(bars[barIndex])}${isMarked(barIndex) ? ", in the loop" : ""}`}
            onPress={() => onPressBar(barIndex)}
            style={({ pressed }) => [
              styles.bar,
              rect,
              isMarked(barIndex) && styles.marked,
              pressed && styles.pressed,
            ]}
          />
        ))}
        <BarCursor barRects={barRects} position={position} startBarIndex={startBarIndex} />
      </View>
      <Text variant="caption" color={colors.textSecondary} align="center">
        Tap any bar to start from there
      </Text>
    </ScrollView>
  );
}

/**
 * An engraved score that follows `position`, a shared value. `markedRange` is the loop, as
 * `{ firstBarIndex, lastBarIndex }`, or null.
 */
export function FollowingScore(props) {
  const [viewport, setViewport] = useState(null);
  return (
    <View
      testID="score-viewport"
      style={styles.viewport}
      onLayout={(event) => setViewport(event.nativeEvent.layout)}
    >
      {viewport?.height > 0 && <ScorePages viewport={viewport} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { alignItems: "center", paddingBottom: spacing.md },
  bar: { position: "absolute" },
  // Multiplying tints the paper and leaves the notes dark.
  marked: {
    mixBlendMode: "multiply",
    backgroundColor: `${colors.accent.fill}24`,
    borderBottomWidth: 2,
    borderBottomColor: colors.accent.fill,
  },
  pressed: { backgroundColor: `${colors.primary.fill}24`, borderRadius: HIGHLIGHT_RADIUS },
  cursor: {
    mixBlendMode: "multiply",
    position: "absolute",
    top: 0,
    left: 0,
    borderRadius: HIGHLIGHT_RADIUS,
    borderWidth: 2,
    borderColor: colors.accent.fill,
    pointerEvents: "none",
  },
});
