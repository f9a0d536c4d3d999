import { FormikProvider } from "formik";
import { useSelector } from "react-redux";
import { DetailRow } from "@/components/DetailRow";
import { SignedOutScreen } from "@/components/SignedOutScreen";
import { UnsavedChangesDialog } from "@/components/UnsavedChangesDialog";
import { useProfileForm } from "@/components/account/useProfileForm";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { MenuList } from "@/components/MenuList";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { selectUser } from "@/store/sessionSlice";

function ProfileEditor({ user }) {
  const form = useProfileForm(user);
  const loginRows = [
    { icon: "mail", title: "E-mail", description: user.email },
    { icon: "at", title: "Username", description: user.username },
    { icon: "people", title: "Parent’s e-mail", description: user.parentEmail },
  ].filter((row) => row.description);

  return (
    <Screen
      header={<ScreenHeader title="Profile" />}
      footer={
        <>
          {form.status && <Notice icon="alert-circle" tone="danger" message={form.status} />}
          <Button
            label="Save"
            isDisabled={!form.dirty}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <FormikProvider value={form}>
        <FormField
          name="displayName"
          label="Display name"
          hint={
            user.role === "teacher"
              ? "Learners see this on your teacher profile."
              : "A teacher sees this when you book a lesson."
          }
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormField
          name="birthYear"
          label="Birth year"
          hint={
            user.isUnder16
              ? "Your parent must confirm a year that makes you older."
              : "Under-16s need a parent to book and pay for lessons."
          }
          inputMode="numeric"
        />
      </FormikProvider>
      {user.pendingBirthYear && (
        <Notice
          icon="mail"
          message={`Your birth year changes to ${user.pendingBirthYear} once it is confirmed from ${user.parentEmail ?? user.email}.`}
        />
      )}
      <MenuList>
        {loginRows.map((row) => (
          <DetailRow key={row.title} tone="info" {...row} />
        ))}
      </MenuList>
      <UnsavedChangesDialog hasChanges={form.dirty} />
    </Screen>
  );
}

export function ProfileScreen() {
  const user = useSelector(selectUser);
  if (!user) return <SignedOutScreen title="Profile" message="Sign in to see your profile." />;
  return <ProfileEditor user={user} />;
}
