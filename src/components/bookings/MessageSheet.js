import { FormikProvider, useFormik } from "formik";
import { object, string } from "yup";
import { getBookingErrorMessage } from "@/helpers/bookingErrors";
import { useToast } from "@/hooks/useToast";
import { colors } from "@/theme";
import { BottomSheet } from "../BottomSheet";
import { Button } from "../Button";
import { FormField } from "../FormField";
import { Notice } from "../Notice";
import { Text } from "../Text";

/**
 * A sheet that sends one required text, which it keeps when it is closed or the request fails.
 * `field` is `{ label, maxLength, requiredMessage }`; `onSend(text)` resolves to `{ error }`.
 */
export function MessageSheet({
  description,
  field: { label, maxLength, requiredMessage },
  sendAction,
  successMessage,
  onSend,
  ...sheetProps
}) {
  const showToast = useToast();

  async function sendText({ text }, { setStatus, resetForm }) {
    const { error } = await onSend(text.trim());
    if (error) {
      setStatus(getBookingErrorMessage(error));
      return;
    }
    resetForm();
    sheetProps.onClose();
    showToast(successMessage, "success");
  }

  const form = useFormik({
    initialValues: { text: "" },
    validationSchema: object({ text: string().trim().required(requiredMessage) }),
    onSubmit: sendText,
  });

  return (
    <BottomSheet
      {...sheetProps}
      footer={<Button {...sendAction} isLoading={form.isSubmitting} onPress={form.submitForm} />}
    >
      <Text color={colors.textSecondary}>{description}</Text>
      <FormikProvider value={form}>
        <FormField
          name="text"
          label={label}
          hint={`${form.values.text.length} of ${maxLength} characters`}
          maxLength={maxLength}
          multiline
        />
      </FormikProvider>
      {form.status && <Notice icon="alert-circle" tone="danger" message={form.status} />}
    </BottomSheet>
  );
}
