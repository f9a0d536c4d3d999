import { useRef } from "react";
import { useAnimatedReaction, useReducedMotion } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { getFollowOffset, isBarEnding } from "./scoreLayout";

/** Returns ScrollView props that keep the bar being played, or else the start bar, in view. */
export function useScoreScroll({ bars, barRects, loop, viewportHeight, position, startBarIndex }) {
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const isReducedMotion = useReducedMotion();

  function followCursor(cursor, animated = !isReducedMotion) {
    const scrollOffset = scrollOffsetRef.current;
    const y = getFollowOffset({ bars, barRects, cursor, loop, scrollOffset, viewportHeight });
    if (y !== scrollOffset) scrollViewRef.current?.scrollTo({ y, animated });
  }

  useAnimatedReaction(
    () => {
      const current = position.get();
      if (!current) return null;
      const { barIndex, nextBarIndex } = current;
      return { barIndex, nextBarIndex, isEnding: isBarEnding(current) };
    },
    (cursor, previous) => {
      const isUnchanged =
        cursor?.barIndex === previous?.barIndex &&
        cursor?.nextBarIndex === previous?.nextBarIndex &&
        cursor?.isEnding === previous?.isEnding;
      if (cursor && !isUnchanged) scheduleOnRN(followCursor, cursor);
    },
  );

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 32,
    onScroll(event) {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
    // Runs when the score is first laid out, and again after a rotation.
    onContentSizeChange() {
      const barIndex = position.get()?.barIndex ?? startBarIndex;
      followCursor({ barIndex, nextBarIndex: null, isEnding: false }, false);
    },
  };
}
