import { Redirect } from "expo-router";
import { FormikProvider } from "formik";
import { useSelector } from "react-redux";
import { useGetTeachingProfileQuery } from "@/api/teachingApi";
import { SignedOutScreen } from "@/components/SignedOutScreen";
import { UnsavedChangesDialog } from "@/components/UnsavedChangesDialog";
import { Button } from "@/components/Button";
import { ErrorState } from "@/components/ErrorState";
import { FormField } from "@/components/FormField";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/Skeleton";
import { ApprovalNotice } from "@/components/teaching/ApprovalNotice";
import { CurrencyField, SpecialitiesField } from "@/components/teaching/ChoiceFields";
import { PhotoBanner } from "@/components/teaching/PhotoBanner";
import {
  MAX_BIO_LENGTH,
  MAX_SCHOOL_LENGTH,
  useTeachingProfileForm,
} from "@/components/teaching/useTeachingProfileForm";
import { LESSON_DURATION_MIN } from "@/helpers/lessonTimes";
import { selectUser } from "@/store/sessionSlice";
import { radii } from "@/theme";

const TITLE = "Teacher profile";

function ProfileEditor({ profile }) {
  const form = useTeachingProfileForm(profile);
  // The fields with errors may be scrolled out of view.
  const firstError = form.submitCount > 0 ? Object.values(form.errors)[0] : undefined;
  const problemMessage = firstError ? `Not saved yet. ${firstError}` : form.status;
  const footer = (
    <>
      {problemMessage && <Notice icon="alert-circle" tone="danger" message={problemMessage} />}
      <Button
        label="Save profile"
        isDisabled={!form.dirty}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={TITLE} />} footer={footer}>
      <ApprovalNotice profile={profile} />
      <PhotoBanner profile={profile} />
      <FormikProvider value={form}>
        <FormField
          name="school"
          label="School"
          maxLength={MAX_SCHOOL_LENGTH}
          autoCapitalize="words"
        />
        <FormField
          name="bio"
          label="About you"
          hint={`${form.values.bio.length} of ${MAX_BIO_LENGTH} characters`}
          maxLength={MAX_BIO_LENGTH}
          multiline
        />
        <SpecialitiesField options={profile.specialityOptions} />
        <FormField
          name="price"
          label={`Price for ${LESSON_DURATION_MIN} minutes, in ${form.values.currency}`}
          hint="Lessons that are already booked keep their price."
          inputMode="decimal"
        />
        <CurrencyField options={profile.currencyOptions} />
      </FormikProvider>
      <UnsavedChangesDialog hasChanges={form.dirty} />
    </Screen>
  );
}

function TeachingProfile({ userId }) {
  const { currentData: profile, error, isError, refetch } = useGetTeachingProfileQuery(userId);
  if (profile) return <ProfileEditor profile={profile} />;
  return (
    <Screen header={<ScreenHeader title={TITLE} />}>
      {isError ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <Skeleton label="Loading your profile">
          <SkeletonBlock height={170} radius={radii.banner} />
          <SkeletonBlock height={50} radius={radii.field} />
          <SkeletonBlock height={100} radius={radii.field} />
        </Skeleton>
      )}
    </Screen>
  );
}

export function TeachingProfileScreen() {
  const user = useSelector(selectUser);
  if (!user)
    return <SignedOutScreen title={TITLE} message="Sign in to edit your teacher profile." />;
  if (user.role !== "teacher") return <Redirect href="/teachers" />;
  return <TeachingProfile key={user.id} userId={user.id} />;
}
