import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/theme";
import { BannerCard } from "../Card";
import { Text } from "../Text";
import { TeacherPhoto } from "./TeacherPhoto";

/** A teacher's photo, name and school. `facts` follows the school, and `children` span the card. */
export function TeacherBanner({ name, school, photoUrl, photoSize = 76, facts, children }) {
  return (
    <BannerCard style={styles.banner}>
      <View style={styles.identity}>
        <TeacherPhoto photoUrl={photoUrl} size={photoSize} />
        <View style={styles.text}>
          <Text role="heading" variant="heading" color={colors.bannerText}>
            {name}
          </Text>
          {Boolean(school) && (
            <Text
              variant="bodySmall"
              color={colors.bannerTextSecondary}
              maxFontSizeMultiplier={1.5}
            >
              {school}
            </Text>
          )}
          {facts}
        </View>
      </View>
      {children}
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md },
  identity: { flexDirection: "row", alignItems: "center", gap: 14 },
  text: { flex: 1, gap: 2 },
});
