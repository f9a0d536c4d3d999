import { router } from "expo-router";
import { FormikProvider, useFormik } from "formik";
import { useDispatch } from "react-redux";
import { object, string } from "yup";
import { Dialog } from "@/components/Dialog";
import { FormField } from "@/components/FormField";
import { getErrorMessage } from "@/helpers/errorMessages";
import { useToast } from "@/hooks/useToast";
import { deleteAccount } from "@/store/sessionThunks";

const PASSWORD_SCHEMA = object({ password: string().required("Enter your password.") });
const ERROR_MESSAGES = {
  wrong_password:
    "That password isn’t right. If you’ve forgotten it, sign out and reset it on the sign-in page.",
  rate_limited: "That was a lot of tries. Try again in 15 minutes.",
};

/** Asks for the password, then deletes the account. */
export function DeletionDialog({ login, onClose }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const form = useFormik({
    initialValues: { password: "" },
    validationSchema: PASSWORD_SCHEMA,
    // Validation on blur would erase the server's refusal.
    validateOnBlur: false,
    async onSubmit({ password }, { setFieldError }) {
      const error = await dispatch(deleteAccount(password));
      if (error) {
        setFieldError("password", getErrorMessage(error, ERROR_MESSAGES));
        return;
      }
      showToast("Your account has been deleted", "success");
      router.dismissTo("/me");
    },
  });

  return (
    <Dialog
      isVisible
      onClose={onClose}
      icon="trash"
      tone="danger"
      title="Delete for good?"
      message={`Enter the password for ${login}.`}
      primaryAction={{
        label: "Delete account",
        isLoading: form.isSubmitting,
        onPress: form.submitForm,
      }}
      secondaryAction={{
        label: "Keep my account",
        isDisabled: form.isSubmitting,
        onPress: onClose,
      }}
    >
      <FormikProvider value={form}>
        <FormField
          name="password"
          label="Password"
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          autoCorrect={false}
        />
      </FormikProvider>
    </Dialog>
  );
}
