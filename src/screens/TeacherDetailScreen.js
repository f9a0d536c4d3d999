import { useLocalSearchParams } from "expo-router";
import { useSelector } from "react-redux";
import { useGetTeacherQuery } from "@/api/teachersApi";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/Skeleton";
import { Biography } from "@/components/teachers/Biography";
import { OfflineTeachersState } from "@/components/teachers/OfflineTeachersState";
import { OpenSlots } from "@/components/teachers/OpenSlots";
import { TeacherBanner } from "@/components/teachers/TeacherBanner";
import { RatingAndPrice, SpecialityTags } from "@/components/teachers/TeacherFacts";
import {
  isTeacherMissing,
  TeacherUnavailableState,
} from "@/components/teachers/TeacherUnavailableState";
import { useRefetchWhileVisible } from "@/hooks/useRefetchWhileVisible";
import { selectIsOnline } from "@/store/connectivitySlice";
import { radii } from "@/theme";

function TeacherDetail({ teacherId }) {
  const isOnline = useSelector(selectIsOnline);
  const { currentData: teacher, error, isError, refetch } = useGetTeacherQuery(teacherId);
  useRefetchWhileVisible(refetch);

  if (!isOnline) return <OfflineTeachersState />;
  if (isTeacherMissing(error) || (isError && !teacher)) {
    return <TeacherUnavailableState error={error} onRetry={refetch} />;
  }
  if (!teacher) {
    return (
      <Skeleton label="Loading the teacher">
        <SkeletonBlock height={156} radius={radii.banner} />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
        <SkeletonBlock height={190} radius={radii.card} />
      </Skeleton>
    );
  }
  return (
    <>
      <TeacherBanner
        name={teacher.displayName}
        school={teacher.school}
        photoUrl={teacher.photoUrl}
        facts={<RatingAndPrice teacher={teacher} isOnBanner />}
      >
        <SpecialityTags specialities={teacher.specialities} isOnBanner />
      </TeacherBanner>
      <Biography text={teacher.bio} />
      <OpenSlots teacherId={teacherId} />
    </>
  );
}

export function TeacherDetailScreen() {
  const { id } = useLocalSearchParams();
  return (
    <Screen header={<ScreenHeader title="Teacher" />}>
      <TeacherDetail teacherId={id} />
    </Screen>
  );
}
