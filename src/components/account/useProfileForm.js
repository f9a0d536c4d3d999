import { useFormik } from "formik";
import { useDispatch } from "react-redux";
import { object, string } from "yup";
import { getErrorMessage } from "@/helpers/errorMessages";
import { useServices } from "@/hooks/useServices";
import { useToast } from "@/hooks/useToast";
import { updateProfile } from "@/store/profileThunks";

const EARLIEST_BIRTH_YEAR = 1900;
const NAME_MESSAGE = "Enter a name of 1 to 40 characters.";
const ERROR_MESSAGES = {
  mail_unavailable: "We couldn’t send the e-mail that confirms this. Please try again in a moment.",
  rate_limited: "We’ve sent several e-mails already. Please try again in an hour.",
};

function createProfileSchema(currentYear) {
  const yearMessage = `Enter a year from ${EARLIEST_BIRTH_YEAR} to ${currentYear}.`;
  return object({
    displayName: string()
      .trim()
      .required(NAME_MESSAGE)
      .test("length", NAME_MESSAGE, (name = "") => [...name].length <= 40),
    birthYear: string()
      .transform((text) => text.normalize("NFKC").trim())
      .required(yearMessage)
      .matches(/^\d{4}$/, yearMessage)
      .test("range", yearMessage, (year) => year >= EARLIEST_BIRTH_YEAR && year <= currentYear),
  });
}

function getFormValues({ displayName, birthYear }) {
  return { displayName, birthYear: String(birthYear) };
}

/** Returns the formik state of the profile form. A failed save puts its sentence in `status`. */
export function useProfileForm(user) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const validationSchema = createProfileSchema(useServices().clock.getNow().getFullYear());

  async function saveProfile(values, { setStatus, resetForm }) {
    const { displayName, birthYear } = validationSchema.cast(values);
    // Sending an unchanged birth year would withdraw a request that awaits the parent.
    const isYearChanged = Number(birthYear) !== user.birthYear;
    const changes = isYearChanged ? { displayName, birthYear: Number(birthYear) } : { displayName };
    const { data: profile, error } = await dispatch(updateProfile(changes));
    if (error) {
      setStatus(getErrorMessage(error, ERROR_MESSAGES));
      return;
    }
    resetForm({ values: getFormValues(profile) });
    const recipient = profile.parentEmail ? "your parent" : "you a link";
    const needsConfirmation = isYearChanged && profile.pendingBirthYear;
    showToast(needsConfirmation ? `We’ve e-mailed ${recipient}` : "Profile saved", "success");
  }

  return useFormik({
    initialValues: getFormValues(user),
    enableReinitialize: true,
    validationSchema,
    onSubmit: saveProfile,
  });
}
