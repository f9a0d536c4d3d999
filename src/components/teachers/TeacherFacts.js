import { StyleSheet, View } from "react-native";
import { formatCount } from "@/helpers/format";
import { LESSON_DURATION_MIN } from "@/helpers/lessonTimes";
import { formatPrice } from "@/helpers/prices";
import { colors, radii, spacing } from "@/theme";
import { Icon } from "../Icon";
import { Text } from "../Text";

/** Returns the rating and price as a sentence for screen readers. */
export function describeRatingAndPrice(teacher) {
  const { rating, ratingCount } = teacher;
  const ratingText =
    ratingCount === 0
      ? "New teacher"
      : `${rating.toFixed(1)} stars from ${formatCount(ratingCount, "rating")}`;
  return `${ratingText}, ${formatPrice(teacher)} for ${LESSON_DURATION_MIN} minutes`;
}

export function RatingAndPrice({ teacher, isOnBanner = false }) {
  const { rating, ratingCount } = teacher;
  const color = isOnBanner ? colors.bannerText : colors.textPrimary;
  return (
    <View accessible role="group" aria-label={describeRatingAndPrice(teacher)} style={styles.facts}>
      <View style={styles.rating}>
        <Icon
          name="star"
          size={16}
          color={isOnBanner ? colors.accent.fill : colors.accent.border}
        />
        <Text variant="label" color={color}>
          {ratingCount === 0 ? "New" : `${rating.toFixed(1)} (${ratingCount})`}
        </Text>
      </View>
      <Text variant="label" color={color}>
        {`${formatPrice(teacher)} / ${LESSON_DURATION_MIN} min`}
      </Text>
    </View>
  );
}

export function SpecialityTags({ specialities, isOnBanner = false }) {
  return (
    <View style={styles.tags}>
      {specialities.map((speciality) => (
        <View key={speciality} style={[styles.tag, isOnBanner && styles.bannerTag]}>
          <Text variant="captionBold" color={isOnBanner ? colors.bannerText : colors.textSecondary}>
            {speciality}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.md },
  rating: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  tag: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
  bannerTag: { paddingVertical: 6, backgroundColor: colors.bannerControl },
});
