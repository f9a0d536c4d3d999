import { useState } from "react";
import { useSelector } from "react-redux";
import { useGetDeletionPreviewQuery } from "@/api/accountApi";
import { SignedOutScreen } from "@/components/SignedOutScreen";
import { DeletionDialog } from "@/components/account/DeletionDialog";
import { DeletionSummary } from "@/components/account/DeletionSummary";
import { getLogin } from "@/components/account/login";
import { Button } from "@/components/Button";
import { ErrorState } from "@/components/ErrorState";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/Skeleton";
import { selectUser } from "@/store/sessionSlice";
import { radii } from "@/theme";

const TITLE = "Delete account";

function AccountDeletion({ user }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: preview, error, refetch } = useGetDeletionPreviewQuery();
  const header = <ScreenHeader title={TITLE} />;

  if (!preview) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <Skeleton>
            <SkeletonBlock height={64} />
            <SkeletonBlock height={260} radius={radii.card} />
          </Skeleton>
        )}
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <Notice
        icon="warning"
        tone="danger"
        message={`This deletes the account ${getLogin(user)}. It can’t be brought back.`}
      />
      <DeletionSummary isTeacher={user.role === "teacher"} {...preview} />
      <Button label="Delete my account" variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <DeletionDialog login={getLogin(user)} onClose={() => setIsConfirming(false)} />
      )}
    </Screen>
  );
}

export function DeleteAccountScreen() {
  const user = useSelector(selectUser);
  if (!user) {
    return (
      <SignedOutScreen title={TITLE} message="Sign in to the account that you want to delete." />
    );
  }
  return <AccountDeletion user={user} />;
}
