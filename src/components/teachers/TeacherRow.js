import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { formatUpcomingTime } from "@/helpers/lessonTimes";
import { colors, spacing } from "@/theme";
import { PressableCard } from "../Card";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { describeRatingAndPrice, RatingAndPrice, SpecialityTags } from "./TeacherFacts";
import { TeacherPhoto } from "./TeacherPhoto";

export function TeacherRow({ teacher, today }) {
  const { id, displayName, school, specialities, photoUrl, nextSlotAt } = teacher;
  const availability = nextSlotAt
    ? `Next free ${formatUpcomingTime(nextSlotAt, today)}`
    : "No open times yet";
  const availabilityColor = nextSlotAt ? colors.primary.onTint : colors.textSecondary;
  const labelParts = [displayName, school, describeRatingAndPrice(teacher), ...specialities];

  return (
    <PressableCard
      label={[...labelParts, availability].join(", ")}
      onPress={() => router.navigate(`/teachers/${id}`)}
      contentStyle={styles.card}
    >
      <View style={styles.identity}>
        <TeacherPhoto photoUrl={photoUrl} size={68} />
        <View style={styles.text}>
          <Text variant="section">{displayName}</Text>
          <Text variant="caption" color={colors.textSecondary} numberOfLines={2}>
            {school}
          </Text>
          <RatingAndPrice teacher={teacher} />
        </View>
      </View>
      <SpecialityTags specialities={specialities} />
      <View style={styles.availability}>
        <Icon name="calendar-outline" size={16} color={availabilityColor} />
        <Text variant="captionBold" color={availabilityColor} style={styles.text}>
          {availability}
        </Text>
        <Icon name="chevron-forward" size={18} color={colors.textSecondary} />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  text: { flex: 1, gap: 2 },
  availability: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
