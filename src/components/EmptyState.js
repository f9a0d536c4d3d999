import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/theme";
import { Button } from "./Button";
import { LandscapeIllustration } from "./illustrations/LandscapeIllustration";
import { Text } from "./Text";

/** `scene` and `icon` choose the illustration. `action` is Button props. */
export function EmptyState({ scene, icon, title, message, action, children }) {
  return (
    <View style={styles.state}>
      <LandscapeIllustration scene={scene} icon={icon} />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color={colors.textSecondary} align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="secondary" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
  title: { marginTop: spacing.sm },
  message: { maxWidth: 340 },
  action: { minWidth: 190, maxWidth: "100%", marginTop: spacing.sm },
});
