import { useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { colors, MIN_TOUCH_SIZE, PRESSED_OPACITY } from "@/theme";
import { Text } from "../Text";

const COLLAPSED_LINE_COUNT = 3;
const TOGGLE_OVERLAP = MIN_TOUCH_SIZE / 2;

/** Shows three lines until it is opened. A hidden, unclipped copy tells whether there are more. */
export function Biography({ text }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const [fullHeight, setFullHeight] = useState(0);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const toggleLabel = isExpanded ? "Show less" : "Read more";

  return (
    <View style={styles.biography}>
      <View aria-hidden style={styles.hiddenCopy}>
        <Text onLayout={({ nativeEvent }) => setFullHeight(nativeEvent.layout.height)}>{text}</Text>
      </View>
      <Text
        color={colors.textSecondary}
        numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
        onLayout={({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height)}
      >
        {text}
      </Text>
      {(isExpanded || fullHeight > visibleHeight + 1) && (
        <Pressable
          role="button"
          aria-label={toggleLabel}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={({ pressed }) => [styles.toggle, pressed && styles.pressed]}
        >
          <Text variant="bodyBold" color={colors.primary.onTint}>
            {toggleLabel}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  biography: { marginHorizontal: 2, overflow: "hidden" },
  hiddenCopy: { position: "absolute", left: 0, right: 0, opacity: 0, pointerEvents: "none" },
  // The target extends over the last line of text, to be 44 points high without adding a gap.
  toggle: { alignSelf: "flex-start", marginTop: -TOGGLE_OVERLAP, paddingTop: TOGGLE_OVERLAP },
  pressed: { opacity: PRESSED_OPACITY },
});
