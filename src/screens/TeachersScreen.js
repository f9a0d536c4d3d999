import { router } from "expo-router";
import { useState } from "react";
import { useSelector } from "react-redux";
import { useGetTeachersInfiniteQuery } from "@/api/teachersApi";
import { PendingBookings } from "@/components/bookings/PendingBookings";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { OfflineTeachersState } from "@/components/teachers/OfflineTeachersState";
import { PagedCardList } from "@/components/teachers/PagedCardList";
import { SpecialityFilter } from "@/components/teachers/SpecialityFilter";
import { TeacherRow } from "@/components/teachers/TeacherRow";
import { useToday } from "@/components/teachers/useToday";
import { useRefetchWhileVisible } from "@/hooks/useRefetchWhileVisible";
import { selectIsOnline } from "@/store/connectivitySlice";
import { selectUserId } from "@/store/sessionSlice";
import { colors } from "@/theme";

const REFETCH_INTERVAL_MS = 5 * 60_000;

export function TeachersScreen() {
  const userId = useSelector(selectUserId);
  const isOnline = useSelector(selectIsOnline);
  const today = useToday();
  const [speciality, setSpeciality] = useState(undefined);
  const query = useGetTeachersInfiniteQuery({ speciality });
  useRefetchWhileVisible(query.refetch, REFETCH_INTERVAL_MS);

  const title = (
    <TabHeader title="Teachers" subtitle="One-to-one video lessons">
      {userId && (
        <IconButton
          icon="calendar"
          label="My lessons"
          color={colors.primary.fill}
          onPress={() => router.navigate("/my-lessons")}
        />
      )}
    </TabHeader>
  );
  if (!isOnline) {
    return (
      <Screen>
        {title}
        <OfflineTeachersState />
      </Screen>
    );
  }

  const emptyState = speciality ? (
    <EmptyState
      icon="people"
      title="No teachers match"
      message={`Nobody offers “${speciality}” at the moment.`}
      action={{ label: "Show all teachers", onPress: () => setSpeciality(undefined) }}
    />
  ) : (
    <EmptyState
      icon="people"
      title="No teachers yet"
      message="Until they join, Learn has a lesson for every technique."
      action={{ label: "Go to Learn", onPress: () => router.navigate("/learn") }}
    />
  );

  return (
    <Screen isScrollable={false}>
      <PagedCardList
        query={query}
        loadingLabel="Loading teachers"
        header={
          <>
            {title}
            {userId && <PendingBookings userId={userId} />}
            <SpecialityFilter value={speciality} onChange={setSpeciality} />
          </>
        }
        emptyState={emptyState}
        renderCard={(teacher) => <TeacherRow teacher={teacher} today={today} />}
      />
    </Screen>
  );
}
