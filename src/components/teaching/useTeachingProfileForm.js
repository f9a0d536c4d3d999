import { useFormik } from "formik";
import { array, object, string } from "yup";
import { useSaveTeachingProfileMutation } from "@/api/teachingApi";
import { getBookingErrorMessage } from "@/helpers/bookingErrors";
import { formatPrice, formatPriceInput, parsePrice } from "@/helpers/prices";
import { useToast } from "@/hooks/useToast";

export const MAX_SCHOOL_LENGTH = 80;
export const MAX_BIO_LENGTH = 1000;
export const MAX_SPECIALITY_COUNT = 5;

function findCurrency({ currencyOptions }, currency) {
  return currencyOptions.find(({ code }) => code === currency);
}

/** Returns the reason why `text` is not a price in the currency, or null. */
function findPriceProblem(text, { code, digits, minPriceMinor, maxPriceMinor }) {
  const priceMinor = parsePrice(text, digits);
  if (priceMinor === null) {
    return digits === 0
      ? "Enter a whole number, such as 6000."
      : "Enter a price, such as 45 or 45.50.";
  }
  if (priceMinor >= minPriceMinor && priceMinor <= maxPriceMinor) return null;
  const [minimum, maximum] = [minPriceMinor, maxPriceMinor].map((limit) =>
    formatPrice({ priceMinor: limit, currency: code, currencyDigits: digits }),
  );
  return `Choose a price from ${minimum} to ${maximum}.`;
}

function createProfileSchema(profile) {
  return object({
    school: string().trim().required("Enter your school."),
    bio: string().trim().required("Tell learners a little about yourself."),
    specialities: array()
      .min(1, "Choose at least one speciality.")
      .max(MAX_SPECIALITY_COUNT, `Choose at most ${MAX_SPECIALITY_COUNT} specialities.`),
    price: string().test("price", (text = "", { parent, createError }) => {
      const message = findPriceProblem(text, findCurrency(profile, parent.currency));
      return message ? createError({ message }) : true;
    }),
  });
}

function getFormValues(profile) {
  const { school, bio, specialities, currency, priceMinor } = profile;
  const price = priceMinor === null ? "" : formatPriceInput(profile);
  return { school, bio, specialities, currency, price };
}

/** Returns the formik state of the teacher's profile. A failed save puts its sentence in `status`. */
export function useTeachingProfileForm(profile) {
  const showToast = useToast();
  const [sendProfile] = useSaveTeachingProfileMutation();

  async function saveProfile({ school, bio, specialities, currency, price }, helpers) {
    const { data: savedProfile, error } = await sendProfile({
      school: school.trim(),
      bio: bio.trim(),
      specialities,
      currency,
      priceMinor: parsePrice(price, findCurrency(profile, currency).digits),
    });
    if (error) {
      helpers.setStatus(getBookingErrorMessage(error));
      return;
    }
    helpers.resetForm({ values: getFormValues(savedProfile) });
    showToast("Profile saved", "success");
  }

  return useFormik({
    initialValues: getFormValues(profile),
    enableReinitialize: true,
    validationSchema: createProfileSchema(profile),
    onSubmit: saveProfile,
  });
}
