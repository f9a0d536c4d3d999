import { router } from "expo-router";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { Dialog } from "@/components/Dialog";
import { MenuList, MenuRow } from "@/components/MenuList";
import { formatCount } from "@/helpers/format";
import { signOut } from "@/store/sessionThunks";
import { selectSyncStatus, synchronizeRecords } from "@/store/syncSlice";
import { getLogin } from "./login";
import { RejectedWritesSheet } from "./RejectedWritesSheet";
import { useBackupStatus } from "./useBackupStatus";

function describeSignOut(unsentCount) {
  return unsentCount > 0
    ? `${formatCount(unsentCount, "change")} not yet backed up will stay on this phone until you sign in again.`
    : "Your practice and favourites will be back when you sign in again.";
}

/** The signed-in user's profile, backup status, sign-out and deletion. */
export function AccountMenu({ user }) {
  const dispatch = useDispatch();
  const backupStatus = useBackupStatus();
  const { pendingCount, rejectedWrites } = useSelector(selectSyncStatus);
  const [openModal, setOpenModal] = useState(null);
  const closeModal = () => setOpenModal(null);

  function handleBackupPress() {
    if (rejectedWrites.length > 0) setOpenModal("rejectedWrites");
    else dispatch(synchronizeRecords());
  }

  function handleSignOut() {
    closeModal();
    dispatch(signOut());
  }

  return (
    <>
      <MenuList>
        <MenuRow
          icon="person"
          tone="accent"
          label="Profile"
          description={getLogin(user)}
          onPress={() => router.push("/profile")}
        />
        <MenuRow label="Backup" {...backupStatus} onPress={handleBackupPress} />
        <MenuRow
          icon="log-out"
          tone="info"
          label="Sign out"
          onPress={() => setOpenModal("signOut")}
        />
        <MenuRow
          icon="trash"
          tone="danger"
          label="Delete account"
          onPress={() => router.push("/delete-account")}
        />
      </MenuList>
      <RejectedWritesSheet
        writes={rejectedWrites}
        isVisible={openModal === "rejectedWrites"}
        onClose={closeModal}
      />
      <Dialog
        isVisible={openModal === "signOut"}
        onClose={closeModal}
        icon="log-out"
        title="Sign out?"
        message={describeSignOut(pendingCount + rejectedWrites.length)}
        primaryAction={{ label: "Yes, sign out", onPress: handleSignOut }}
        secondaryAction={{ label: "Stay signed in", onPress: closeModal }}
      />
    </>
  );
}
