import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDeleteSlotMutation } from "@/api/teachingApi";
import { formatDayAndTime, formatLessonTime, formatTime } from "@/helpers/lessonTimes";
import { colors, spacing } from "@/theme";
import { useReportResult } from "../bookings/useReportResult";
import { Dialog } from "../Dialog";
import { IconButton } from "../IconButton";
import { IconTile } from "../IconTile";
import { Text } from "../Text";

const SLOT_STATES = {
  open: { icon: "time", tone: "primary", label: "Open" },
  held: { icon: "hourglass", tone: "accent", label: "A learner is booking this" },
  booked: { icon: "person", tone: "info", label: "Booked" },
};

export function OwnSlotRow({ slot }) {
  const reportResult = useReportResult();
  const [isAsking, setIsAsking] = useState(false);
  const [sendDeletion, { isLoading }] = useDeleteSlotMutation();
  const { icon, tone, label } = SLOT_STATES[slot.state];
  const closeDialog = () => setIsAsking(false);

  async function deleteSlot() {
    const result = await sendDeletion(slot.id);
    closeDialog();
    reportResult(result, "Slot deleted");
  }

  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View accessible style={styles.text}>
        <Text variant="bodyBold">{formatLessonTime(slot.startAt)}</Text>
        <Text variant="caption" color={colors.textSecondary}>
          {slot.learnerName ? `${label} by ${slot.learnerName}` : label}
        </Text>
      </View>
      {slot.state === "open" && (
        <IconButton
          icon="trash-outline"
          label={`Delete the ${formatTime(slot.startAt)} slot`}
          color={colors.danger.fill}
          onPress={() => setIsAsking(true)}
        />
      )}
      <Dialog
        isVisible={isAsking}
        onClose={closeDialog}
        icon="trash"
        tone="danger"
        title="Delete this slot?"
        message={`Learners will no longer see ${formatDayAndTime(slot.startAt)}.`}
        primaryAction={{ label: "Delete slot", isLoading, onPress: deleteSlot }}
        secondaryAction={{ label: "Keep slot", onPress: closeDialog }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
