import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, contentColumn, spacing } from "@/theme";
import { useBottomInset } from "./navigation/useBottomInset";

/**
 * The frame of a screen: safe area, keyboard avoidance, a fixed `header` and `footer`, and a body
 * that scrolls clear of the tab bar. With `isScrollable={false}` the body is unpadded and fills the
 * screen; a list inside it takes its padding from `useContentPadding()`.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isFullWidth = false,
  refreshControl,
  children,
}) {
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentPadding = useContentPadding();
  const column = !isFullWidth && contentColumn;
  const safeArea = {
    paddingTop: insets.top + spacing.sm,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, safeArea]}>
      {header && <View style={[styles.header, column]}>{header}</View>}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            column,
            contentPadding,
            footer && styles.aboveFooter,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, column]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, contentColumn, { paddingBottom: bottomInset + spacing.md }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** Returns the padding that keeps scrolling content clear of the edges, tab bar and home bar. */
export function useContentPadding() {
  return { paddingHorizontal: spacing.lg, paddingBottom: useBottomInset() + spacing.lg };
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  aboveFooter: { paddingBottom: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
