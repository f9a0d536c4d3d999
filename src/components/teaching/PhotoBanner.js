import { useState } from "react";
import { useSaveTeachingPhotoMutation } from "@/api/teachingApi";
import { useServices } from "@/hooks/useServices";
import { useReportResult } from "../bookings/useReportResult";
import { Button } from "../Button";
import { TeacherBanner } from "../teachers/TeacherBanner";
import { RatingAndPrice } from "../teachers/TeacherFacts";

/** The profile as learners see it. A chosen photo is saved at once, apart from the form. */
export function PhotoBanner({ profile }) {
  const { imagePicker } = useServices();
  const reportResult = useReportResult();
  const [savePhoto] = useSaveTeachingPhotoMutation();
  const [isBusy, setIsBusy] = useState(false);

  async function changePhoto() {
    setIsBusy(true);
    const result = await imagePicker.pickPhoto().then(
      (base64) => base64 && savePhoto(base64),
      () => ({ error: { code: "photo_unreadable" } }),
    );
    setIsBusy(false);
    if (result) reportResult(result, "Photo saved");
  }

  return (
    <TeacherBanner
      name={profile.displayName}
      school={profile.school}
      photoUrl={profile.photoUrl}
      facts={profile.priceMinor !== null && <RatingAndPrice teacher={profile} isOnBanner />}
    >
      <Button
        label={profile.photoUrl ? "Change photo" : "Add a photo"}
        icon="image"
        variant="accent"
        isCompact
        isLoading={isBusy}
        onPress={changePhoto}
      />
    </TeacherBanner>
  );
}
