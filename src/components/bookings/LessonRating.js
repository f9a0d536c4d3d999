import { Pressable, StyleSheet, View } from "react-native";
import { useRateBookingMutation } from "@/api/bookingsApi";
import { formatCount } from "@/helpers/format";
import { colors, MIN_TOUCH_SIZE, PRESSED_OPACITY, spacing } from "@/theme";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { useReportResult } from "./useReportResult";

const STAR_COUNTS = [1, 2, 3, 4, 5];

export function LessonRating({ booking }) {
  const reportResult = useReportResult();
  const [rateBooking, { originalArgs, isError }] = useRateBookingMutation();
  const currentStars = (isError ? undefined : originalArgs?.stars) ?? booking.stars ?? 0;

  async function rateLesson(stars) {
    reportResult(await rateBooking({ bookingId: booking.id, stars }), "Thank you for your rating");
  }

  return (
    <View style={styles.rating}>
      <Text variant="label">{currentStars > 0 ? "Your rating" : "How was it?"}</Text>
      <View role="radiogroup" aria-label="Rating" style={styles.stars}>
        {STAR_COUNTS.map((stars) => (
          <Pressable
            key={stars}
            role="radio"
            aria-label={formatCount(stars, "star")}
            aria-checked={stars === currentStars}
            onPress={() => rateLesson(stars)}
            style={({ pressed }) => [styles.star, pressed && styles.pressed]}
          >
            <Icon
              name={stars <= currentStars ? "star" : "star-outline"}
              size={28}
              color={colors.accent.border}
            />
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rating: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  stars: { flexDirection: "row" },
  star: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { opacity: PRESSED_OPACITY },
});
