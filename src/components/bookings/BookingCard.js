import moment from "moment";
import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { formatWeekday } from "@/helpers/dates";
import { formatDay, formatLessonTime } from "@/helpers/lessonTimes";
import { formatPrice } from "@/helpers/prices";
import { colors, radii, spacing } from "@/theme";
import { Card } from "../Card";
import { IconLine } from "../IconLine";
import { Text } from "../Text";
import { describeCharge, describeRefund, describeStatus } from "./bookingStatus";
import { StatusBadge } from "./StatusBadge";

function DateTile({ startAt, isActive }) {
  const color = isActive ? colors.bannerText : colors.textSecondary;
  const textProps = { color, maxFontSizeMultiplier: 1.3 };
  return (
    <View aria-hidden style={[styles.tile, isActive && styles.activeTile]}>
      <Text variant="captionBold" {...textProps}>
        {formatWeekday(startAt)}
      </Text>
      <Text variant="heading" {...textProps}>
        {moment(startAt).date()}
      </Text>
      <Text variant="captionBold" {...textProps}>
        {moment(startAt).format("MMM")}
      </Text>
    </View>
  );
}

function Quotation({ title, text }) {
  return (
    <View accessible style={styles.quotation}>
      <Text variant="captionBold" color={colors.textSecondary}>
        {title}
      </Text>
      <Text variant="bodySmall">{text}</Text>
    </View>
  );
}

/** A booking as the participant with `viewerRole` sees it. `children` are its actions. */
export function BookingCard({ booking, viewerRole, children }) {
  const { state, startAt, note, cancellationReason } = booking;
  const isLearner = viewerRole === "learner";
  const name = isLearner ? booking.teacherName : booking.learnerName;
  const status = describeStatus(booking, viewerRole);
  const timeAndPrice = `${formatLessonTime(startAt)} · ${formatPrice(booking)}`;
  const charge = state === "payment_failed" ? describeCharge(booking) : describeRefund(booking);

  return (
    <Card style={styles.card}>
      <View
        accessible
        role="group"
        aria-label={[name, formatDay(startAt), timeAndPrice, status.label].join(", ")}
        style={styles.summary}
      >
        <DateTile startAt={startAt} isActive={state === "confirmed"} />
        <View style={styles.text}>
          <Text variant="section">{name}</Text>
          <Text variant="bodySmall" color={colors.textSecondary}>
            {timeAndPrice}
          </Text>
          <StatusBadge {...status} />
        </View>
      </View>
      {Boolean(note) && (
        <Quotation title={isLearner ? "Your note" : "Learner’s note"} text={note} />
      )}
      {Boolean(cancellationReason) && <Quotation title="Reason" text={cancellationReason} />}
      {isLearner && charge && (
        <IconLine icon={charge.icon} tone={charge.tone}>
          {charge.message}
        </IconLine>
      )}
      {children}
    </Card>
  );
}

/** Shares a row among its buttons, and wraps when they do not fit. */
export function ActionRow({ children }) {
  return (
    <View style={styles.actions}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={styles.action}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  summary: { flexDirection: "row", alignItems: "flex-start", gap: spacing.md },
  text: { flex: 1, gap: 3 },
  tile: {
    minWidth: 62,
    alignItems: "center",
    padding: 6,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  activeTile: { backgroundColor: colors.bannerBackground },
  quotation: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: "100%" },
});
