import { useFormik } from "formik";
import moment from "moment";
import { StyleSheet, View } from "react-native";
import { useAddSlotMutation } from "@/api/teachingApi";
import { getBookingErrorMessage } from "@/helpers/bookingErrors";
import { formatWeekdayAndDate } from "@/helpers/dates";
import {
  combineDayAndTime,
  describeTimeZone,
  formatDay,
  formatLessonTime,
  formatTime,
  getDeviceTimeZone,
} from "@/helpers/lessonTimes";
import { useServices } from "@/hooks/useServices";
import { spacing } from "@/theme";
import { BottomSheet } from "../BottomSheet";
import { Button } from "../Button";
import { IconLine } from "../IconLine";
import { MenuList } from "../MenuList";
import { Notice } from "../Notice";
import { Text } from "../Text";

function PickerRow({ label, valueText, ...pickerProps }) {
  const { DatePicker } = useServices();
  return (
    <View style={styles.row}>
      <Text variant="bodyBold">{label}</Text>
      <DatePicker
        {...pickerProps}
        label={label}
        renderButton={(openDialog) => (
          <Button
            label={valueText}
            aria-label={`${label}, ${valueText}`}
            variant="secondary"
            isCompact
            onPress={openDialog}
          />
        )}
      />
    </View>
  );
}

/** Mount it for each new slot. The server decides whether the time is free and in the future. */
export function AddSlotSheet({ initialStartAt, onAdded, onClose }) {
  const { clock } = useServices();
  const [sendSlot] = useAddSlotMutation();

  async function addSlot({ startAt }, { setStatus }) {
    const request = { startAt: startAt.toISOString(), timeZone: getDeviceTimeZone() };
    const { data: slot, error } = await sendSlot(request);
    if (error) setStatus(getBookingErrorMessage(error));
    else onAdded(slot);
  }

  const form = useFormik({ initialValues: { startAt: initialStartAt }, onSubmit: addSlot });
  const { startAt } = form.values;

  function changeStart(dayValue, timeValue) {
    form.setStatus(undefined);
    form.setFieldValue("startAt", combineDayAndTime(dayValue, timeValue));
  }

  return (
    <BottomSheet
      isVisible
      onClose={onClose}
      icon="calendar"
      title="Add a slot"
      footer={<Button label="Add slot" isLoading={form.isSubmitting} onPress={form.submitForm} />}
    >
      {form.status && <Notice icon="alert-circle" tone="danger" message={form.status} />}
      <MenuList>
        <PickerRow
          label="Date"
          mode="date"
          value={startAt}
          valueText={formatWeekdayAndDate(startAt)}
          minimumDate={moment(clock.getNow()).startOf("day").toDate()}
          onChange={(date) => changeStart(date, startAt)}
        />
        <PickerRow
          label="Start time"
          mode="time"
          value={startAt}
          valueText={formatTime(startAt)}
          onChange={(time) => changeStart(startAt, time)}
        />
      </MenuList>
      <IconLine icon="time">
        {`${formatDay(startAt)}, ${formatLessonTime(startAt)}, ${describeTimeZone(startAt)}`}
      </IconLine>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
});
