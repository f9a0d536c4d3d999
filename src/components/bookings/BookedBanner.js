import { StyleSheet, View } from "react-native";
import { formatDayAndTime } from "@/helpers/lessonTimes";
import { colors, spacing } from "@/theme";
import { BannerCard } from "../Card";
import { IconTile } from "../IconTile";
import { Text } from "../Text";

export function BookedBanner({ booking }) {
  return (
    <BannerCard accessible role="alert" style={styles.banner}>
      <IconTile icon="checkmark-circle" size={56} />
      <View style={styles.text}>
        <Text variant="heading" color={colors.bannerText}>
          You’re booked!
        </Text>
        <Text variant="bodySmall" color={colors.bannerTextSecondary}>
          {`${formatDayAndTime(booking.startAt)} with ${booking.teacherName}`}
        </Text>
      </View>
    </BannerCard>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1 },
});
