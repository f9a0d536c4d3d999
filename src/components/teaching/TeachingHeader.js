import { router } from "expo-router";
import { useGetTeachingProfileQuery } from "@/api/teachingApi";
import { useRefetchWhileVisible } from "@/hooks/useRefetchWhileVisible";
import { Button } from "../Button";
import { TabHeader } from "../ScreenHeader";
import { SegmentedControl } from "../SegmentedControl";
import { ApprovalNotice } from "./ApprovalNotice";

const VIEW_OPTIONS = [
  { value: "calendar", label: "Calendar" },
  { value: "upcoming", label: "Bookings" },
  { value: "past", label: "Past" },
];

export function TeachingHeader({ user, view, onViewChange }) {
  const { currentData: profile, refetch } = useGetTeachingProfileQuery(user.id);
  useRefetchWhileVisible(refetch);
  return (
    <>
      <TabHeader title="Teacher" subtitle={user.displayName}>
        <Button
          label="Profile"
          aria-label="Edit teacher profile"
          icon="create-outline"
          variant="secondary"
          isCompact
          onPress={() => router.navigate("/teaching/profile")}
        />
      </TabHeader>
      {profile && <ApprovalNotice profile={profile} />}
      <SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={onViewChange} />
    </>
  );
}
