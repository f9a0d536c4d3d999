import { router, useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import { AccountMenu } from "@/components/account/AccountMenu";
import { RecordsMenu } from "@/components/account/RecordsMenu";
import { useBackupStatus } from "@/components/account/useBackupStatus";
import { Button } from "@/components/Button";
import { useWeeklyPractice } from "@/components/history/usePracticeHistory";
import { WeeklyPracticeCard } from "@/components/history/WeeklyPracticeCard";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/ScreenHeader";
import { Text } from "@/components/Text";
import { useSignIn } from "@/hooks/useSignIn";
import { refreshProfile } from "@/store/profileThunks";
import { selectUser } from "@/store/sessionSlice";

function GuestHeader() {
  const { signIn, isSigningIn } = useSignIn();
  return (
    <TabHeader title="Me" subtitle="Sign in to back up your practice">
      <Button label="Sign in" isCompact isLoading={isSigningIn} onPress={signIn} />
    </TabHeader>
  );
}

function UserHeader({ user }) {
  return (
    <TabHeader title="Me" subtitle={user.displayName}>
      <IconButton icon="pencil" label="Edit profile" onPress={() => router.push("/profile")} />
    </TabHeader>
  );
}

export function MeScreen() {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const backupStatus = useBackupStatus();
  const isFocused = useIsFocused();
  const { data: weeks, error } = useWeeklyPractice();

  useEffect(() => {
    if (isFocused) dispatch(refreshProfile());
  }, [dispatch, isFocused]);

  return (
    <Screen header={user ? <UserHeader user={user} /> : <GuestHeader />}>
      {backupStatus.needsAttention && (
        <Notice
          icon={backupStatus.icon}
          tone={backupStatus.tone}
          message={`${backupStatus.description}. See Backup below.`}
        />
      )}
      {error ? (
        <Notice
          tone="danger"
          message="Your practice didn’t load. Open Practice history to retry."
        />
      ) : (
        <WeeklyPracticeCard weeks={weeks} />
      )}
      <RecordsMenu />
      {user && (
        <>
          <Text role="heading" variant="section">
            Account
          </Text>
          <AccountMenu user={user} />
        </>
      )}
    </Screen>
  );
}
