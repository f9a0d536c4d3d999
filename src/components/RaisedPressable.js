import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { springs } from "@/theme";

const OUTLINE_WIDTH = 2;

/**
 * A surface above a thick bottom border. A press moves the surface down without moving the layout.
 * `palette` is `{ fill, border }`; `style` positions the control and `contentStyle` lays out its children.
 */
export function RaisedPressable({
  palette,
  radius,
  depth = 5,
  isOutlined = false,
  style,
  contentStyle,
  onPressIn,
  onPressOut,
  children,
  ...pressableProps
}) {
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const travel = isOutlined ? depth - OUTLINE_WIDTH : depth;
  const surfaceStyle = {
    backgroundColor: palette.fill,
    borderColor: palette.border,
    borderWidth: isOutlined ? OUTLINE_WIDTH : 0,
    borderRadius: radius,
  };

  function handlePressIn(event) {
    offset.set(travel);
    onPressIn?.(event);
  }

  function handlePressOut(event) {
    offset.set(withSpring(0, springs.release));
    onPressOut?.(event);
  }

  return (
    <Pressable
      role="button"
      style={[{ paddingBottom: travel }, style]}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      {...pressableProps}
    >
      <View
        style={[
          styles.base,
          { top: travel, backgroundColor: palette.border, borderRadius: radius },
        ]}
      />
      <Animated.View style={[styles.surface, surfaceStyle, contentStyle, animatedStyle]}>
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  base: { position: "absolute", left: 0, right: 0, bottom: 0 },
  surface: { flexGrow: 1 },
});
