import { useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, contentColumn, radii, spacing, springs } from "@/theme";
import { IconButton } from "./IconButton";
import { IconTile } from "./IconTile";
import { ModalFrame } from "./ModalFrame";
import { Text } from "./Text";

const ENTRY_OFFSET = 120;

/** A sheet with a title and a close button. `children` scroll above the fixed `footer`. */
export function BottomSheet({ isVisible, onClose, icon, tone, title, footer, children }) {
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withSpring(isVisible ? 0 : ENTRY_OFFSET, springs.sheet));
  }, [isVisible, offset]);

  return (
    <ModalFrame label={title} isVisible={isVisible} onClose={onClose} style={styles.frame}>
      <Animated.View
        onAccessibilityEscape={onClose}
        style={[
          styles.sheet,
          { marginTop: insets.top + spacing.lg, paddingBottom: insets.bottom },
          animatedStyle,
        ]}
      >
        <View style={styles.header}>
          {icon && <IconTile icon={icon} tone={tone} size={44} />}
          <Text role="heading" variant="heading" maxFontSizeMultiplier={1.3} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: "flex-end" },
  sheet: {
    ...contentColumn,
    flexShrink: 1,
    backgroundColor: colors.background,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.lg },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
