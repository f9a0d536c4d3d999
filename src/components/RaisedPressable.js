import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { springs } from "@/theme";

const OUTLINE_WIDTH = 2;

/**
 * A surface above a thick bottom border. A press moves the surface down without moving the layout.
 * `palette` is `{ fill, border }`; `style` positions the control and `contentStyle` lays out its children.
 *
 * The surface is a layer behind the content. Content with `flexGrow` would not do: in a control that
 * has no definite width, Yoga expands it to the height of the screen, although a browser does not.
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
  const outlineWidth = isOutlined ? OUTLINE_WIDTH : 0;
  const travel = depth - outlineWidth;
  const baseStyle = { top: travel, backgroundColor: palette.border, borderRadius: radius };
  const surfaceStyle = {
    bottom: travel,
    backgroundColor: palette.fill,
    borderColor: palette.border,
    borderWidth: outlineWidth,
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
      style={[styles.control, { paddingBottom: travel }, style]}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      {...pressableProps}
    >
      <View style={[StyleSheet.absoluteFill, baseStyle]} />
      <Animated.View style={[StyleSheet.absoluteFill, surfaceStyle, animatedStyle]} />
      <Animated.View style={[{ margin: outlineWidth }, contentStyle, animatedStyle]}>
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { justifyContent: "center" },
});
